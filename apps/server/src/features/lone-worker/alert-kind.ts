import type { Position } from '@safety/contract';
import { afterAlertClosed, ageText, coordinatesText, mapUrl, type Instant } from '@safety/domain';
import type { Values } from '@safety/language';
import type { AlertKind } from '../../core/feature';
import type { Translate } from '../../core/language';
import { timeZoneOf } from '../organization';
import { readSession } from './queries';
import { LONE_WORKER_ALERT } from './sweep';
import { changeSession, logEvent } from './writes';

function describePosition(t: Translate, position: Position | null, now: Instant): string {
  if (!position) return t('No position was shared.');
  const metres = Math.ceil(position.accuracy ?? 0);
  const values = { age: ageText(position.at, now), metres, point: coordinatesText(position) };
  const line = metres
    ? t('Last position, {{age}} old, within {{metres, number}} m: {{point}}', values)
    : t('Last position, {{age}} old: {{point}}', values);
  return `${line}\n${mapUrl(position)}`;
}

export const loneWorkerAlert: AlertKind = {
  ...LONE_WORKER_ALERT,

  async describe(context, id, t) {
    const { now } = context;
    const session = await readSession(context, id);
    const { note, userPhone, startedAt, lastCheckIn, lastLocation, alarmAt, endsAt } = session;
    const heard =
      lastCheckIn === startedAt
        ? 'No check-in since the start: {{time}}, {{age}} ago'
        : 'Last check-in: {{time}}, {{age}} ago';
    const timeZone = await timeZoneOf(context);
    const format = { timeZone, dateStyle: 'medium', timeStyle: 'short' } as const;
    const when = (at: Instant): Values => ({
      time: `${new Date(at).toLocaleString(t.locale, format)} (${timeZone})`,
      age: ageText(at, now),
    });
    return [
      userPhone && t('Phone: {{phone}}', { phone: userPhone }),
      note && t('Task and place: {{note}}', { note }),
      alarmAt && t('Alarm: {{time}}, {{age}} ago', when(alarmAt)),
      t(heard, when(lastCheckIn)),
      endsAt && endsAt <= now && t('End time: {{time}}, {{age}} ago', when(endsAt)),
      describePosition(t, lastLocation, now),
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
