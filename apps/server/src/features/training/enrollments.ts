import { enrollmentsFeed, type Enrollment, type Page } from '@safety/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { feedSource, type Stamped } from '../../core/changes/feed-source';
import type { CallerContext, OrgContext } from '../../core/context';
import { readPage } from '../../core/database/paging';
import type { DB } from '../../core/database/tables';
import { checkReadable, inWorkingSet, isReadable } from '../people';

export function selectEnrollments({
  db,
  orgId,
}: OrgContext): SelectQueryBuilder<DB, 'enrollments', Enrollment & Stamped> {
  return db
    .selectFrom('enrollments')
    .selectAll('enrollments')
    .where('enrollments.orgId', '=', orgId)
    .$castTo();
}

export const enrollmentSource = feedSource(enrollmentsFeed, (context) =>
  selectEnrollments(context).where(inWorkingSet(context.caller, 'userId')),
);

export function enrollmentsInCourse(
  context: CallerContext,
  courseId: string,
  cursor: string | undefined,
): Promise<Page<Enrollment>> {
  const listed = selectEnrollments(context)
    .innerJoin('users', 'users.id', 'userId')
    .where('courseId', '=', courseId)
    .where((eb) => eb('withdrawn', '=', false).or('state', '!=', 'not_started'))
    .where((eb) => eb('active', '=', true).or('passedAt', 'is not', null))
    .where(isReadable(context.caller, 'userId'));
  return readPage(listed, { by: sql`lower(users.name)`, id: 'enrollments.id' }, cursor);
}

export async function enrollmentsOfPerson(
  context: CallerContext,
  userId: string,
): Promise<Enrollment[]> {
  // An empty list would say that someone out of the caller's sight has no training.
  await checkReadable(context, userId);
  return selectEnrollments(context).where('userId', '=', userId).execute();
}
