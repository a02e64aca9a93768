import { inTransaction, type CallerContext, type Services } from '../../core/context';
import { invalid, Refusal } from '../../core/http/refusals';
import { findAccount, holdAccount, removeRows, type Account } from './accounts';
import { recordEvent } from './events';
import { deviceLock, settleAttempt } from './lock';
import { hashNewPassword, passwordMatches } from './passwords';
import { holdSession } from './sessions';

/** Sets a held account's password, and ends all that the old one or a link had opened. */
export async function storePassword(
  tx: Services,
  account: Account,
  passwordHash: string,
  keptSessionId: string | null = null,
): Promise<void> {
  const { id: userId, orgId } = account;
  await removeRows(tx, account, 'credentials', 'passwordLinks');
  await tx.db.insertInto('credentials').values({ orgId, userId, passwordHash }).execute();
  if (!account.passwordHash) return;
  await tx.db
    .deleteFrom('sessions')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
  await removeRows(tx, account, 'mfaChallenges');
}

// Not a 401, which would sign the app out.
const wrongPassword = (): Refusal => invalid({ password: 'Wrong password.' });

/** Runs `work` on the caller's held account, if they have given its password. */
export async function withPassword<T>(
  context: CallerContext,
  password: string,
  work: (tx: CallerContext, account: Account) => Promise<T>,
): Promise<T> {
  const { caller } = context;
  const { passwordHash } = (await findAccount(context, 'id', caller.id)) ?? {};
  const right = await passwordMatches(passwordHash, password);
  await settleAttempt(context, deviceLock(caller), right);
  if (!right) throw wrongPassword();
  return inTransaction(context, async (tx) => {
    const account = await holdAccount(tx, caller.id);
    await holdSession(tx);
    if (!account || account.passwordHash !== passwordHash) throw wrongPassword();
    return work(tx, account);
  });
}

export async function replacePassword(
  context: CallerContext,
  { password, newPassword }: { password: string; newPassword: string },
): Promise<void> {
  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  await withPassword(context, password, async (tx, account) => {
    await storePassword(tx, account, passwordHash, tx.caller.sessionId);
    await recordEvent(tx, account, 'password changed');
  });
}
