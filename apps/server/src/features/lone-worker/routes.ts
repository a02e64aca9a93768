import {
  callForHelp,
  checkIn,
  endLoneSession,
  getLoneSession,
  getRunningLoneSession,
  listLoneEvents,
  listLoneSessions,
  listResponders,
  reportPosition,
  startLoneSession,
  type LoneSession,
} from '@safety/contract';
import type { CallerContext } from '../../core/context';
import { notFound } from '../../core/http/refusals';
import { route, writeRoute } from '../../core/http/route';
import {
  filterSessions,
  findSessions,
  readableSessions,
  readEvents,
  readResponders,
} from './queries';
import { startSession } from './start';
import { takeCheckIn, takeEnd, takeHelp, takePosition } from './taps';

const readable = (context: CallerContext, id: string): Promise<LoneSession> =>
  readableSessions(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const routes = [
  writeRoute(startLoneSession, (tx, { body }) => startSession(tx, body)),
  writeRoute(checkIn, (tx, { body }) => takeCheckIn(tx, body)),
  writeRoute(callForHelp, (tx, { body }) => takeHelp(tx, body)),
  writeRoute(endLoneSession, (tx, { body }) => takeEnd(tx, body)),
  writeRoute(reportPosition, (tx, { body }) => takePosition(tx, body)),

  route(listResponders, async (context) => ({
    items: await readResponders(context),
    nextCursor: null,
  })),
  route(listLoneSessions, (context, { query }) => findSessions(context, query)),
  route(getLoneSession, (context, { params }) => readable(context, params.id)),
  route(getRunningLoneSession, async (context) => {
    const own = filterSessions(context, { status: 'running', userId: context.caller.id });
    return { session: (await own.executeTakeFirst()) ?? null };
  }),
  route(listLoneEvents, async (context, { params, query }) =>
    readEvents(context, (await readable(context, params.id)).id, query.cursor),
  ),
];
