import { randomBytes } from 'node:crypto';
import { id } from '@safety/contract';
import { DAY, HOUR, later } from '@safety/domain';
import { z } from 'zod';
import { inTransaction, type Services } from '../../core/context';
import { Refusal } from '../../core/http/refusals';
import { job } from '../../core/jobs';
import { letterTo } from '../../core/letters';
import { sha256 } from '../../core/tokens';
import { findAccount, holdAccount } from './accounts';
import { storePassword } from './credentials';
import { recordEvent } from './events';
import { signInLock } from './lock';
import { mailThrottle } from './mail';
import { hashNewPassword } from './passwords';
import { forget, sweepThrottles, countAttempt } from './throttles';

const LINKS = {
  invitation: {
    path: 'invitation',
    lifeMs: 7 * DAY,
    subject: 'Your invitation to {{organization}}',
    opening:
      '{{organization}} keeps its certificates and safety forms in Training Safety Compliance. Choose a password to open your account:',
    closing: 'The link works once, for 7 days.',
    whenSpent:
      'This link has been used or has expired. Sign in, or ask your admin for a new invitation.',
    event: 'joined',
  },
  reset: {
    path: 'reset-password',
    lifeMs: HOUR,
    subject: 'Reset your password',
    opening: 'Choose a new password for your account at {{organization}}:',
    closing: 'The link works once, for an hour. If you did not ask for it, you need do nothing.',
    whenSpent: 'This link has been used or has expired. Ask for a new one from Sign in.',
    event: 'password reset',
  },
} as const;

type Purpose = keyof typeof LINKS;

/** An invitation is only for an account with no password, and a reset only for one that has one. */
const purposeFor = ({ passwordHash }: { passwordHash: string | null }): Purpose =>
  passwordHash ? 'reset' : 'invitation';

/** The token is made here, not when a job is queued, so that the database only ever holds its hash. */
async function sendLink(services: Services, userId: string, purpose: Purpose): Promise<void> {
  const { path, lifeMs, subject, opening, closing } = LINKS[purpose];
  const token = randomBytes(32).toString('base64url');
  const tokenHash = sha256(token);
  const account = await inTransaction(services, async (tx) => {
    const held = await holdAccount(tx, userId);
    if (!held || purposeFor(held) !== purpose) return undefined;
    const expiresAt = later(tx.clock(), lifeMs);
    await tx.db
      .insertInto('passwordLinks')
      .values({ tokenHash, orgId: held.orgId, userId, purpose, expiresAt })
      .execute();
    return held;
  });
  if (!account) return;
  const { organization } = account;
  const link = `${services.settings.PUBLIC_URL}/${path}#token=${token}`;
  const letter = letterTo(account, (t) => ({
    subject: t(subject, { organization }),
    paragraphs: [t(opening, { organization }), link, t(closing)],
  }));
  try {
    await services.mailer.send(letter);
  } catch (error) {
    // Otherwise an admin would be told of an invitation that never left.
    await services.db.deleteFrom('passwordLinks').where('tokenHash', '=', tokenHash).execute();
    throw error;
  }
}

/** Mails a link to a person who is active, has an address and has no password yet. */
export function sendInvitation(services: Services, { userId }: { userId: string }): Promise<void> {
  return sendLink(services, userId, 'invitation');
}

export const invitationJob = job('send-invitation', z.object({ userId: id }), sendInvitation);

export const resetJob = job(
  'send-reset-link',
  z.object({ email: z.string() }),
  async (services, { email }) => {
    const account = await findAccount(services, 'email', email);
    if (account) await sendLink(services, account.id, purposeFor(account));
  },
);

/** Does the same for every address. Only the job, after the answer, looks for an account. */
export async function requestReset(services: Services, email: string): Promise<void> {
  await sweepThrottles(services);
  if (await countAttempt(services, mailThrottle('reset', email)))
    await resetJob.enqueue(services, { email });
}

export async function redeemLink(
  services: Services,
  purpose: Purpose,
  { token, password }: { token: string; password: string },
): Promise<{ email: string }> {
  const { whenSpent, event } = LINKS[purpose];
  const spent = (): Refusal => new Refusal(410, 'link_spent', whenSpent);
  const readLink = ({ db, clock }: Services): Promise<{ userId: string }> =>
    db
      .selectFrom('passwordLinks')
      .select('userId')
      .where('tokenHash', '=', sha256(token))
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', clock())
      .executeTakeFirstOrThrow(spent);

  const { userId } = await readLink(services);
  const passwordHash = await hashNewPassword(password);
  return inTransaction(services, async (tx) => {
    const account = await holdAccount(tx, userId);
    if (!account || purposeFor(account) !== purpose) throw spent();
    await readLink(tx);
    await storePassword(tx, account, passwordHash);
    // With MFA on, the count holds failed codes, and a reset must not buy more guesses at those.
    if (!account.mfaMethod) await forget(tx, signInLock(account.email));
    await recordEvent(tx, account, event);
    return { email: account.email };
  });
}
