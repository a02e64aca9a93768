import { randomBytes } from 'node:crypto';
import { ApiError, id } from '@safety/contract';
import { DAY, later } from '@safety/domain';
import { z } from 'zod';
import { inTransaction, type Services } from '../../core/context';
import { recordHistory } from '../../core/history';
import type { PublicContext } from '../../core/http/route';
import { job } from '../../core/jobs';
import { sha256 } from '../../core/tokens';
import { forgetAttempts } from './lock';
import { hashNewPassword } from './passwords';

const INVITATION_DAYS = 7;

/**
 * Mails a link to a person who has an address and no password yet. The token is made here, not
 * when the job is queued, so that the database only ever holds its hash.
 */
export async function sendInvitation(
  { db, mailer, settings, clock }: Services,
  { userId }: { userId: string },
): Promise<void> {
  const person = await db
    .selectFrom('users')
    .innerJoin('organizations', 'organizations.id', 'users.orgId')
    .leftJoin('credentials', (join) =>
      join.onRef('credentials.orgId', '=', 'users.orgId').onRef('userId', '=', 'users.id'),
    )
    .select(['users.orgId', 'users.name', 'email', 'organizations.name as organization'])
    .where('users.id', '=', userId)
    .where('active', '=', true)
    .where('passwordHash', 'is', null)
    .executeTakeFirst();
  if (!person?.email) return;

  const { orgId, name, email, organization } = person;
  const token = randomBytes(32).toString('base64url');
  const expiresAt = later(clock(), INVITATION_DAYS * DAY);
  await db
    .insertInto('invitations')
    .values({ tokenHash: sha256(token), orgId, userId, email, expiresAt })
    .execute();
  await mailer.send({
    to: { name, address: email },
    subject: `Your invitation to ${organization}`,
    text: [
      `Hello ${name},`,
      `${organization} keeps its certificates and safety forms in Training Safety Compliance. Choose a password to open your account:`,
      `${settings.PUBLIC_URL}/invitation#token=${token}`,
      `The link works once, for ${INVITATION_DAYS} days.`,
    ].join('\n\n'),
  });
}

export const invitationJob = job('send-invitation', z.object({ userId: id }), sendInvitation);

function spentLink(): ApiError {
  return new ApiError(
    410,
    'link_spent',
    'This link has been used or has expired. Sign in, or ask your admin for a new invitation.',
  );
}

export async function redeemInvitation(
  context: PublicContext,
  token: string,
  password: string,
): Promise<{ email: string }> {
  const passwordHash = await hashNewPassword(password);
  return inTransaction(context, async (tx) => {
    const { orgId, userId, email } = await tx.db
      .deleteFrom('invitations')
      .using('users')
      .whereRef('users.id', '=', 'userId')
      .whereRef('users.email', '=', 'invitations.email')
      .where('active', '=', true)
      .where('tokenHash', '=', sha256(token))
      .where('expiresAt', '>', tx.now)
      .returning(['invitations.orgId', 'userId', 'invitations.email'])
      .executeTakeFirstOrThrow(spentLink);
    await tx.db
      .insertInto('credentials')
      .values({ orgId, userId, passwordHash })
      .onConflict((existing) => existing.doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(spentLink);
    await forgetAttempts(tx, email);
    await recordHistory(
      { ...tx, orgId, actorId: userId },
      { kind: 'user', recordId: userId, subjectId: userId, action: 'joined' },
    );
    return { email };
  });
}
