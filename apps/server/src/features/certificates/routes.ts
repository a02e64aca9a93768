import {
  getCertificate,
  listCertificates,
  listCertificatesToVerify,
  listCertificateTypes,
  listUntypedNames,
  putCertificate,
  putCertificateType,
  rejectCertificate,
  verifyCertificate,
} from '@safety/contract';
import { sql } from 'kysely';
import { readPage } from '../../core/database/paging';
import { notFound } from '../../core/http/refusals';
import { route, writeRoute } from '../../core/http/route';
import { readableCertificates } from './queries';
import { saveCertificate } from './save';
import { saveCertificateType, selectTypes } from './types';
import { awaitsVerdict, giveVerdict } from './verdicts';

export const routes = [
  writeRoute(putCertificate, (tx, { params, body }) => saveCertificate(tx, params.id, body)),

  route(getCertificate, (context, { params }) =>
    readableCertificates(context).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
  ),

  route(listCertificates, (context, { query: { userId, only, cursor } }) => {
    let chosen = readableCertificates(context).where('deleted', '=', false);
    if (userId) chosen = chosen.where('userId', '=', userId);
    if (only) chosen = chosen.where('supersededBy', only === 'current' ? 'is' : 'is not', null);
    return readPage(chosen, { by: sql`lower(name)`, id: 'id' }, cursor);
  }),

  route(listCertificatesToVerify, (context, { query }) => {
    const { db, orgId, caller } = context;
    const others = db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ orgId, active: true }))
      .where('id', '!=', caller.id);
    const waiting = readableCertificates(context)
      .where(awaitsVerdict)
      .where('userId', 'in', others);
    return readPage(waiting, { by: sql`updated_at`, id: 'id' }, query.cursor);
  }),

  writeRoute(verifyCertificate, (tx, { params, body }) => giveVerdict(tx, params.id, body)),

  writeRoute(rejectCertificate, (tx, { params, body }) => giveVerdict(tx, params.id, body)),

  writeRoute(putCertificateType, (tx, { params, body }) =>
    saveCertificateType(tx, { ...params, ...body }),
  ),

  route(listUntypedNames, async ({ db, orgId }) => {
    const { rows } = await sql<{ name: string; count: number }>`
      select mode() within group (order by name) as name, count(*)::integer from certificates
      where org_id = ${orgId} and type_id is null and not deleted
      group by lineage order by count desc, lineage limit 200`.execute(db);
    return { items: rows, nextCursor: null };
  }),

  route(listCertificateTypes, (context, { query }) =>
    readPage(selectTypes(context), { by: sql`lower(name)`, id: 'id' }, query.cursor),
  ),
];
