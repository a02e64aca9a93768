import type { Team } from '@safety/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { OrgContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import type { PersonChange } from '../../core/feature';
import { recordHistory } from '../../core/history';
import { invalid } from '../../core/http/refusals';
import { redrawWorkingSets } from './scope';
import { lockPeople, selectDirectory, selectSupervisors } from './users';

export function selectTeams({ db, orgId }: OrgContext): SelectQueryBuilder<DB, 'teams', Team> {
  const memberIds = sql<string[]>`array(
    select user_id from team_members where (org_id, team_id) = (teams.org_id, teams.id)
  )`;
  return db
    .selectFrom('teams')
    .select(['id', 'orgId', 'name', 'supervisorId', memberIds.as('memberIds')])
    .where('orgId', '=', orgId);
}

export function teamIdsOf(
  { db, orgId }: OrgContext,
  userId: string,
): SelectQueryBuilder<DB, 'teamMembers', { teamId: string }> {
  return db
    .selectFrom('teamMembers')
    .select('teamId')
    .where((eb) => eb.and({ orgId, userId }));
}

function findTeam(context: OrgContext, id: string): Promise<Team | undefined> {
  return selectTeams(context)
    .where((eb) => eb.and({ id, deleted: false }))
    .executeTakeFirst();
}

async function checkPeople(context: OrgContext, { supervisorId, memberIds }: Team): Promise<void> {
  if (!(await selectSupervisors(context).where('id', '=', supervisorId).executeTakeFirst())) {
    throw invalid({ supervisorId: 'Choose a supervisor or admin who has an e-mail address.' });
  }
  const members = await selectDirectory(context)
    .where(isAnyOf('id', memberIds))
    .where('anonymous', '=', false)
    .execute();
  if (members.length < memberIds.length) {
    throw invalid({ memberIds: 'Choose people of this organization.' });
  }
}

/** Those who joined or left, and the supervisors who gained or lost someone. */
function affectedPeople(before: Team | undefined, after: Team): string[] {
  const [was, is] = [new Set(before?.memberIds), new Set(after.memberIds)];
  const moved = [...was, ...is].filter((id) => was.has(id) !== is.has(id));
  if (moved.length === 0 && before?.supervisorId === after.supervisorId) return [];
  return [...moved, after.supervisorId, (before ?? after).supervisorId].filter((id) => id !== null);
}

/** The caller has taken its turn on `people`, and has checked the team's people. */
export async function writeTeam(
  context: OrgContext,
  before: Team | undefined,
  team: Team,
  deleted = false,
): Promise<void> {
  const { db, orgId } = context;
  const { memberIds, ...row } = { ...team, deleted };
  await db
    .insertInto('teams')
    .values(row)
    .onConflict((existing) => existing.columns(['orgId', 'id']).doUpdateSet(row))
    .execute();
  await db
    .deleteFrom('teamMembers')
    .where((eb) => eb.and({ orgId, teamId: team.id }))
    .execute();
  await sql`
    insert into team_members (org_id, team_id, user_id)
    select ${orgId}, ${team.id}, unnest(${memberIds}::uuid[])`.execute(db);
  const affected = affectedPeople(before, team);
  await redrawWorkingSets(context, affected);
  const action = deleted ? 'deleted' : before ? 'changed' : 'created';
  await recordHistory(context, { kind: 'team', recordId: team.id, action, data: team });
  for (const { onTeamChanged } of context.features)
    await onTeamChanged?.(context, team.id, affected);
}

export async function saveTeam(context: OrgContext, given: Team): Promise<Team> {
  const team = { ...given, memberIds: [...new Set(given.memberIds)] };
  await lockPeople(context);
  await checkPeople(context, team);
  await writeTeam(context, await findTeam(context, team.id), team);
  return team;
}

export async function removeTeam(context: OrgContext, id: string): Promise<void> {
  await lockPeople(context);
  const team = await findTeam(context, id);
  if (team) await writeTeam(context, team, { ...team, supervisorId: null, memberIds: [] }, true);
}

/**
 * Takes their teams from someone who can no longer supervise. Shutting a person out must not wait
 * for a successor, and no team may seem to be looked after when it is not.
 */
export async function vacateTeams(
  context: OrgContext,
  { before, after }: PersonChange,
): Promise<void> {
  if (!before || (after.active && after.email && after.role !== 'worker')) return;
  for (const team of await selectTeams(context).where('supervisorId', '=', after.id).execute()) {
    await writeTeam(context, team, { ...team, supervisorId: null });
  }
}

/** Puts a person on these teams and no others. The caller has taken its turn on `people`. */
export async function setTeamsOf(
  context: OrgContext,
  userId: string,
  teamIds: readonly string[],
): Promise<void> {
  const teams = await selectTeams(context)
    .where('deleted', '=', false)
    .where((eb) => eb.or([isAnyOf('id', teamIds), eb('id', 'in', teamIdsOf(context, userId))]))
    .execute();
  if (teamIds.some((id) => !teams.some((team) => team.id === id))) {
    throw invalid({ teamIds: 'Choose teams that you look after.' });
  }
  for (const team of teams) {
    const others = team.memberIds.filter((id) => id !== userId);
    const memberIds = teamIds.includes(team.id) ? [...others, userId] : others;
    if (memberIds.length !== team.memberIds.length) {
      await writeTeam(context, team, { ...team, memberIds });
    }
  }
}
