import type { Requirement } from '@safety/contract';
import { appliesTo } from '@safety/domain';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import type { PersonChange } from '../../core/feature';
import { askToSign } from '../documents';
import { lockPeople } from '../people';
import { enroll } from '../training';
import { selectRequirements } from './requirements';

/** Without `userIds`, to everyone whom they are for. Whoever has one already is left as they are. */
async function assign(
  context: OrgContext,
  requirements: readonly Requirement[],
  userIds?: readonly string[],
): Promise<void> {
  const { db, orgId } = context;
  const assignable = requirements.filter(({ kind, retired }) => kind !== 'certificate' && !retired);
  if (assignable.length === 0) return;
  const active = db
    .selectFrom('users')
    .select(['jobTitle', 'siteId', sql<string[]>`json_agg(id)`.as('ids')])
    .where((eb) => eb.and({ orgId, active: true }))
    .groupBy(['jobTitle', 'siteId']);
  const postings = await (userIds ? active.where(isAnyOf('id', userIds)) : active).execute();
  for (const requirement of assignable) {
    const ids = postings.flatMap((posting) => (appliesTo(requirement, posting) ? posting.ids : []));
    if (ids.length === 0) continue;
    if (requirement.kind === 'course') await enroll(context, requirement.targetId, ids, null);
    else await askToSign(context, requirement.targetId, ids);
  }
}

/** Gives courses or procedures to everyone of whom they are required, in the caller's transaction. */
export async function assignTargets(context: OrgContext, ids: readonly string[]): Promise<void> {
  await assign(
    context,
    await selectRequirements(context).where(isAnyOf('targetId', ids)).execute(),
  );
}

/**
 * Gives these people the courses and procedures that are required of them, in the caller's
 * transaction and with one statement for each requirement. It is safe to repeat.
 */
export async function assignRequired(
  context: OrgContext,
  userIds: readonly string[],
): Promise<void> {
  // A person and a requirement that are added at the same moment would otherwise miss each other.
  await lockPeople(context);
  await assign(context, await selectRequirements(context).execute(), userIds);
}

export async function assignOnChange(
  context: OrgContext,
  { before, after }: PersonChange,
): Promise<void> {
  const asBefore =
    before?.active && before.jobTitle === after.jobTitle && before.siteId === after.siteId;
  if (after.active && !asBefore) await assignRequired(context, [after.id]);
}
