import { MB } from '@safety/contract';
import type { CalendarDate, Instant } from '@safety/domain';
import { currentLanguage, perLocale } from './language/current';

/** Writes an instant in the app's language and the device's time zone. */
function momentFormat(parts: Intl.DateTimeFormatOptions): (instant: Instant) => string {
  const format = perLocale((locale) => new Intl.DateTimeFormat(locale, parts));
  return (instant) => format().format(new Date(instant));
}

/** A calendar date parses as midnight in UTC, so only UTC gives the same day back. */
export function dateFormat(parts: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  return momentFormat({ ...parts, timeZone: 'UTC' });
}

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDate = dateFormat(DAY);
export const formatMonth = dateFormat({ month: 'long', year: 'numeric' });
export const formatMoment = momentFormat({ ...DAY, ...CLOCK });
export const formatTime = momentFormat(CLOCK);
export const formatDayAndTime = momentFormat({ ...CLOCK, weekday: 'long' });

/** The time between two instants: "4m 59s", "1h 04m". With a colon it would pass for a time of day. */
export function formatSpan(from: Instant, to: Instant): string {
  const seconds = Math.floor(Math.abs(Date.parse(to) - Date.parse(from)) / 1000);
  const minutes = Math.floor(seconds / 60);
  const rest = (count: number): string => String(count % 60).padStart(2, '0');
  const m = currentLanguage() === 'en' ? 'm' : 'min';
  return minutes < 60
    ? `${minutes}${m} ${rest(seconds)}s`
    : `${Math.floor(minutes / 60)}h ${rest(minutes)}${m}`;
}

const numbers = perLocale((locale) => new Intl.NumberFormat(locale));

export const formatCount = (count: number): string => numbers().format(count);

export function formatSize(bytes: number): string {
  // Hermes on iOS has no units in Intl.NumberFormat.
  const unit = currentLanguage() === 'fr' ? 'o' : 'B';
  return bytes < MB
    ? `${formatCount(Math.ceil(bytes / 1024))} K${unit}`
    : `${formatCount(Math.round((10 * bytes) / MB) / 10)} M${unit}`;
}

const names = perLocale((locale) => new Intl.Collator(locale, { numeric: true }));

/** Orders names as a reader would: "Bay 2" before "Bay 10". */
export const compareNames = (a: string, b: string): number => names().compare(a, b);
