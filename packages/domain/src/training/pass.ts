import { certificateStatus, type CertificateStatus } from '../certificates/status';
import { dateIn, type CalendarDate } from '../time/calendar';
import type { Instant } from '../time/instants';

export interface CoursePass {
  passedOn: CalendarDate;
  /** Null for a pass that never lapses. */
  goodThrough: CalendarDate | null;
  status: CertificateStatus;
}

/** The same day of a later month, or that month's last day. PostgreSQL adds months the same way. */
function addMonths(date: CalendarDate, months: number): CalendarDate {
  const from = new Date(date);
  const target = new Date(Date.UTC(from.getUTCFullYear(), from.getUTCMonth() + months + 1, 0));
  target.setUTCDate(Math.min(from.getUTCDate(), target.getUTCDate()));
  return target.toISOString().slice(0, 10);
}

/** A pass lasts, runs out and lapses like a certificate issued on the day of the pass. */
export function coursePass(
  passedAt: Instant,
  validMonths: number | null,
  { timeZone, today }: { timeZone: string; today: CalendarDate },
): CoursePass {
  const passedOn = dateIn(timeZone, passedAt);
  const goodThrough = validMonths === null ? null : addMonths(passedOn, validMonths);
  return { passedOn, goodThrough, status: certificateStatus(goodThrough, today) };
}
