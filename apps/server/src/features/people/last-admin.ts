import { type User } from '@safety/contract';
import type { OrgContext } from '../../core/context';
import { Refusal } from '../../core/http/refusals';

const canAdminister = ({ role, active, email }: User): boolean =>
  role === 'admin' && active && email !== null;

/** Refuses a change that would leave nobody able to sign in and run the organization. */
export async function keepAnAdmin(
  { db, orgId }: OrgContext,
  before: User,
  after: User,
): Promise<void> {
  if (!canAdminister(before) || canAdminister(after)) return;
  const admins = await db
    .selectFrom('users')
    .leftJoin('credentials', (join) =>
      join.onRef('credentials.orgId', '=', 'users.orgId').onRef('userId', '=', 'users.id'),
    )
    .select((eb) => ['users.id', eb('userId', 'is not', null).as('joined')])
    .where((eb) => eb.and({ 'users.orgId': orgId, role: 'admin', active: true }))
    .where('email', 'is not', null)
    .execute();
  // An invitation may never arrive, so it cannot take the place of an admin who has a password.
  const joined = admins.filter((admin) => admin.joined);
  if ((joined.length > 0 ? joined : admins).some(({ id }) => id !== before.id)) return;
  throw new Refusal(
    409,
    'last_admin',
    admins.length > 1
      ? 'This is the last admin who can sign in. Wait until another has accepted their invitation.'
      : 'This is the last admin. Make someone else an admin first.',
  );
}
