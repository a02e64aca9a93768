import {
  deleteRequirement,
  getMatrixTotals,
  getReadiness,
  listMatrix,
  listUserSignatures,
  putRequirement,
} from '@safety/contract';
import { inTransaction } from '../../core/context';
import { notFound } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { isReadable } from '../people';
import { matrixPage } from './matrix/rows';
import { matrixTotals } from './matrix/totals';
import { readinessOf } from './readiness';
import { removeRequirement, saveRequirement } from './requiring';

export const routes = [
  route(putRequirement, (context, { params, body }) =>
    inTransaction(context, (tx) => saveRequirement(tx, params.id, body)),
  ),

  route(deleteRequirement, async (context, { params }) => {
    await inTransaction(context, (tx) => removeRequirement(tx, params.id));
    return { ok: true } as const;
  }),

  route(getReadiness, async (context, { params: { id }, query }) => {
    const { db, orgId, caller } = context;
    await db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ orgId, id }))
      .where(isReadable(caller, 'id'))
      .executeTakeFirstOrThrow(notFound);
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
