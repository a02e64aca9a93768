import { exportLoneLogs, type LoneEvent, type LoneSession } from '@safety/contract';
import type { CallerContext } from '../../../../core/context';
import { isAnyOf } from '../../../../core/database/sql';
import { filterSessions } from '../../../lone-worker';
import { LONE_EVENT_WORDS } from '../../lone-events';
import { inBatches, mapBatches } from '../batches';
import { nameOf, timeColumn, translated } from '../columns';
import { exportRoute, table } from '../export-route';

const SESSIONS_AT_ONCE = 50;

const STATE_WORDS = {
  active: 'Active',
  overdue: 'Overdue',
  alert: 'Alert',
  ended: 'Ended',
} as const;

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
  const { t } = context;
  const [events, states] = [translated(t, LONE_EVENT_WORDS), translated(t, STATE_WORDS)];
  const chosen = filterSessions(context, filters).orderBy('startedAt', 'desc').orderBy('id');
  const sessions = inBatches(context, chosen, 'id', SESSIONS_AT_ONCE);
  return table<Row>(
    mapBatches(sessions, (some) => eventsOf(context, some)),
    [
      [t('Name'), ({ session }) => session.userName],
      [t('Event'), (row) => events[row.kind]],
      timeColumn(context, 'Recorded ({{zone}})', (row) => row.at),
      timeColumn(context, 'Tapped on the device ({{zone}})', (row) => row.tappedAt),
      [t('By'), (row) => row.actorName],
      timeColumn(context, 'Session started ({{zone}})', ({ session }) => session.startedAt),
      timeColumn(context, 'Session ended ({{zone}})', ({ session }) => session.endedAt),
      [t('Session status'), ({ session }) => states[session.state]],
      [t('Interval (minutes)'), ({ session }) => session.intervalMin],
      [t('Note'), ({ session }) => session.note],
      [t("Session's last latitude"), ({ session }) => session.lastLocation?.lat],
      [t("Session's last longitude"), ({ session }) => session.lastLocation?.lng],
      timeColumn(context, 'Position taken ({{zone}})', ({ session }) => session.lastLocation?.at),
      [t('Session record ID'), ({ session }) => session.id],
    ],
  );
});
