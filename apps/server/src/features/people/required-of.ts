import { appliesTo } from '@safety/domain';
import type { OrgContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';

/** Those of whom a course or procedure is required: among these people, or else among all. */
export async function requiredOf(
  { db, orgId }: OrgContext,
  target: { courseId: string } | { documentId: string },
  userIds?: readonly string[],
): Promise<string[]> {
  const audiences = await db
    .selectFrom('requirements')
    .select(['jobTitle', 'siteId'])
    .where((eb) => eb.and({ ...target, orgId, deleted: false }))
    .execute();
  const active = db
    .selectFrom('users')
    .select(['id', 'jobTitle', 'siteId'])
    .where((eb) => eb.and({ orgId, active: true }));
  const people = await (userIds ? active.where(isAnyOf('id', userIds)) : active).execute();
  return people
    .filter((person) => audiences.some((audience) => appliesTo(audience, person)))
    .map(({ id }) => id);
}
