import { randomUUID } from 'node:crypto';
import {
  assignCourse,
  createCourseTicket,
  getPackageIndex,
  listCourseEnrollments,
  listUserEnrollments,
  putAttempt,
  putCourse,
  withdrawEnrollment,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { assignedCourse, attemptInput, makeZip, quizFiles } from '@safety/testing/courses';

const given = (input) => async (org) => ({
  secret: org.worker.id,
  ...input(await assignedCourse(org), org),
});
const thePackage = given(({ course }) => ({ params: { id: course.packageId } }));
const refused = { colleague: 'refused', outsider: 'refused' } as const;

export const cases: AccessCase[] = [
  {
    endpoint: putCourse,
    by: 'admin',
    arrange: async ({ admin }) => ({
      params: { id: randomUUID() },
      body: { topic: 'Entry permits', packageKey: await admin.upload(await makeZip(quizFiles())) },
    }),
    ...refused,
  },
  { endpoint: createCourseTicket, by: 'worker', arrange: thePackage, ...refused },
  { endpoint: getPackageIndex, by: 'worker', arrange: thePackage, ...refused },
  { endpoint: putAttempt, by: 'worker', arrange: given((made) => attemptInput(made)), ...refused },
  {
    endpoint: assignCourse,
    by: 'supervisor',
    arrange: given(({ course }, { worker }) => ({
      params: course,
      body: { userIds: [worker.id] },
    })),
    ...refused,
  },
  {
    endpoint: withdrawEnrollment,
    by: 'supervisor',
    arrange: given(({ enrollment }) => ({ params: enrollment })),
    ...refused,
  },
  {
    endpoint: listUserEnrollments,
    by: 'supervisor',
    arrange: given((_, { worker }) => ({ params: worker })),
    ...refused,
  },
  {
    endpoint: listCourseEnrollments,
    by: 'supervisor',
    arrange: given(({ course }) => ({ params: course })),
    colleague: 'unaware',
    outsider: 'unaware',
  },
];
