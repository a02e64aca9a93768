import { id } from '@safety/contract';
import type { Sentence } from '@safety/language';
import { z } from 'zod';
import type { Services } from '../../core/context';
import { recordHistory } from '../../core/history';
import { job } from '../../core/jobs';
import { letterTo } from '../../core/letters';
import { findAccount, type Person } from './accounts';

const NOTICES = {
  joined: null,
  'password changed': 'Your password was changed',
  'password reset': 'Your password was changed',
  'mfa enabled': 'Multi-factor sign-in was set up for your account',
  'mfa disabled': 'Multi-factor sign-in was turned off for your account',
  'mfa reset': 'An admin removed multi-factor sign-in from your account',
  'recovery codes renewed': 'New recovery codes were made for your account',
  'recovery code used': 'A recovery code was used to sign in to your account',
} satisfies Record<string, Sentence | null>;

export const noticeJob = job(
  'send-security-notice',
  z.object({ userId: id, notice: z.string<Sentence>() }),
  async (services, { userId, notice }) => {
    const account = await findAccount(services, 'id', userId);
    if (!account) return;
    const letter = letterTo(account, (t) => ({
      subject: t(notice),
      paragraphs: [
        t('{{notice}} in Training Safety Compliance.', { notice: t(notice) }),
        t('If you did not expect this, tell your admin at {{organization}} at once.', {
          organization: account.organization,
        }),
      ],
    }));
    await services.mailer.send(letter);
  },
);

/** Puts a change to how a person signs in into the history, and tells them of it by mail. */
export async function recordEvent(
  tx: Services,
  { id: userId, orgId }: Person,
  action: keyof typeof NOTICES,
  actorId = userId,
): Promise<void> {
  await recordHistory(
    { ...tx, orgId, actorId, now: tx.clock() },
    { kind: 'user', recordId: userId, subjectId: userId, action },
  );
  const notice = NOTICES[action];
  if (notice) await noticeJob.enqueue(tx, { userId, notice });
}
