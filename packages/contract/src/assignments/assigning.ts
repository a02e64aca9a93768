import { REPEATS, WEEKDAYS } from '@safety/domain';
import { z } from 'zod';
import { endpoint, supervisors } from '../core/endpoint';
import { feed } from '../core/feed';
import { saying } from '../core/problems';
import { calendarDate, id, idParams, instant } from '../core/schemas';
import { someoneChosen } from '../people';

const scheduledForm = z.object({
  id,
  templateId: id,
  repeat: z.enum(REPEATS),
  weekdays: z.array(z.int()),
  startsOn: calendarDate,
  dueOn: calendarDate.nullable(),
  assignedAt: instant,
});

const assignedFormSchema = scheduledForm.extend({
  /** Of the latest such form that the person submitted or signed on to. */
  lastSubmittedAt: instant.nullable(),
  /** The server's date when it sent this, if that form counted for the period then running. */
  doneAsOf: calendarDate.nullable(),
});
export type AssignedForm = z.infer<typeof assignedFormSchema>;

/** What is assigned to the caller. A device works out the periods itself, so it needs no signal. */
export const assignedFormsFeed = feed('assignedForms', assignedFormSchema);

export const assignmentSchema = scheduledForm.extend({
  title: z.string(),
  /** Nothing is due while the form is retired. */
  retired: z.boolean(),
  teamIds: z.array(id),
  teamNames: z.array(z.string()),
  userIds: z.array(id),
  assignedBy: id,
  endedOn: calendarDate.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

const ids = z
  .array(id)
  .max(10_000)
  .default([])
  .overwrite((given) => [...new Set(given)].sort());

export const putAssignment = endpoint({
  method: 'PUT',
  path: '/assignments/:id',
  summary:
    'Assign a form to people, and to whoever is on some teams. The same again succeeds; with other content it is a 409',
  access: supervisors,
  params: idParams,
  body: z
    .object({
      templateId: id,
      teamIds: ids,
      userIds: ids,
      repeat: z.enum(REPEATS),
      /** For `daily`. Monday is 1. */
      weekdays: z
        .array(z.int().min(1).max(7))
        .max(7)
        .default([...WEEKDAYS]),
      /** For one that repeats. Today if it is left out. */
      startsOn: calendarDate.nullish(),
      /** For `once`. */
      dueOn: calendarDate.nullish(),
    })
    .check(someoneChosen)
    .refine(({ repeat, weekdays }) => repeat !== 'daily' || weekdays.length > 0, {
      path: ['weekdays'],
      error: saying('Choose at least one day.'),
    })
    .refine(({ repeat, dueOn }) => repeat !== 'once' || dueOn, {
      path: ['dueOn'],
      error: saying('This is required.'),
    }),
  response: assignmentSchema,
});
export type AssignmentWrite = z.output<typeof putAssignment.body>;

export const endAssignment = endpoint({
  method: 'POST',
  path: '/assignments/:id/end',
  summary: 'End an assignment, as the person who made it or an admin. Its figures stay',
  access: supervisors,
  params: idParams,
  response: assignmentSchema,
});
