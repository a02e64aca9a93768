import { dateIn, type CalendarDate } from './calendar';
import { later, MINUTE, type Instant } from './instants';

const QUARTER_HOUR = 15 * MINUTE;

/**
 * The first instant of `date` in `timeZone`. SQL is given these, because the database has zone
 * rules of its own, which may be older or newer than those of `dateIn`.
 */
export function startOfDay(timeZone: string, date: CalendarDate): Instant {
  // Every zone is a whole number of quarter hours, and under 16 hours, from UTC.
  let [before, within] = [-64, 64];
  while (within - before > 1) {
    const middle = (before + within) / 2;
    if (dateIn(timeZone, later(date, middle * QUARTER_HOUR)) < date) before = middle;
    else within = middle;
  }
  return later(date, within * QUARTER_HOUR);
}
