import { MB } from '@safety/contract';
import type { CalendarDate, Instant } from '@safety/domain';
import { locale } from './i18n';

const DAY_PARTS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
// A calendar date parses as midnight in UTC, so only UTC gives the same day back.
const dates = new Intl.DateTimeFormat(locale, { ...DAY_PARTS, timeZone: 'UTC' });
const moments = new Intl.DateTimeFormat(locale, {
  ...DAY_PARTS,
  hour: 'numeric',
  minute: '2-digit',
});
const sizes = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

export function formatDate(date: CalendarDate): string {
  return dates.format(new Date(date));
}

/** In the device's time zone. */
export function formatMoment(instant: Instant): string {
  return moments.format(new Date(instant));
}

export function formatCount(count: number): string {
  return sizes.format(count);
}

export function formatSize(bytes: number): string {
  return bytes < MB
    ? `${sizes.format(Math.ceil(bytes / 1024))} KB`
    : `${sizes.format(bytes / MB)} MB`;
}

/** Orders names as a reader would: "Bay 2" before "Bay 10". */
export const compareNames = new Intl.Collator(locale, { numeric: true }).compare;
