import { DAY, type Instant } from './instants';

/** A day on the calendar, `YYYY-MM-DD`. It belongs to no time zone, so it is never a Date. */
export type CalendarDate = string;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** The date that a wall calendar in `timeZone` shows at `instant`. */
export function dateIn(timeZone: string, instant: Instant): CalendarDate {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  const [month, day, year] = formatter.format(new Date(instant)).split('/');
  return [year, month, day].join('-');
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** The same day of a later month, or that month's last day. PostgreSQL adds months the same way. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const from = new Date(date);
  const target = new Date(Date.UTC(from.getUTCFullYear(), from.getUTCMonth() + months + 1, 0));
  target.setUTCDate(Math.min(from.getUTCDate(), target.getUTCDate()));
  return target.toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** The zone's name as the IANA database spells it, or null if there is no such zone. */
export function canonicalTimeZone(name: string): string | null {
  // Newer runtimes also accept offsets such as "+05:00", which PostgreSQL reads with the other sign.
  if (!/^[a-z]/i.test(name)) return null;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}
