import type { CourseAssignment } from '@safety/contract';
import type { CalendarDate } from '@safety/domain';
import { sql } from 'kysely';
import type { CallerContext, OrgContext } from '../../core/context';
import { recordHistory } from '../../core/history';
import { conflict, notFound } from '../../core/http/refusals';
import { isReadable, requiredOf, resolvePeople } from '../people';
import { holdCourse } from './courses';
import { selectEnrollments } from './enrollments';

/**
 * Gives these people the course, in the caller's transaction. Whoever has it already keeps their
 * attempts, and their due date unless one is given, so it is safe to repeat.
 */
export async function enroll(
  { db, orgId, actorId, now }: OrgContext,
  courseId: string,
  userIds: readonly string[],
  dueOn: CalendarDate | null,
): Promise<void> {
  // One statement with its history, since a course may go to ten thousand people at once.
  await sql`
    with assigned as (
      insert into enrollments as held (org_id, course_id, user_id, due_on, updated_at)
      select ${orgId}, ${courseId}, unnest(${userIds}::uuid[]), ${dueOn}::date, ${now}::timestamptz
      on conflict (org_id, course_id, user_id) do update
        set withdrawn = false, due_on = excluded.due_on, updated_at = excluded.updated_at
        where held.withdrawn or coalesce(excluded.due_on, held.due_on) is distinct from held.due_on
      returning *
    )
    insert into history (org_id, kind, record_id, action, actor_id, subject_id, at, data)
    select org_id, 'enrollment', id, 'assigned', ${actorId}::uuid, user_id, updated_at,
      jsonb_build_object('courseId', course_id, 'dueOn', due_on)
    from assigned
  `.execute(db);
}

/** Answers how many people were meant. */
export async function assign(
  context: CallerContext,
  courseId: string,
  assignment: CourseAssignment,
): Promise<number> {
  const course = await holdCourse(context, courseId);
  if (!course) throw notFound();
  if (course.retired) throw conflict('This course is retired, so it cannot be assigned.');
  const userIds = await resolvePeople(context, assignment);
  await enroll(context, courseId, userIds, assignment.dueOn);
  return userIds.length;
}

export async function withdraw(context: CallerContext, id: string): Promise<void> {
  const { db, orgId, caller, now } = context;
  const { userId, courseId, withdrawn } = await selectEnrollments(context)
    .where('id', '=', id)
    .where(isReadable(caller, 'userId'))
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (withdrawn) return;
  // They would be Not ready, with no way to mend it.
  if ((await requiredOf(context, { courseId }, [userId])).length > 0)
    throw conflict('This course is required of them. An admin can change that under Requirements.');
  await db
    .updateTable('enrollments')
    .set({ withdrawn: true, updatedAt: now })
    .where((eb) => eb.and({ orgId, id }))
    .execute();
  await recordHistory(context, {
    kind: 'enrollment',
    recordId: id,
    subjectId: userId,
    action: 'withdrawn',
  });
}
