import { createSubmission, getSubmission, listSubmissions } from '@safety/contract';
import { sql } from 'kysely';
import { readPage } from '../../core/database/paging';
import { notFound } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { acceptSubmission } from './accept';
import { readableSubmissions, readableSummaries } from './queries';

export const routes = [
  route(createSubmission, (context, { body }) => acceptSubmission(context, body)),

  route(getSubmission, (context, { params }) =>
    readableSubmissions(context).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
  ),

  route(listSubmissions, (context, { query: { userId, until, cursor } }) => {
    let chosen = readableSummaries(context);
    if (userId) chosen = chosen.where('userId', '=', userId);
    if (until) chosen = chosen.where('submittedAt', '<=', until);
    return readPage(chosen, { by: sql`submitted_at`, id: 'id', direction: 'desc' }, cursor);
  }),
];
