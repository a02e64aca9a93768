import type { CallerContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import { invalid } from '../../core/http/refusals';
import { isReadable } from './scope';

/** The active people who are named or on the teams. Refuses any that the caller does not look after. */
export async function resolvePeople(
  { db, orgId, caller }: CallerContext,
  { userIds, teamIds }: { userIds: readonly string[]; teamIds: readonly string[] },
): Promise<string[]> {
  const teams = await db
    .selectFrom('teams')
    .select('id')
    .where((eb) => eb.and({ orgId, deleted: false }))
    .where(isAnyOf('id', teamIds))
    .$if(caller.role !== 'admin', (all) => all.where('supervisorId', '=', caller.id))
    .execute();
  if (teams.length < new Set(teamIds).size)
    throw invalid({ teamIds: 'Choose teams that you look after.' });
  const members = db
    .selectFrom('teamMembers')
    .select('userId')
    .where('orgId', '=', orgId)
    .where(isAnyOf('teamId', teamIds));
  const people = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ orgId, active: true }))
    .where(isReadable(caller, 'id'))
    .where((eb) => eb.or([isAnyOf('id', userIds), eb('id', 'in', members)]))
    .execute();
  const found = new Set(people.map(({ id }) => id));
  if (!userIds.every((id) => found.has(id)))
    throw invalid({ userIds: 'Choose active people whom you look after.' });
  return [...found];
}
