import { id } from '@safety/contract';
import { z } from 'zod';
import { inTransaction, type Services } from '../../../core/context';
import { isAnyOf } from '../../../core/database/sql';
import { job } from '../../../core/jobs';
import { findRecipient, letterTo } from '../../../core/letters';
import { lapsing } from './lapsing';
import { expirySentence } from './letters';

const KINDS = {
  certificate: {
    what: 'Your certificate “{{title}}”',
    advice: 'When you have a new certificate, add it so that it can be verified:',
    path: '/certificates',
  },
  course: {
    what: 'Your pass in the course “{{title}}”',
    advice: 'Take a course again to renew your pass:',
    path: '/training',
  },
} as const;

async function mailReminders(services: Services, orgId: string, userId: string): Promise<void> {
  const { db, mailer, settings } = services;
  const owed = await db
    .updateTable('reminders')
    .set({ owesMail: false })
    .where((eb) => eb.and({ orgId, userId, owesMail: true }))
    .returning(['recordId', 'expiresOn'])
    .execute();
  const person = await findRecipient(services, userId);
  if (!person) return;

  // While mail was down, a record may have been renewed, corrected or deleted.
  const expiries = new Map(owed.map(({ recordId, expiresOn }) => [recordId, expiresOn]));
  const records = await db
    .selectFrom(await lapsing(services, orgId, person.timeZone))
    .selectAll()
    .where('userId', '=', userId)
    .where(isAnyOf('recordId', [...expiries.keys()]))
    .orderBy('expiresOn')
    .orderBy('title')
    .execute();
  const due = records.filter(({ recordId, expiresOn }) => expiries.get(recordId) === expiresOn);
  if (due.length === 0) return;

  const letter = letterTo(person, (t) => {
    const lines = due.map(({ kind, title, expiresOn }) =>
      expirySentence(t, t(KINDS[kind].what, { title }), expiresOn, person.today),
    );
    const kinds = [...new Set(due.map(({ kind }) => KINDS[kind]))];
    const [first = '', second] = lines;
    return {
      subject: second
        ? t('{{count, number}} of your qualifications need renewing', { count: lines.length })
        : first,
      paragraphs: [
        lines.map((line) => `${line}.`).join('\n'),
        ...kinds.map(({ advice, path }) => `${t(advice)}\n${settings.PUBLIC_URL}${path}`),
      ],
    };
  });
  await mailer.send(letter);
}

/** The reminders stay locked while the mail goes, and are owed again if it fails. */
export const reminderMail = job(
  'mail-reminders',
  z.object({ orgId: id, userId: id }),
  (services, { orgId, userId }) =>
    inTransaction(services, (tx) => mailReminders(tx, orgId, userId)),
);
