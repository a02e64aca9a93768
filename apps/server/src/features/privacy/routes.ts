import {
  approveDeletion,
  declineDeletion,
  getDeletionRequest,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletion,
} from '@safety/contract';
import { sql } from 'kysely';
import { readPage } from '../../core/database/paging';
import { route, writeRoute } from '../../core/http/route';
import { closeRequest, openRequest, readableRequests, readRequest } from './requests';

const NEWEST_FIRST = {
  by: sql`requested_at`,
  id: 'deletionRequests.id',
  direction: 'desc',
} as const;

export const routes = [
  writeRoute(requestDeletion, (tx, { body }) => openRequest(tx, body)),

  route(listDeletionRequests, (context, { query: { userId, status, cursor } }) => {
    let chosen = readableRequests(context);
    if (userId) chosen = chosen.where('userId', '=', userId);
    if (status) chosen = chosen.where('state', status === 'open' ? '=' : '!=', 'open');
    return readPage(chosen, NEWEST_FIRST, cursor);
  }),

  route(getDeletionRequest, (context, { params }) => readRequest(context, params.id)),

  route(withdrawDeletion, (context, { params }) =>
    closeRequest(context, params.id, { state: 'withdrawn' }),
  ),

  route(declineDeletion, (context, { params, body }) =>
    closeRequest(context, params.id, { ...body, state: 'declined' }),
  ),

  route(approveDeletion, (context, { params, body }) =>
    closeRequest(context, params.id, { ...body, state: 'approved' }),
  ),
];
