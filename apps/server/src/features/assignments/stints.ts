import { dateIn, type CalendarDate } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { OrgContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import type { PersonChange } from '../../core/feature';
import { recordHistory } from '../../core/history';
import { timeZoneOf } from '../organization';
import { lockPeople } from '../people';

const todayIn = async (context: OrgContext): Promise<CalendarDate> =>
  dateIn(await timeZoneOf(context), context.now);

/**
 * Starts and ends stints so that the open ones say whom the chosen assignments (`a`) apply to now.
 * An overdue one-off goes only to those who had it before. It has no history of its own: each
 * follows from a change that has.
 */
export async function redrawStints(
  context: OrgContext,
  chosen: RawBuilder<boolean>,
  onlyUserIds?: readonly string[],
): Promise<void> {
  const { db, orgId } = context;
  const concerned = onlyUserIds ? isAnyOf('userId', onlyUserIds) : sql`true`;
  // Changes to people and teams take the same turn, so neither misses the other.
  await lockPeople(context);
  await sql`
    with chosen as (
      select a.*, t.retired, ${await todayIn(context)}::date as today
      from assignments a
      join templates t on (t.org_id, t.id) = (a.org_id, a.template_id)
      where a.org_id = ${orgId} and ${chosen}
    ), wanted as (
      select a.id as assignment_id, user_id, team_id
      from chosen a
      cross join lateral (
        select unnest(a.user_ids) as user_id, null::uuid as team_id
        union all
        select user_id, team_id from team_members
        where org_id = a.org_id and team_id = any(a.team_ids)
      ) named
      join users u on u.id = user_id
      where u.active and a.ended_on is null and not a.retired and ${concerned}
    ), held as (
      select assignment_id, user_id, team_id from assignment_stints
      where org_id = ${orgId} and assignment_id in (select id from chosen)
        and ended_on is null and ${concerned}
    ), ended as (
      update assignment_stints s set ended_on = a.today
      from (table held except table wanted) gone join chosen a on a.id = gone.assignment_id
      where (s.org_id, s.assignment_id, s.user_id) = (a.org_id, a.id, gone.user_id)
        and s.team_id is not distinct from gone.team_id and s.ended_on is null
    )
    insert into assignment_stints (org_id, assignment_id, user_id, team_id, started_on)
    select a.org_id, a.id, user_id, team_id, least(a.today, a.due_on)
    from (table wanted except table held) added join chosen a on a.id = added.assignment_id
    where a.due_on is null or a.due_on >= a.today or user_id in (
      select s.user_id from assignment_stints s where (s.org_id, s.assignment_id) = (a.org_id, a.id)
    )`.execute(db);
}

export async function followPerson(
  context: OrgContext,
  { before, after }: PersonChange,
): Promise<void> {
  if (before && before.active !== after.active) {
    await redrawStints(context, sql`a.ended_on is null`, [after.id]);
  }
}

/** An assignment ends with the last of its teams, unless it also names people. */
export async function followTeam(
  context: OrgContext,
  teamId: string,
  userIds: string[],
): Promise<void> {
  const ofTeam = sql<boolean>`a.ended_on is null and ${teamId} = any(a.team_ids)`;
  await redrawStints(context, ofTeam, userIds);
  const data = { endedOn: await todayIn(context) };
  const { rows } = await sql<{ id: string }>`
    update assignments a set ended_on = ${data.endedOn}
    where a.org_id = ${context.orgId} and ${ofTeam} and a.user_ids = '{}' and not exists (
      select from teams where org_id = a.org_id and id = any(a.team_ids) and not deleted
    )
    returning a.id`.execute(context.db);
  for (const { id } of rows)
    await recordHistory(context, { kind: 'assignment', recordId: id, action: 'ended', data });
}

export function followRetirement(context: OrgContext, templateId: string): Promise<void> {
  return redrawStints(context, sql`a.ended_on is null and a.template_id = ${templateId}`);
}
