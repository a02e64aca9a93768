import {
  callForHelp,
  checkIn,
  endLoneSession,
  getLoneSession,
  listLoneEvents,
  listLoneSessions,
  listResponders,
  reportPosition,
  startLoneSession,
  type LoneSession,
} from '@safety/contract';
import { inTransaction, type CallerContext } from '../../core/context';
import { notFound } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { findSessions, readableSessions, readEvents, readResponders } from './queries';
import { startSession } from './start';
import { takeCheckIn, takeEnd, takeHelp, takePosition } from './taps';

const readable = (context: CallerContext, id: string): Promise<LoneSession> =>
  readableSessions(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const routes = [
  route(startLoneSession, (context, { body }) =>
    inTransaction(context, (tx) => startSession(tx, body)),
  ),
  route(checkIn, (context, { body }) => inTransaction(context, (tx) => takeCheckIn(tx, body))),
  route(callForHelp, (context, { body }) => inTransaction(context, (tx) => takeHelp(tx, body))),
  route(endLoneSession, (context, { body }) => inTransaction(context, (tx) => takeEnd(tx, body))),
  route(reportPosition, (context, { body }) =>
    inTransaction(context, (tx) => takePosition(tx, body)),
  ),

  route(listResponders, async (context) => ({
    items: await readResponders(context),
    nextCursor: null,
  })),
  route(listLoneSessions, (context, { query }) => findSessions(context, query)),
  route(getLoneSession, (context, { params }) => readable(context, params.id)),
  route(listLoneEvents, async (context, { params, query }) =>
    readEvents(context, (await readable(context, params.id)).id, query.cursor),
  ),
];
