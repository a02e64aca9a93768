import type { Team } from '@safety/contract';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { isAnyOf, takeTurn } from '../../core/database/sql';
import { recordHistory } from '../../core/history';
import { invalid } from '../../core/http/refusals';
import { redrawWorkingSets } from './scope';

function findTeam({ db, orgId }: OrgContext, id: string): Promise<Team | undefined> {
  const memberIds = sql<string[]>`array(
    select user_id from team_members where (org_id, team_id) = (teams.org_id, teams.id)
  )`;
  return db
    .selectFrom('teams')
    .selectAll()
    .select(memberIds.as('memberIds'))
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
}

async function checkPeople({ db, orgId }: OrgContext, team: Team): Promise<void> {
  const people = await db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', [team.supervisorId, ...team.memberIds]))
    .execute();
  const roles = new Map(people.map(({ id, role }) => [id, role]));
  if ((roles.get(team.supervisorId) ?? 'worker') === 'worker') {
    throw invalid({ supervisorId: 'Choose a supervisor or an admin of this organization.' });
  }
  if (!team.memberIds.every((id) => roles.has(id))) {
    throw invalid({ memberIds: 'Choose people of this organization.' });
  }
}

/** Those who joined or left, and the supervisors who gained or lost someone. */
function affectedPeople(before: Team | undefined, after: Team): string[] {
  const [was, is] = [new Set(before?.memberIds), new Set(after.memberIds)];
  const moved = [...was, ...is].filter((id) => was.has(id) !== is.has(id));
  if (moved.length === 0 && before?.supervisorId === after.supervisorId) return [];
  return [...moved, after.supervisorId, (before ?? after).supervisorId];
}

export async function saveTeam(context: OrgContext, given: Team): Promise<Team> {
  const { db, orgId } = context;
  const team = { ...given, memberIds: [...new Set(given.memberIds)] };
  const { memberIds, ...row } = team;
  await takeTurn(context, 'people');
  await checkPeople(context, team);
  const before = await findTeam(context, team.id);

  await db
    .insertInto('teams')
    .values(row)
    .onConflict((existing) => existing.columns(['orgId', 'id']).doUpdateSet(row))
    .execute();
  await db
    .deleteFrom('teamMembers')
    .where((eb) => eb.and({ orgId, teamId: team.id }))
    .execute();
  if (memberIds.length > 0) {
    await db
      .insertInto('teamMembers')
      .values(memberIds.map((userId) => ({ orgId, teamId: team.id, userId })))
      .execute();
  }
  await redrawWorkingSets(context, affectedPeople(before, team));
  await recordHistory(context, {
    kind: 'team',
    recordId: team.id,
    action: before ? 'changed' : 'created',
    data: team,
  });
  return team;
}
