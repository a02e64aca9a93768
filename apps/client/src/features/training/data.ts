import {
  coursePackagesFeed,
  coursesFeed,
  type Course,
  type CoursePackage,
  type Enrollment,
} from '@safety/contract';
import { coursePass, type Attempt, type CoursePass } from '@safety/domain';
import { feedCollection, type Entry } from '@safety/sync';
import { useEntries, useMe, useOrganization, useRow, useRows, useToday } from '../../core';
import { compareNames } from '../../ui';
import { courseProgress, enrollments, saveAttempt } from './offline';
import { withUnsent, type OwnRecords } from './unsent';

export const courses = feedCollection(coursesFeed);
const coursePackages = feedCollection(coursePackagesFeed);

export const useCourses = (): readonly Course[] | undefined => useRows(courses);
export const useCourse = (id: string): Course | null | undefined => useRow(courses, id);
export const usePackage = (id: string): CoursePackage | null | undefined =>
  useRow(coursePackages, id);

/** Where one person stands in one course today. */
export interface Training extends Enrollment {
  course: Course;
  /** The version that they would play now. */
  packageId: string;
  /** Of the current attempt. */
  outcome: Attempt['outcome'] | 'notStarted';
  pass: CoursePass | null;
  /** It is neither withdrawn from them nor retired. */
  asked: boolean;
  overdue: boolean;
  /** Progress that the server has yet to confirm, or has refused. */
  entry?: Entry;
}

export const hasLastingPass = ({ pass }: Training): boolean =>
  pass !== null && pass.status !== 'expired';

/** A course that is no longer asked for is listed only if it was ever begun. */
export const isListed = ({ asked, attempts }: Training): boolean => asked || attempts.length > 0;

/** Undefined while either the enrollments or the courses are being read. */
export function useDescribed(rows: readonly Enrollment[] | undefined): Training[] | undefined {
  const calendar = { timeZone: useOrganization().timeZone, today: useToday() };
  const all = useCourses();
  if (!all) return undefined;
  const byId = new Map(all.map((course) => [course.id, course]));
  return rows?.flatMap((row) => {
    const course = byId.get(row.courseId);
    if (!course) return [];
    const current = row.attempts.at(-1);
    const pass = row.passedAt ? coursePass(row.passedAt, course.validMonths, calendar) : null;
    const asked = !row.withdrawn && !course.retired;
    return {
      ...row,
      course,
      pass,
      asked,
      packageId: (current ?? course).packageId,
      outcome: current?.outcome ?? 'notStarted',
      overdue: asked && !pass && row.dueOn !== null && row.dueOn < calendar.today,
    };
  });
}

export function useOwnRecords(): OwnRecords | undefined {
  const packages = useRows(coursePackages);
  const progress = useRows(courseProgress);
  const entries = useEntries(saveAttempt);
  return packages && progress && { packages, progress, entries };
}

function soonestFirst(a: Training, b: Training): number {
  return (
    compareNames(a.dueOn ?? '9999', b.dueOn ?? '9999') ||
    compareNames(a.course.title, b.course.title)
  );
}

/** From the device, so only for its user and their teams. */
export function useTrainingOf(userId: string): Training[] | undefined {
  const theirs = useRows(enrollments)?.filter((row) => row.userId === userId);
  const own = useOwnRecords();
  return useDescribed(own && theirs?.map((row) => withUnsent(row, own)))?.sort(soonestFirst);
}

/** Undefined while loading; null if there is none. */
export function useMyTraining(id: string): Training | null | undefined {
  const all = useTrainingOf(useMe().id);
  return all && (all.find((training) => training.id === id) ?? null);
}
