import { addDays, type CalendarDate } from '../time/calendar';

export const REPEATS = ['once', 'daily', 'weekly', 'monthly'] as const;
export type Repeat = (typeof REPEATS)[number];

/** As in ISO 8601: a week begins on Monday, which is 1. */
export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export interface Schedule {
  repeat: Repeat;
  /** The days on which a daily form is due. */
  weekdays: readonly number[];
  startsOn: CalendarDate;
  /** Set for a form that is due once. */
  dueOn: CalendarDate | null;
}

/** Days of the organization's calendar, both ends included. A form is due by the end. */
export interface Period {
  start: CalendarDate;
  end: CalendarDate;
}

const weekdayOf = (day: CalendarDate): number => new Date(day).getUTCDay() || 7;
export const mondayOf = (day: CalendarDate): CalendarDate => addDays(day, 1 - weekdayOf(day));
const firstOfMonth = (day: CalendarDate): CalendarDate => `${day.slice(0, 8)}01`;

/** The period that is running on `day`, if any. That of a form due once runs on when it is late. */
export function periodOn(schedule: Schedule, day: CalendarDate): Period | null {
  if (day < schedule.startsOn) return null;
  switch (schedule.repeat) {
    case 'once':
      return { start: schedule.startsOn, end: schedule.dueOn ?? schedule.startsOn };
    case 'daily':
      return schedule.weekdays.includes(weekdayOf(day)) ? { start: day, end: day } : null;
    case 'weekly': {
      const start = mondayOf(day);
      return { start, end: addDays(start, 6) };
    }
    case 'monthly': {
      const start = firstOfMonth(day);
      return { start, end: addDays(firstOfMonth(addDays(start, 31)), -1) };
    }
  }
}

/** The periods that had begun by `day`, latest first: at most `limit`, and none that ended before `since`. */
export function periodsUpTo(
  schedule: Schedule,
  day: CalendarDate,
  { limit = Infinity, since = schedule.startsOn }: { limit?: number; since?: CalendarDate } = {},
): Period[] {
  const periods: Period[] = [];
  while (day >= since && day >= schedule.startsOn && periods.length < limit) {
    const period = periodOn(schedule, day);
    if (period && period.end >= since) periods.push(period);
    day = addDays(period?.start ?? day, -1);
  }
  return periods;
}

/**
 * The periods that fall due within `range`, latest first. One that is still running counts as
 * today's, so ranges that follow each other share none.
 */
export function periodsDueIn(schedule: Schedule, range: Period, today: CalendarDate): Period[] {
  const since = range.start;
  if (range.end >= today) return periodsUpTo(schedule, today, { since });
  return periodsUpTo(schedule, range.end, { since }).filter(({ end }) => end <= range.end);
}

/** The weeks that touch `range`, latest first, cut to it. */
export function weeksIn({ start, end }: Period): Period[] {
  const weekly = { repeat: 'weekly', weekdays: [], startsOn: start, dueOn: null } as const;
  return periodsUpTo(weekly, end).map((week) => ({
    start: week.start < start ? start : week.start,
    end: week.end > end ? end : week.end,
  }));
}
