import { exportLoneLogs, type LoneEvent, type LoneSession } from '@safety/contract';
import type { CallerContext } from '../../../../core/context';
import { isAnyOf } from '../../../../core/database/sql';
import { filterSessions } from '../../../lone-worker';
import { inBatches, mapBatches } from '../batches';
import { nameOf, timeColumn } from '../columns';
import { exportRoute, table } from '../export-route';

const SESSIONS_AT_ONCE = 50;

const EVENT_WORDS: Record<LoneEvent['kind'], string> = {
  started: 'Session started',
  checked_in: 'Checked in',
  help: 'Asked for help',
  ended: 'Tapped “End session”',
  overdue: 'Became overdue',
  missed: 'Alert raised for a missed check-in',
  acknowledged: 'Alert acknowledged',
  resumed: 'Alert closed and interval restarted',
  closed: 'Alert closed and session ended',
};
const STATE_WORDS = { active: 'Active', overdue: 'Overdue', alert: 'Alert', ended: 'Ended' };

type Row = Omit<LoneEvent, 'id'> & { session: LoneSession };

async function eventsOf(context: CallerContext, sessions: readonly LoneSession[]): Promise<Row[]> {
  const logs = new Map(sessions.map((session) => [session.id, { session, rows: [] as Row[] }]));
  const events = await context.db
    .selectFrom('loneEvents')
    .select(['sessionId', 'kind', 'at', 'tappedAt'])
    .select(nameOf(context, 'users', 'actorId').as('actorName'))
    .where('orgId', '=', context.orgId)
    .where(isAnyOf('sessionId', [...logs.keys()]))
    .orderBy('id')
    .execute();
  for (const event of events) {
    const log = logs.get(event.sessionId);
    log?.rows.push({ ...event, session: log.session });
  }
  return [...logs.values()].flatMap(({ rows }) => rows);
}

export const loneWorker = exportRoute(exportLoneLogs, 'Lone-worker logs', (context, filters) => {
  const chosen = filterSessions(context, filters).orderBy('startedAt', 'desc').orderBy('id');
  const sessions = inBatches(context, chosen, 'id', SESSIONS_AT_ONCE);
  return table<Row>(
    mapBatches(sessions, (some) => eventsOf(context, some)),
    [
      ['Name', ({ session }) => session.userName],
      ['Event', (row) => EVENT_WORDS[row.kind]],
      timeColumn(context, 'Recorded', (row) => row.at),
      timeColumn(context, 'Tapped on the device', (row) => row.tappedAt),
      ['By', (row) => row.actorName],
      timeColumn(context, 'Session started', ({ session }) => session.startedAt),
      timeColumn(context, 'Session ended', ({ session }) => session.endedAt),
      ['Session status', ({ session }) => STATE_WORDS[session.state]],
      ['Interval (minutes)', ({ session }) => session.intervalMin],
      ['Note', ({ session }) => session.note],
      ["Session's last latitude", ({ session }) => session.lastLocation?.lat],
      ["Session's last longitude", ({ session }) => session.lastLocation?.lng],
      timeColumn(context, 'Position taken', ({ session }) => session.lastLocation?.at),
      ['Session record ID', ({ session }) => session.id],
    ],
  );
});
