// How a session answers what people do. What the passing of time does to it is the server's sweep.
import { later, type Instant } from '../time/instants';
import { dueAfter, OVERDUE_AFTER_MS, type CheckInSchedule } from './deadline';

export const LONE_STATES = ['active', 'overdue', 'alert', 'ended'] as const;
export type LoneState = (typeof LONE_STATES)[number];

export interface Watch extends CheckInSchedule {
  state: LoneState;
  lastCheckIn: Instant;
  dueAt: Instant;
  /** During an alert: when it was raised for a missed check-in, or help was last tapped. */
  alarmAt: Instant | null;
  /** During an alert: when the worker tapped "End session". */
  finishedAt: Instant | null;
  endedAt: Instant | null;
}

export function beginWatch(schedule: CheckInSchedule, now: Instant): Watch {
  return {
    ...schedule,
    state: 'active',
    lastCheckIn: now,
    dueAt: dueAfter(now, schedule),
    alarmAt: null,
    finishedAt: null,
    endedAt: null,
  };
}

const latest = (a: Instant, b: Instant): Instant => (a > b ? a : b);

/** A tap from before the alarm says nothing of how the worker is now. */
export function predatesAlarm({ alarmAt }: Pick<Watch, 'alarmAt'>, tappedAt: Instant): boolean {
  return alarmAt !== null && tappedAt < alarmAt;
}

/** Check-ins may arrive in any order, so none moves the deadline back. None closes an alert. */
export function afterCheckIn(
  watch: Watch,
  { tappedAt, keepWorking }: { tappedAt: Instant; keepWorking?: boolean },
  now: Instant,
): Partial<Watch> {
  if (watch.state === 'ended') return {};
  const endsAt = keepWorking ? null : watch.endsAt;
  const lastCheckIn = latest(watch.lastCheckIn, tappedAt);
  if (watch.state === 'alert') return { endsAt, lastCheckIn };
  const dueAt = latest(watch.dueAt, dueAfter(lastCheckIn, { ...watch, endsAt }));
  const state = now < later(dueAt, OVERDUE_AFTER_MS) ? 'active' : 'overdue';
  return { endsAt, lastCheckIn, dueAt, state };
}

/** Also reopens a session that has ended. */
export function afterHelp(watch: Watch, tappedAt: Instant): Partial<Watch> {
  const alarmAt = latest(watch.alarmAt ?? tappedAt, tappedAt);
  return { state: 'alert', alarmAt, finishedAt: null, endedAt: null };
}

/** During an alert only a responder ends the session: anyone could be holding the phone. */
export function afterEnd(watch: Watch, tappedAt: Instant, now: Instant): Partial<Watch> {
  if (watch.state === 'ended') return {};
  if (watch.state !== 'alert') return { state: 'ended', endedAt: now };
  return predatesAlarm(watch, tappedAt) ? {} : { finishedAt: tappedAt };
}

/** An end time that has passed is dropped on resuming, or the alert would come straight back. */
export function afterAlertClosed(watch: Watch, resume: boolean, now: Instant): Partial<Watch> {
  const calm = { alarmAt: null, finishedAt: null };
  if (!resume) return { ...calm, state: 'ended', endedAt: now };
  const endsAt = watch.endsAt !== null && watch.endsAt > now ? watch.endsAt : null;
  return { ...calm, state: 'active', endsAt, dueAt: dueAfter(now, { ...watch, endsAt }) };
}
