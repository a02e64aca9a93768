import { dateIn, daysBetween, type CalendarDate } from '../time/calendar';
import type { Instant } from '../time/instants';
import { periodOn, type Repeat, type Schedule } from './periods';

interface Assigned extends Schedule {
  templateId: string;
  assignedAt: Instant;
  lastSubmittedAt: Instant | null;
  doneAsOf: CalendarDate | null;
}

interface Submitted {
  templateId: string;
  submittedAt: Instant;
}

interface OnDevice<Queued> {
  assigned: readonly Assigned[];
  /** Newest first. One that has just synced is here before a pull brings `lastSubmittedAt`. */
  synced: readonly Submitted[];
  queued: readonly Queued[];
}

export interface OwedForm<Queued> {
  templateId: string;
  repeat: Repeat;
  dueOn: CalendarDate;
  /** Present once it is done, until the server has it. */
  queued?: Queued;
}

/** The forms that a person owes today, soonest first. One that is assigned twice is listed once. */
export function owedForms<Queued extends Submitted>(
  { assigned, synced, queued }: OnDevice<Queued>,
  today: CalendarDate,
  timeZone: string,
): OwedForm<Queued>[] {
  return assigned
    .flatMap((assignment) => {
      const { templateId, repeat, assignedAt, lastSubmittedAt, doneAsOf } = assignment;
      const period = periodOn(assignment, today);
      if (!period || (doneAsOf && doneAsOf >= period.start)) return [];
      const counts = (at: Instant): boolean =>
        repeat === 'once' ? at >= assignedAt : dateIn(timeZone, at) >= period.start;
      const isThisForm = (form: Submitted): boolean => form.templateId === templateId;
      // A device's zone data may differ, so it dates only a form that the server has yet to report.
      const sentAt = synced.find(isThisForm)?.submittedAt ?? '';
      if (sentAt > (lastSubmittedAt ?? '') && counts(sentAt)) return [];
      const waiting = queued.find((form) => isThisForm(form) && counts(form.submittedAt));
      return { templateId, repeat, dueOn: period.end, queued: waiting };
    })
    .sort((a, b) => Number(!b.queued) - Number(!a.queued) || daysBetween(b.dueOn, a.dueOn))
    .filter((form, _, all) => all.find((one) => one.templateId === form.templateId) === form);
}
