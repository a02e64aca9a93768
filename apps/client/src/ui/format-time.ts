import type { Instant } from '@safety/domain';
import { locale } from './i18n';

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const times = new Intl.DateTimeFormat(locale, CLOCK);
const weekdayTimes = new Intl.DateTimeFormat(locale, { ...CLOCK, weekday: 'long' });

/** In the device's time zone. */
export const formatTime = (instant: Instant): string => times.format(new Date(instant));
export const formatDayAndTime = (instant: Instant): string =>
  weekdayTimes.format(new Date(instant));

/** The time between two instants: "4m 59s", "1h 04m". With a colon it would pass for a time of day. */
export function formatSpan(from: Instant, to: Instant): string {
  const seconds = Math.floor(Math.abs(Date.parse(to) - Date.parse(from)) / 1000);
  const minutes = Math.floor(seconds / 60);
  const rest = (count: number): string => String(count % 60).padStart(2, '0');
  return minutes < 60
    ? `${minutes}m ${rest(seconds)}s`
    : `${Math.floor(minutes / 60)}h ${rest(minutes)}m`;
}
