import { later, MINUTE, type Instant } from '../time/instants';

export const MIN_INTERVAL_MIN = 15;
export const MAX_INTERVAL_MIN = 240;

/** Both are counted from the due time. */
export const OVERDUE_AFTER_MS = 10 * MINUTE;
export const ALERT_AFTER_MS = 20 * MINUTE;

export interface CheckInSchedule {
  intervalMin: number;
  endsAt: Instant | null;
}

/** When the next check-in is due. The end time is a last check-in, so nothing is due after it. */
export function dueAfter(checkIn: Instant, { intervalMin, endsAt }: CheckInSchedule): Instant {
  const due = later(checkIn, intervalMin * MINUTE);
  return endsAt !== null && endsAt < due ? endsAt : due;
}

export function alertTime(dueAt: Instant): Instant {
  return later(dueAt, ALERT_AFTER_MS);
}

/** When the worker is reminded of one deadline. The last is the moment of the alert. */
export function reminderTimes(dueAt: Instant): Instant[] {
  return [...[0, 5, 10, 15, 18].map((late) => later(dueAt, late * MINUTE)), alertTime(dueAt)];
}
