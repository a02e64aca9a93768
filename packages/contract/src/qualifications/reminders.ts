import { z } from 'zod';
import { endpoint, everyone } from '../core/endpoint';
import { feed } from '../core/feed';
import { calendarDate, done, id, idParams } from '../core/schemas';

/** The latest reminder about one record. The next one takes its place, under the same id. */
const reminderSchema = z.object({
  id,
  kind: z.enum(['certificate', 'course']),
  /** The certificate, or the enrollment in the course. */
  recordId: id,
  expiresOn: calendarDate,
  dueOn: calendarDate,
});
export type Reminder = z.infer<typeof reminderSchema>;

export const remindersFeed = feed('reminders', reminderSchema);

export const dismissReminder = endpoint({
  method: 'POST',
  path: '/reminders/:id/dismiss',
  summary: "Dismiss one of the caller's reminders, unless a later one has taken its place",
  access: everyone,
  params: idParams,
  body: reminderSchema.pick({ dueOn: true }),
  response: done,
});
