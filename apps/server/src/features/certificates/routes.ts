import { getCertificate, listCertificates, putCertificate } from '@safety/contract';
import { sql } from 'kysely';
import { inTransaction } from '../../core/context';
import { readPage } from '../../core/database/paging';
import { notFound } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { readableCertificates, saveCertificate } from './queries';

export const routes = [
  route(putCertificate, (context, { params, body }) =>
    inTransaction(context, (tx) => saveCertificate(tx, params.id, body)),
  ),

  route(getCertificate, (context, { params }) =>
    readableCertificates(context).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
  ),

  route(listCertificates, (context, { query: { userId, cursor } }) => {
    const all = readableCertificates(context).where('deleted', '=', false);
    const chosen = userId ? all.where('userId', '=', userId) : all;
    return readPage(chosen, { by: sql`lower(name)`, id: 'id' }, cursor);
  }),
];
