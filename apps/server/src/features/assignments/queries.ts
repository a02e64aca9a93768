// In the SQL of this feature `a` is an assignment, `s` a stint and `c` a form's credit to a person.
import type { Assignment } from '@safety/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { todayOf, type Caller, type CallerContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { notFound } from '../../core/http/refusals';
import { isReadable } from '../people';

/** The forms that can count toward the assignment. One asked for once must come after the asking. */
export const creditsOfAssignment = sql`form_credits c
  where (c.org_id, c.template_id) = (a.org_id, a.template_id)
    and (a.repeat <> 'once' or c.submitted_at >= a.assigned_at)`;

export const creditsOfStint = sql`${creditsOfAssignment} and c.user_id = s.user_id`;

/** A stint stays with the team that it came through, so a move changes nobody's past figures. */
const isLookedAfter = (caller: Caller): RawBuilder<boolean> => sql`(
  s.team_id = any(array(
    select id from teams where org_id = ${caller.orgId} and supervisor_id = ${caller.id}
  ))
  or s.team_id is null and ${isReadable(caller, 's.userId')}
)`;

export function isStintVisible(caller: Caller): RawBuilder<boolean> {
  if (caller.role === 'admin') return sql`true`;
  return sql`(a.assigned_by = ${caller.id} or ${isLookedAfter(caller)})`;
}

const stints = sql`assignment_stints s where (s.org_id, s.assignment_id) = (a.org_id, a.id)`;

/** Something is due, or may yet be. A one-off is over when its date has passed and nobody owes it. */
export function isCurrent(context: CallerContext): RawBuilder<boolean> {
  return sql`(a.ended_on is null and not t.retired and (
    a.due_on is null or a.due_on >= ${todayOf(context)} or exists (
      select from ${stints} and s.ended_on is null and not exists (select from ${creditsOfStint})
    )
  ))`;
}

type Tables = DB & { a: DB['assignments']; t: DB['templates'] };

export function visibleAssignments({
  db,
  orgId,
  caller,
}: CallerContext): SelectQueryBuilder<Tables, 'a' | 't', Assignment> {
  const teamNames = sql<string[]>`array(
    select (select name from teams where (org_id, id) = (a.org_id, team_id))
    from (select distinct unnest(a.team_ids) as team_id) chosen order by 1
  )`;
  const all = db
    .selectFrom('assignments as a')
    .innerJoin('templates as t', (join) =>
      join.onRef('t.orgId', '=', 'a.orgId').onRef('t.id', '=', 'a.templateId'),
    )
    .select(['a.id', 'a.templateId', 't.title', 't.retired', 'a.teamIds', 'a.userIds'])
    .select(['a.repeat', 'a.weekdays', 'a.startsOn', 'a.dueOn', teamNames.as('teamNames')])
    .select(['a.assignedBy', 'a.assignedAt', 'a.endedOn'])
    .where('a.orgId', '=', orgId);
  if (caller.role === 'admin') return all;
  return all.where(sql<boolean>`(
    a.assigned_by = ${caller.id} or a.id in (
      select s.assignment_id from assignment_stints s
      where s.org_id = ${orgId} and ${isLookedAfter(caller)}
    )
  )`);
}

export function readAssignment(context: CallerContext, id: string): Promise<Assignment> {
  return visibleAssignments(context).where('a.id', '=', id).executeTakeFirstOrThrow(notFound);
}
