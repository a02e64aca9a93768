import { sql, type Expression, type RawBuilder } from 'kysely';

/** The row of `users` named `u` is someone who can answer an alarm. */
export const isReachable = sql<boolean>`(u.active and u.email is not null and u.role <> 'worker')`;

type Id = Expression<unknown> | string;

/** An array of the ids of everyone reachable in this role but the subject, or null for nobody. */
export function everyoneInRole(
  role: 'admin' | 'supervisor',
  orgId: Id,
  subjectId: Id,
): RawBuilder<string[] | null> {
  return sql`(
    select array_agg(u.id) from users u
    where u.org_id = ${orgId} and u.role = ${sql.lit(role)} and u.id <> ${subjectId} and ${isReachable}
  )`;
}

/** Who answers for a person: the supervisors of their teams, else the admins, else any supervisor. */
export function respondersOf(orgId: Id, subjectId: Id): RawBuilder<string[] | null> {
  return sql`coalesce(
    (
      select array_agg(distinct u.id) from team_members m
      join teams t on (t.org_id, t.id) = (m.org_id, m.team_id)
      join users u on u.id = t.supervisor_id
      where m.org_id = ${orgId} and m.user_id = ${subjectId} and u.id <> m.user_id and ${isReachable}
    ),
    ${everyoneInRole('admin', orgId, subjectId)},
    ${everyoneInRole('supervisor', orgId, subjectId)}
  )`;
}
