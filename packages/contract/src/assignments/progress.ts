// Every figure here covers the people whom the caller looks after, or assigned the form to.
import { daysBetween, DUTY_STATES } from '@safety/domain';
import { z } from 'zod';
import { endpoint, supervisors } from '../core/endpoint';
import { saying } from '../core/problems';
import { calendarDate, id, idParams, instant, pageOf, pageQuery } from '../core/schemas';
import { assignmentSchema } from './assigning';

const tallySchema = z.object({ due: z.int(), done: z.int(), missed: z.int(), open: z.int() });
const periodSchema = z.object({ start: calendarDate, end: calendarDate });

/** Its id is the period's first day. */
const periodTallySchema = tallySchema.extend({ id: calendarDate, period: periodSchema });
export type PeriodTally = z.infer<typeof periodTallySchema>;

const personTallySchema = tallySchema.extend({ id, name: z.string() });
export type PersonTally = z.infer<typeof personTallySchema>;

/** `latest` is null until a period has begun. */
const progressSchema = assignmentSchema.extend({ latest: periodTallySchema.nullable() });
export type AssignmentProgress = z.infer<typeof progressSchema>;

const dutySchema = z.object({
  id: z.string(),
  userId: id,
  name: z.string(),
  period: periodSchema,
  state: z.enum(DUTY_STATES),
  doneOn: calendarDate.nullable(),
  /** What it was done with. The id is null unless the caller may read that submission. */
  submission: z.object({ id: id.nullable(), userId: id, submittedAt: instant }).nullable(),
});
export type PersonDuty = z.infer<typeof dutySchema>;

export const listAssignments = endpoint({
  method: 'GET',
  path: '/assignments',
  summary: 'Assignments, newest first, each with done against due for its latest period',
  access: supervisors,
  query: pageQuery.extend({ status: z.enum(['current', 'past']).optional() }),
  response: pageOf(progressSchema),
});

export const getAssignment = endpoint({
  method: 'GET',
  path: '/assignments/:id',
  summary: 'One assignment, with done against due for its latest period',
  access: supervisors,
  params: idParams,
  response: progressSchema,
});

const aList = { method: 'GET', access: supervisors, params: idParams, query: pageQuery } as const;

export const listAssignmentPeriods = endpoint({
  ...aList,
  path: '/assignments/:id/periods',
  summary: 'Done against due in each period, latest first',
  response: pageOf(periodTallySchema),
});

export const listDutiesInPeriod = endpoint({
  ...aList,
  path: '/assignments/:id/periods/:start',
  summary: 'Who owed the form in the period that starts on this day. Those who did it come last',
  params: idParams.extend({ start: calendarDate }),
  response: pageOf(dutySchema),
});

export const listAssignees = endpoint({
  ...aList,
  path: '/assignments/:id/people',
  summary: 'Done against due for each person since the assignment began, by name',
  response: pageOf(personTallySchema),
});

export const listDutiesOfPerson = endpoint({
  ...aList,
  path: '/assignments/:id/people/:userId',
  summary: 'The periods in which one person owed the form, latest first',
  params: idParams.extend({ userId: id }),
  response: pageOf(dutySchema),
});

const days = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < 366, {
    path: ['to'],
    error: saying('Give a range of 1 to 366 days.'),
  });

const totalsSchema = tallySchema.extend({
  /** Latest first. The first and the last are cut to the range. */
  weeks: z.array(tallySchema.extend({ period: periodSchema })).optional(),
});
export type AssignmentTotals = z.infer<typeof totalsSchema>;

export const getAssignmentTotals = endpoint({
  method: 'GET',
  path: '/assignment-totals',
  summary:
    'Done against due over all assignments, for the periods that end in a range of days, and with include=weeks for each week. One that is still running counts as ending today',
  access: supervisors,
  query: days.safeExtend({ include: z.literal('weeks').optional() }),
  response: totalsSchema,
});

/** Also the parameters of the app's /assignments/due address. */
export const dutyFilters = z
  .object({ ...days.shape, state: z.enum(DUTY_STATES).optional() })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < 31, {
    path: ['to'],
    error: saying('Give a range of 1 to 31 days.'),
  });

const dueFormSchema = dutySchema
  .omit({ submission: true })
  .extend({ assignmentId: id, title: z.string() });
export type DueForm = z.infer<typeof dueFormSchema>;

export const listDuties = endpoint({
  method: 'GET',
  path: '/assignment-duties',
  summary: 'The forms that /assignment-totals counts, one for each person and period, latest first',
  access: supervisors,
  query: dutyFilters.safeExtend(pageQuery.shape),
  response: pageOf(dueFormSchema),
});
