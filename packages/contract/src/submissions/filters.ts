import { z } from 'zod';
import { saying } from '../core/problems';
import { calendarDate, id } from '../core/schemas';

/** `from` and `to` are days of submitting on the organization's calendar, both included. */
export const submissionFilters = z
  .object({
    templateId: id.optional(),
    userId: id.optional(),
    siteId: id.optional(),
    from: calendarDate.optional(),
    to: calendarDate.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: saying('Choose a day that is not before the first.'),
  });
export type SubmissionFilters = z.output<typeof submissionFilters>;
