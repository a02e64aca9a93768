import {
  getCertificate,
  listCertificates,
  listCertificatesToVerify,
  listCertificateTypes,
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

  route(listCertificateTypes, (context, { query }) =>
    readPage(selectTypes(context), { by: sql`lower(name)`, id: 'id' }, query.cursor),
  ),
];
