import { MFA_STEP_ENDED, type Answer, type getMfa } from '@safety/contract';
import { inTransaction, type CallerContext } from '../../core/context';
import { conflict, Refusal } from '../../core/http/refusals';
import { findAccount, holdAccount, removeRows } from './accounts';
import { newAuthenticator, sealSecret } from './authenticator';
import { closeChallenge, findChallenge, judgeCode, mailCode, openChallenge } from './challenges';
import { withPassword } from './credentials';
import { recordEvent } from './events';
import { deviceLock, settleAttempt } from './lock';
import { allowMail, mailThrottle } from './mail';
import { isMfaRequired } from './mfa-policy';
import { replaceRecoveryCodes } from './recovery-codes';

export async function readMfa(context: CallerContext): Promise<Answer<typeof getMfa>> {
  const { db, orgId, caller } = context;
  const account = await findAccount(context, 'id', caller.id);
  const codes = await db
    .selectFrom('recoveryCodes')
    .select((eb) => eb.fn.countAll<number>().as('recoveryCodesLeft'))
    .where('orgId', '=', orgId)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow();
  return { ...codes, method: account?.mfaMethod ?? null, required: await isMfaRequired(context) };
}

export function beginAuthenticator(
  context: CallerContext,
  password: string,
): Promise<{ secret: string; uri: string }> {
  return withPassword(context, password, async (tx, account) => {
    const authenticator = newAuthenticator(account);
    await openChallenge(tx, account, {
      method: 'authenticator',
      sessionId: tx.caller.sessionId,
      secret: sealSecret(tx, account, authenticator.secret),
    });
    return authenticator;
  });
}

export async function beginMailCodes(context: CallerContext, password: string): Promise<void> {
  const { sessionId } = context.caller;
  const { account, id } = await withPassword(context, password, async (tx, account) => {
    await allowMail(tx, mailThrottle('code', account.email));
    return { account, id: await openChallenge(tx, account, { method: 'mail', sessionId }) };
  });
  await mailCode(context, account, id);
}

/** Any factor that the person had stays in force up to this point. */
export async function confirmSetup(
  context: CallerContext,
  code: string,
): Promise<{ recoveryCodes: string[] }> {
  const { caller, orgId } = context;
  const outcome = await inTransaction(context, async (tx) => {
    const account = await holdAccount(tx, caller.id);
    const challenge = await findChallenge(tx, 'sessionId', caller.sessionId);
    if (!account || !challenge) {
      throw new Refusal(409, MFA_STEP_ENDED, 'This setup has expired. Start again.');
    }
    const verdict = judgeCode(tx, account, challenge, code);
    await settleAttempt(tx, deviceLock(caller), !verdict.problem);
    if (verdict.problem !== undefined) return verdict.problem;

    const { id, method, secret } = challenge;
    await closeChallenge(tx, account, id);
    await removeRows(tx, account, 'mfaFactors', 'mfaChallenges');
    await tx.db
      .insertInto('mfaFactors')
      .values({ orgId, userId: caller.id, method, secret, lastStep: verdict.step })
      .execute();
    await recordEvent(tx, account, 'mfa enabled');
    return replaceRecoveryCodes(tx, account);
  });
  if (typeof outcome === 'string') throw new Refusal(422, 'wrong_code', outcome, { code: outcome });
  return outcome;
}

export function renewCodes(
  context: CallerContext,
  password: string,
): Promise<{ recoveryCodes: string[] }> {
  return withPassword(context, password, async (tx, account) => {
    if (!account.mfaMethod) throw conflict('Set up multi-factor sign-in first.');
    await recordEvent(tx, account, 'recovery codes renewed');
    return replaceRecoveryCodes(tx, account);
  });
}

export function turnOff(context: CallerContext, password: string): Promise<void> {
  return withPassword(context, password, async (tx, account) => {
    if (!account.mfaMethod) return;
    if (await isMfaRequired(tx)) throw conflict('Your organization requires multi-factor sign-in.');
    await removeRows(tx, account, 'mfaFactors', 'mfaChallenges');
    await recordEvent(tx, account, 'mfa disabled');
  });
}
