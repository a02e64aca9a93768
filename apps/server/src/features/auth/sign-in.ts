import { MFA_STEP_ENDED, type MfaStep, type SignedIn } from '@safety/contract';
import { HOUR, later } from '@safety/domain';
import type { Sentence } from '@safety/language';
import { inTransaction } from '../../core/context';
import { conflict, Refusal } from '../../core/http/refusals';
import type { PublicContext } from '../../core/http/route';
import { followLanguage } from '../people';
import { findAccount, holdAccount, type Account } from './accounts';
import {
  closeChallenge,
  findChallenge,
  judgeCode,
  mailCode,
  openChallenge,
  type Challenge,
} from './challenges';
import { recordEvent } from './events';
import { settleAttempt, signInLock } from './lock';
import { allowMail, mailThrottle } from './mail';
import { passwordMatches } from './passwords';
import { spendRecoveryCode } from './recovery-codes';
import { startSession } from './sessions';
import { forget, sweepThrottles } from './throttles';

const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', 'Wrong e-mail or password.');

/** Only a whole sign-in clears the count. A right password alone must not buy more guesses at the code. */
async function admit(tx: PublicContext, account: Account, device?: string): Promise<SignedIn> {
  await forget(tx, signInLock(account.email));
  await followLanguage({ db: tx.db, orgId: account.orgId }, account.id, tx.t.language);
  return startSession(tx, account, device);
}

async function sendCode(
  services: PublicContext,
  account: Account,
  challengeId: string,
): Promise<void> {
  await allowMail(services, mailThrottle('code', account.email));
  await mailCode(services, account, challengeId);
}

export async function signIn(
  services: PublicContext,
  { email, password, device }: { email: string; password: string; device?: string },
): Promise<SignedIn | MfaStep> {
  await sweepThrottles(services);
  const account = await findAccount(services, 'email', email);
  const right = await passwordMatches(account?.passwordHash, password);
  await settleAttempt(services, signInLock(email), right);
  if (!right || !account) throw wrongCredentials();

  const opened = await inTransaction(services, async (tx) => {
    const held = await holdAccount(tx, account.id);
    if (held?.email !== email || held.passwordHash !== account.passwordHash)
      throw wrongCredentials();
    const method = held.mfaMethod;
    if (!method) return admit(tx, held, device);
    return { method, id: await openChallenge(tx, held, { method }) };
  });
  if ('token' in opened) return opened;

  // The challenge runs out sooner. The token only bounds how long new codes can keep it open.
  const expiresAt = later(services.clock(), HOUR);
  const mfaToken = services.tokens.sign('mfa', { sub: account.id, cid: opened.id }, expiresAt);
  if (opened.method !== 'mail') return { mfaToken };
  // A recovery code must work while no mail can be sent.
  const [mail] = await Promise.allSettled([sendCode(services, account, opened.id)]);
  return { mfaToken, codeMailed: mail.status === 'fulfilled' };
}

async function holdStep(tx: PublicContext, mfaToken: string): Promise<[Account, Challenge]> {
  const { sub, cid } = tx.tokens.verify('mfa', mfaToken) ?? {};
  const account = sub && (await holdAccount(tx, sub));
  const challenge = cid && (await findChallenge(tx, 'id', cid));
  if (account && challenge) return [account, challenge];
  throw new Refusal(401, MFA_STEP_ENDED, 'This sign-in has expired. Enter your password again.');
}

/** Uses the code up, or answers what is wrong with it. */
async function spendCode(
  tx: PublicContext,
  account: Account,
  challenge: Challenge,
  code: string,
): Promise<Sentence | undefined> {
  if (await spendRecoveryCode(tx, account, code)) {
    await recordEvent(tx, account, 'recovery code used');
    return undefined;
  }
  if (/[a-z]/i.test(code)) return 'This recovery code is wrong or has been used.';

  const owner = { orgId: account.orgId, userId: account.id };
  const factor = await tx.db
    .selectFrom('mfaFactors')
    .select(['secret', 'lastStep'])
    .where((eb) => eb.and(owner))
    .executeTakeFirstOrThrow();
  const verdict = judgeCode(tx, account, { ...challenge, ...factor }, code);
  if (verdict.problem !== undefined) return verdict.problem;
  await tx.db
    .updateTable('mfaFactors')
    .set({ lastStep: verdict.step })
    .where((eb) => eb.and(owner))
    .execute();
  return undefined;
}

export async function finishSignIn(
  services: PublicContext,
  { mfaToken, code, device }: { mfaToken: string; code: string; device?: string },
): Promise<SignedIn> {
  // A wrong code is returned, not thrown, so that its count commits. The lock throws, which unspends a right one.
  const outcome = await inTransaction(services, async (tx) => {
    const [account, challenge] = await holdStep(tx, mfaToken);
    const problem = await spendCode(tx, account, challenge, code);
    await settleAttempt(tx, signInLock(account.email), !problem);
    if (problem) return problem;
    await closeChallenge(tx, account, challenge.id);
    return admit(tx, account, device);
  });
  if (typeof outcome === 'string') throw new Refusal(401, 'wrong_code', outcome, { code: outcome });
  return outcome;
}

export async function resendCode(services: PublicContext, mfaToken: string): Promise<void> {
  const [account, challenge] = await inTransaction(services, (tx) => holdStep(tx, mfaToken));
  if (challenge.method !== 'mail') {
    throw conflict('Your codes come from your authenticator app.');
  }
  await sendCode(services, account, challenge.id);
}
