// A person who is given an action stays locked until that commits. So a deactivation either comes
// first and is seen here, or comes after and finds the action to hand on.
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { invalid } from '../../core/http/refusals';
import { isReachable } from '../alerts';

/**
 * `preferredId` if they can still supervise, else a supervisor of the person's teams, else an admin.
 * There is always an admin, though it may be the person themselves.
 */
export async function supervisorFor(
  { db, orgId }: OrgContext,
  userId: string,
  preferredId: string | null = null,
): Promise<string> {
  const isPreferred = sql<boolean>`u.id is not distinct from ${preferredId}`;
  const leadsThem = sql<boolean>`u.id = any(array(
    select t.supervisor_id from team_members m
    join teams t on (t.org_id, t.id) = (m.org_id, m.team_id)
    where m.org_id = ${orgId} and m.user_id = ${userId} and t.supervisor_id is not null
  ))`;
  const { id } = await db
    .selectFrom('users as u')
    .select('id')
    .where('orgId', '=', orgId)
    .where(isReachable)
    .where((eb) => eb.or([isPreferred, leadsThem, eb('role', '=', 'admin')]))
    .orderBy(isPreferred, 'desc')
    .orderBy(leadsThem, 'desc')
    .orderBy(sql`u.id = ${userId}`)
    .orderBy('name')
    .orderBy('id')
    .limit(1)
    .forShare()
    .executeTakeFirstOrThrow();
  return id;
}

export async function checkOwner({ db, orgId }: OrgContext, id: string): Promise<void> {
  const person = await db
    .selectFrom('users')
    .select('email')
    .where((eb) => eb.and({ orgId, id, active: true }))
    .forShare()
    .executeTakeFirst();
  if (!person) throw invalid({ ownerId: 'Choose an active person of this organization.' });
  if (!person.email) {
    throw invalid({ ownerId: 'This person has no e-mail address, so they would never see it.' });
  }
}
