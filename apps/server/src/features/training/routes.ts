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
import { route, writeRoute } from '../../core/http/route';
import { assign, withdraw } from './assigning';
import { saveAttempt } from './attempts';
import { playerUrl, ticketedUrl } from './course-origin';
import { saveCourse } from './courses';
import { enrollmentsInCourse, enrollmentsOfPerson } from './enrollments';
import { filesOf, playablePackage } from './packages';

export const routes = [
  route(putCourse, (context, { params, body }) => saveCourse(context, params.id, body)),

  route(createCourseTicket, async (context, { params }) => {
    const { id } = await playablePackage(context, params.id);
    return { playerUrl: playerUrl(context), filesUrl: ticketedUrl(context, id) };
  }),

  route(getPackageIndex, async (context, { params }) => {
    const { id, contentBytes } = await playablePackage(context, params.id);
    return {
      packageId: id,
      contentBytes,
      playerUrl: playerUrl(context),
      files: await filesOf(context, id),
    };
  }),

  writeRoute(assignCourse, async (tx, { params, body }) => ({
    people: await assign(tx, params.id, body),
  })),

  writeRoute(withdrawEnrollment, (tx, { params }) => withdraw(tx, params.id)),

  route(listCourseEnrollments, (context, { params, query }) =>
    enrollmentsInCourse(context, params.id, query.cursor),
  ),

  route(listUserEnrollments, async (context, { params }) => ({
    items: await enrollmentsOfPerson(context, params.id),
    nextCursor: null,
  })),

  writeRoute(putAttempt, (tx, { params, body }) => saveAttempt(tx, params.id, body)),
];
