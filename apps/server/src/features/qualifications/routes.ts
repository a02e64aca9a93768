import {
  deleteRequirement,
  getMatrixTotals,
  getReadiness,
  listMatrix,
  listUserSignatures,
  putRequirement,
} from '@safety/contract';
import { checkReferences } from '../../core/database/references';
import { route, writeRoute } from '../../core/http/route';
import { checkReadable, isReadable } from '../people';
import { matrixPage } from './matrix/rows';
import { matrixTotals } from './matrix/totals';
import { readinessOf } from './readiness';
import { removeRequirement, saveRequirement } from './save-requirement';

export const routes = [
  writeRoute(putRequirement, (tx, { params, body }) => saveRequirement(tx, params.id, body)),

  writeRoute(deleteRequirement, (tx, { params }) => removeRequirement(tx, params.id)),

  route(getReadiness, async (context, { params: { id }, query }) => {
    await checkReadable(context, id);
    await checkReferences(context, query);
    return readinessOf(context, id, query.siteId ?? null, query.date);
  }),

  route(listUserSignatures, async ({ db, orgId, caller }, { params, query }) => ({
    items: await db
      .selectFrom('documentSignatures')
      .selectAll()
      .where((eb) => eb.and({ orgId, userId: params.id, documentId: query.documentId }))
      .where(isReadable(caller, 'userId'))
      .orderBy('revision', 'desc')
      .execute(),
    nextCursor: null,
  })),

  route(listMatrix, (context, { query }) => matrixPage(context, query)),

  route(getMatrixTotals, async (context, { query }) => {
    const totals = await matrixTotals(context, query);
    return { ...totals, userIds: query.include && totals.userIds };
  }),
];
