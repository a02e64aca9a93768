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

export const routes = [
  route(createSubmission, (context, { body }) => acceptSubmission(context, body)),

  route(getSubmission, (context, { params }) =>
    readableSubmissions(context).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
  ),

  route(listSubmissions, (context, { query }) => {
    let chosen = filterSubmissions(context, query);
    if (query.until) chosen = chosen.where('submittedAt', '<=', query.until);
    return readPage(chosen, { by: sql`submitted_at`, id: 'id', direction: 'desc' }, query.cursor);
  }),

  writeRoute(addSubmissionNote, (tx, { params, body }) => addNote(tx, params.id, body)),

  route(listSubmissionNotes, async (context, { params }) => ({
    items: (await readNotes(context, params.id)).notes,
    nextCursor: null,
  })),
];
