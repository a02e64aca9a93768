import type { Position } from '@safety/contract';
import { afterAlertClosed, ageText, coordinatesText, mapUrl, type Instant } from '@safety/domain';
import type { AlertKind } from '../../core/feature';
import { readSession } from './queries';
import { LONE_WORKER_ALERT } from './sweep';
import { changeSession, logEvent } from './writes';

function describePosition(position: Position | null, now: Instant): string {
  if (!position) return 'No position was shared.';
  const within = position.accuracy ? `, within ${Math.ceil(position.accuracy)} m` : '';
  const age = ageText(position.at, now);
  return `Last position, ${age} old${within}: ${coordinatesText(position)}\n${mapUrl(position)}`;
}

export const loneWorkerAlert: AlertKind = {
  ...LONE_WORKER_ALERT,

  async describe(context, id) {
    const { db, orgId, now } = context;
    const session = await readSession(context, id);
    const { note, userPhone, startedAt, lastCheckIn, lastLocation, alarmAt } = session;
    const heard = lastCheckIn === startedAt ? 'No check-in since the start' : 'Last check-in';
    const { timeZone } = await db
      .selectFrom('organizations')
      .select('timeZone')
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    const format = { timeZone, dateStyle: 'medium', timeStyle: 'short' } as const;
    const when = (at: Instant): string =>
      `${new Date(at).toLocaleString('en-GB', format)} (${timeZone}), ${ageText(at, now)} ago`;
    return [
      userPhone && `Phone: ${userPhone}`,
      note && `Task and place: ${note}`,
      alarmAt && `Alarm: ${when(alarmAt)}`,
      `${heard}: ${when(lastCheckIn)}`,
      describePosition(lastLocation, now),
    ].filter((line): line is string => Boolean(line));
  },

  async onAcknowledged(context, id) {
    await changeSession(context, id, {});
    await logEvent(context, id, 'acknowledged');
  },

  async onClosed(context, id, { resume }) {
    const session = await readSession(context, id);
    await changeSession(context, id, afterAlertClosed(session, resume, context.now));
    await logEvent(context, id, resume ? 'resumed' : 'closed');
  },
};
