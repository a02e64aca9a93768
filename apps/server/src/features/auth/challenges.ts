import { createHmac, randomInt, randomUUID } from 'node:crypto';
import type { MfaMethod } from '@safety/contract';
import { later, MINUTE } from '@safety/domain';
import type { Sentence } from '@safety/language';
import type { Services } from '../../core/context';
import { letterTo } from '../../core/letters';
import { deriveKey } from '../../core/tokens';
import type { Account } from './accounts';
import { openSecret, stepOf } from './authenticator';
import { mailThrottle, reportUnsent } from './mail';
import { plainCode } from './recovery-codes';
import { forget } from './throttles';

const CODE_MINUTES = 10;
/** Long enough to install an authenticator app first. */
const SETUP_MINUTES = 30;

/** A code that is awaited after a right password: to finish a sign-in, or to confirm a setup. */
export interface Challenge {
  id: string;
  method: MfaMethod;
  secret: string | null;
  codeHash: string | null;
}

/** Answers its id. A device that begins a setup again gives up the one that it had begun. */
export async function openChallenge(
  { db, clock }: Services,
  { id: userId, orgId }: Account,
  details: { method: MfaMethod; sessionId?: string; secret?: string },
): Promise<string> {
  const id = randomUUID();
  const { sessionId = null, secret } = details;
  await db
    .deleteFrom('mfaChallenges')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where((eb) => eb('expiresAt', '<=', clock()).or('sessionId', '=', sessionId))
    .execute();
  const expiresAt = later(clock(), (secret ? SETUP_MINUTES : CODE_MINUTES) * MINUTE);
  await db
    .insertInto('mfaChallenges')
    .values({ ...details, id, orgId, userId, expiresAt })
    .execute();
  return id;
}

export function findChallenge(
  { db, clock }: Services,
  by: 'id' | 'sessionId',
  value: string,
): Promise<Challenge | undefined> {
  return db
    .selectFrom('mfaChallenges')
    .select(['id', 'method', 'secret', 'codeHash'])
    .where(by, '=', value)
    .where('expiresAt', '>', clock())
    .executeTakeFirst();
}

/** For a challenge that has been met. Mails that led to that were wanted, so they no longer count. */
export async function closeChallenge(tx: Services, account: Account, id: string): Promise<void> {
  await tx.db.deleteFrom('mfaChallenges').where('id', '=', id).execute();
  await forget(tx, mailThrottle('code', account.email));
}

// Keyed, since a plain hash of six digits is undone in a moment.
function hashOf({ settings }: Services, challengeId: string, code: string): string {
  const key = deriveKey(settings.SECRET_KEY, 'mailed-code');
  return createHmac('sha256', key).update(`${challengeId} ${code}`).digest('hex');
}

/** Mails a new code for the challenge, in place of any earlier one. */
export async function mailCode(services: Services, account: Account, id: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = later(services.clock(), CODE_MINUTES * MINUTE);
  await services.db
    .updateTable('mfaChallenges')
    .set({ codeHash: hashOf(services, id, code), expiresAt })
    .where('id', '=', id)
    .execute();
  const letter = letterTo(account, (t) => ({
    subject: t('Your sign-in code'),
    paragraphs: [
      t('Enter this code in Training Safety Compliance:'),
      code,
      t(
        'It works once, for {{minutes}} minutes. If you did not ask for it, someone knows your password: change it now.',
        { minutes: CODE_MINUTES },
      ),
    ],
  }));
  await services.mailer.send(letter).catch(reportUnsent(services));
}

/** The time step to count as spent, or what to tell the person. */
export type Verdict = { step: number; problem?: undefined } | { problem: Sentence };

/** Judges a code against the authenticator's `secret`, or without one against the code last mailed. */
export function judgeCode(
  services: Services,
  account: Account,
  { id, secret, codeHash, lastStep = 0 }: Challenge & { lastStep?: number },
  typed: string,
): Verdict {
  const code = plainCode(typed);
  if (!secret) {
    if (hashOf(services, id, code) === codeHash) return { step: lastStep };
    return { problem: 'Wrong code. Use the one in the latest mail.' };
  }
  const opened = openSecret(services, account, secret);
  if (!opened) {
    return { problem: 'Your authenticator can no longer be checked. Use a recovery code.' };
  }
  const step = stepOf(opened, code, services.clock());
  // Every wrong code gets the hint. Giving it only for a near miss would help someone who is guessing.
  if (step === null) {
    return { problem: 'Wrong code. If you typed it right, check the clock on your phone.' };
  }
  return step > lastStep ? { step } : { problem: 'This code is used up: wait for the next one.' };
}
