import {
  addSubmissionNote,
  createSubmission,
  getSubmission,
  listSubmissionNotes,
  listSubmissions,
} from '@safety/contract';
import { sql } from 'kysely';
import { readPage } from '../../core/database/paging';
import { notFound } from '../../core/http/refusals';
import { route, writeRoute } from '../../core/http/route';
import { acceptSubmission } from './accept';
import { addNote, readNotes } from './notes';
import { filterSubmissions, readableSubmissions } from './queries';

// Each opened an action, which is quicker to count than the answers are to read.
const failedChecks = sql<number>`(
  select count(*)::int from actions
  where org_id = submissions.org_id and submission_id = submissions.id)`.as('failedChecks');

export const routes = [
  route(createSubmission, (context, { body }) => acceptSubmission(context, body)),

  route(getSubmission, (context, { params }) =>
    readableSubmissions(context).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
  ),

  route(listSubmissions, (context, { query }) => {
    let chosen = filterSubmissions(context, query).select(failedChecks);
    if (query.until) chosen = chosen.where('submittedAt', '<=', query.until);
    return readPage(chosen, { by: sql`submitted_at`, id: 'id', direction: 'desc' }, query.cursor);
  }),

  writeRoute(addSubmissionNote, (tx, { params, body }) => addNote(tx, params.id, body)),

  route(listSubmissionNotes, async (context, { params }) => ({
    items: (await readNotes(context, params.id)).notes,
    nextCursor: null,
  })),
];
