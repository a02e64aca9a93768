import { ApiError, type SignedIn } from '@safety/contract';
import type { PublicContext } from '../../core/http/route';
import { countAttempt, forgetAttempts } from './lock';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';

export async function signIn(
  context: PublicContext,
  email: string,
  password: string,
): Promise<SignedIn> {
  await countAttempt(context, email);
  const account = await context.db
    .selectFrom('users')
    .innerJoin('credentials', (join) =>
      join.onRef('credentials.orgId', '=', 'users.orgId').onRef('userId', '=', 'id'),
    )
    .select(['id', 'users.orgId', 'passwordHash'])
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!(await passwordMatches(account?.passwordHash, password)) || !account) {
    throw new ApiError(401, 'wrong_credentials', 'Wrong e-mail or password.');
  }
  await forgetAttempts(context, email);
  return startSession(context, account);
}
