import { addDays, type CalendarDate } from '../time/calendar';

const DAYS_TO_FIX = { critical: 1, other: 7 };

export function defaultDueOn(today: CalendarDate, critical: boolean): CalendarDate {
  return addDays(today, critical ? DAYS_TO_FIX.critical : DAYS_TO_FIX.other);
}

/** An action is in time through its due day. Once completed it waits for a supervisor, not its owner. */
export function isActionOverdue(
  { state, dueOn }: { state: string; dueOn: CalendarDate },
  today: CalendarDate,
): boolean {
  return state === 'open' && dueOn < today;
}
