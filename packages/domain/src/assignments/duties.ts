import type { CalendarDate } from '../time/calendar';
import type { Period, Schedule } from './periods';

/** A stretch of days during which an assignment applied to a person. */
export interface Stint {
  startedOn: CalendarDate;
  endedOn: CalendarDate | null;
}

/** One person's time with an assignment. */
export interface Assignee {
  stints: readonly Stint[];
  /** The days on which they submitted the form or signed on to it, earliest first. */
  days: readonly CalendarDate[];
}

/** Worst first. */
export const DUTY_STATES = ['missed', 'open', 'done'] as const;
export type DutyState = (typeof DUTY_STATES)[number];

/** One form that one person owed for one period. */
export interface Duty {
  period: Period;
  state: DutyState;
  doneOn: CalendarDate | null;
}

/** `due` is all of them: done, missed, or open with time left. */
export type DutyTally = Record<DutyState | 'due', number>;

/**
 * What a person owed in these periods, which come latest first. A period that they left before its
 * last day was over counts only if they had done the form by then.
 */
export function dutiesOf(
  { repeat }: Schedule,
  periods: readonly Period[],
  { stints, days }: Assignee,
  today: CalendarDate,
): Duty[] {
  const duties: Duty[] = [];
  let next = days.length;
  for (const period of periods) {
    const { start, end } = period;
    while ((days[next - 1] ?? '') >= start) next--;
    const day = days[next];
    const held = (until: (endedOn: CalendarDate) => boolean): boolean =>
      stints.some(({ startedOn, endedOn }) => startedOn <= end && (!endedOn || until(endedOn)));

    if (day && (day <= end || repeat === 'once') && held((endedOn) => endedOn >= day)) {
      duties.push({ period, state: 'done', doneOn: day });
    } else if (held((endedOn) => endedOn > end)) {
      duties.push({ period, state: end < today ? 'missed' : 'open', doneOn: null });
    }
  }
  return duties;
}

export function tallyDuties(duties: readonly Duty[]): DutyTally {
  const tally = { due: duties.length, done: 0, missed: 0, open: 0 };
  for (const { state } of duties) tally[state]++;
  return tally;
}
