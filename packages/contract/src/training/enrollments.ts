import { ATTEMPT_OUTCOMES, ENROLLMENT_STATES } from '@safety/domain';
import { z } from 'zod';
import { endpoint, everyone, supervisors } from '../core/endpoint';
import { feed, rowVersion } from '../core/feed';
import { calendarDate, done, id, idParams, instant, pageOf, pageQuery } from '../core/schemas';
import { someoneChosen } from '../people';

export const enrollmentSchema = z.object({
  id,
  userId: id,
  courseId: id,
  dueOn: calendarDate.nullable(),
  /** The course is no longer asked of this person. Their attempts stay on record. */
  withdrawn: z.boolean(),
  state: z.enum(ENROLLMENT_STATES),
  score: z.number().nullable(),
  attempt: z.int(),
  passedAt: instant.nullable(),
  attempts: z.array(
    z.object({
      id,
      number: z.int(),
      packageId: id,
      startedAt: instant,
      outcome: z.enum(ATTEMPT_OUTCOMES),
      itemsDone: z.int(),
      score: z.number().nullable(),
      completedAt: instant.nullable(),
    }),
  ),
  updatedAt: instant,
  rowVersion,
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const enrollmentsFeed = feed('enrollments', enrollmentSchema);

const ids = z.array(id).max(10_000).default([]);

export const assignCourse = endpoint({
  method: 'POST',
  path: '/courses/:id/enrollments',
  summary:
    'Assign a course to people, and to the present members of teams. Whoever has it keeps their progress',
  access: supervisors,
  params: idParams,
  body: z
    .object({ userIds: ids, teamIds: ids, dueOn: calendarDate.nullable().default(null) })
    .check(someoneChosen),
  response: z.object({ people: z.int() }),
});
export type CourseAssignment = z.output<typeof assignCourse.body>;

export const listCourseEnrollments = endpoint({
  method: 'GET',
  path: '/courses/:id/enrollments',
  summary: 'Who has a course, by name, among the people whose records the caller may read',
  access: supervisors,
  params: idParams,
  query: pageQuery,
  response: pageOf(enrollmentSchema),
});

export const listUserEnrollments = endpoint({
  method: 'GET',
  path: '/users/:id/enrollments',
  summary: "One person's courses, on one page",
  access: everyone,
  params: idParams,
  response: pageOf(enrollmentSchema),
});

export const withdrawEnrollment = endpoint({
  method: 'DELETE',
  path: '/enrollments/:id',
  summary: 'Stop asking a course of a person. Their attempts stay on record',
  access: supervisors,
  params: idParams,
  response: done,
});
