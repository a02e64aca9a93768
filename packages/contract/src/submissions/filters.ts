import { z } from 'zod';
import { calendarDate, daysInOrder, id } from '../core/schemas';

/** `from` and `to` are days of submitting on the organization's calendar, both included. */
export const submissionFilters = z
  .object({
    templateId: id.optional(),
    userId: id.optional(),
    siteId: id.optional(),
    from: calendarDate.optional(),
    to: calendarDate.optional(),
  })
  .check(daysInOrder('from', 'to'));
export type SubmissionFilters = z.output<typeof submissionFilters>;
