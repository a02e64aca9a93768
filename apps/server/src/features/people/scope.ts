import type { Instant } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Caller, CallerContext, OrgContext } from '../../core/context';
import { isAnyOf, jsonb } from '../../core/database/sql';
import { notFound } from '../../core/http/refusals';

/** `column` names a person whose records the caller's devices hold: the caller, or one of their teams. */
export function inWorkingSet(caller: Caller, column: string): RawBuilder<boolean> {
  if (caller.role === 'worker') return sql`${sql.ref(column)} = ${caller.id}`;
  // As an array, these few people lead the query. As a join, a sorted page may scan everyone's rows.
  return sql`${sql.ref(column)} = any(array(
    select ${caller.id}::uuid
    union all
    select m.user_id from teams t join team_members m on (m.org_id, m.team_id) = (t.org_id, t.id)
    where t.org_id = ${caller.orgId} and t.supervisor_id = ${caller.id}
  ))`;
}

/** `column` names a person whose records the caller may read. The query must also filter by organization. */
export function isReadable(caller: Caller, column: string): RawBuilder<boolean> {
  return caller.role === 'admin' ? sql`true` : inWorkingSet(caller, column);
}

/** Answers 404 unless the caller may read this person's records. */
export async function checkReadable(
  { db, orgId, caller }: CallerContext,
  id: string,
): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ orgId, id }))
    .where(isReadable(caller, 'id'))
    .executeTakeFirstOrThrow(notFound);
}

/** At some time after `since`, the person was on a team that the caller then supervised. */
export function wasOnTheirTeams(
  caller: Caller,
  userId: string,
  since: Instant,
): RawBuilder<boolean> {
  return sql`exists (
    select from teams t cross join lateral (
      select h.data, lead(h.at) over (order by h.id) as until from history h
      where (h.org_id, h.record_id, h.kind) = (t.org_id, t.id, 'team')
    ) roster
    where t.org_id = ${caller.orgId} and coalesce(roster.until, 'infinity') > ${since}
      and roster.data @> ${jsonb({ supervisorId: caller.id, memberIds: [userId] })}
  )`;
}

/** Makes these people's devices pull afresh, because what they should hold has changed. */
export async function redrawWorkingSets(
  { db, orgId }: OrgContext,
  userIds: readonly string[],
): Promise<void> {
  await db
    .updateTable('users')
    .set((eb) => ({ syncEpoch: eb('syncEpoch', '+', 1) }))
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', userIds))
    .execute();
}
