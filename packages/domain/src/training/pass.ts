import { certificateStatus, type CertificateStatus } from '../certificates/status';
import { addMonths, dateIn, type CalendarDate } from '../time/calendar';
import type { Instant } from '../time/instants';

export interface CoursePass {
  passedOn: CalendarDate;
  /** Null for a pass that never lapses. */
  goodThrough: CalendarDate | null;
  status: CertificateStatus;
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
