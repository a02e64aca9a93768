import type { Answer, getAccountAccess } from '@safety/contract';
import type { Sentence } from '@safety/language';
import { inTransaction, type CallerContext, type OrgContext } from '../../core/context';
import type { PersonChange } from '../../core/feature';
import { conflict } from '../../core/http/refusals';
import { readUser } from '../people';
import { findAccount, holdAccount, removeRows } from './accounts';
import { recordEvent } from './events';
import { invitationJob, sendInvitation } from './links';
import { allowMail, mailThrottle, reportUnsent } from './mail';
import { countAttempt } from './throttles';

type Access = Answer<typeof getAccountAccess>;

export async function readAccess(context: OrgContext, userId: string): Promise<Access> {
  const { db, orgId, now } = context;
  const { active } = await readUser(context, userId);
  const account = await findAccount(context, 'id', userId);
  const { expiresAt } = await db
    .selectFrom('passwordLinks')
    .select((eb) => eb.fn.max<string | null>('expiresAt').as('expiresAt'))
    .where((eb) => eb.and({ orgId, userId, purpose: 'invitation' }))
    .executeTakeFirstOrThrow();

  function state(): Access['state'] {
    if (!account) return active ? 'noAddress' : 'deactivated';
    if (account.passwordHash) return 'joined';
    if (!expiresAt) return 'unsent';
    return expiresAt > now ? 'invited' : 'expired';
  }
  return { state: state(), invitationExpiresAt: expiresAt, mfaMethod: account?.mfaMethod ?? null };
}

const NOT_INVITABLE: Partial<Record<Access['state'], Sentence>> = {
  joined: 'This person already has a password. They can reset it from Sign in.',
  noAddress: 'Give this person an e-mail address first.',
  deactivated: 'Reactivate this person first.',
};

export async function inviteAgain(context: OrgContext, userId: string): Promise<void> {
  const obstacle = NOT_INVITABLE[(await readAccess(context, userId)).state];
  if (obstacle) throw conflict(obstacle);
  const { email } = await readUser(context, userId);
  if (email) await allowMail(context, mailThrottle('invitation', email));
  await sendInvitation(context, { userId }).catch(reportUnsent(context));
}

export async function removeFactor(context: CallerContext, userId: string): Promise<void> {
  // Turning off one's own asks for the password, which this does not.
  if (userId === context.caller.id) throw conflict('Change your own under Profile, Security.');
  const person = await readUser(context, userId);
  await inTransaction(context, async (tx) => {
    await holdAccount(tx, userId);
    await removeRows(tx, person, 'sessions', 'mfaFactors', 'mfaChallenges');
    await recordEvent(tx, person, 'mfa reset', tx.caller.id);
  });
}

/** Keeps a person's sign-ins, links and invitation in step with their record. */
export async function followPerson(
  tx: OrgContext,
  { before, after, uninvited }: PersonChange,
): Promise<void> {
  // Whoever read the old mailbox chose the password, so the next address starts with an invitation.
  if (before?.email && !after.email) await removeRows(tx, after, 'credentials');
  const [earlier, address] = [before, after].map((user) => (user?.active ? user.email : null));
  if (address === earlier) return;
  if (!address) await removeRows(tx, after, 'sessions');
  if (earlier) await removeRows(tx, after, 'passwordLinks', 'mfaChallenges');
  if (address && !uninvited && (await countAttempt(tx, mailThrottle('invitation', address)))) {
    await invitationJob.enqueue(tx, { userId: after.id });
  }
}
