import { id } from '@safety/contract';
import { z } from 'zod';
import { inTransaction, type Services } from '../../../core/context';
import { isAnyOf } from '../../../core/database/sql';
import { job } from '../../../core/jobs';
import { findRecipient } from '../../../core/letters';
import { lapsing } from './lapsing';
import { expiryPhrase } from './letters';

const ADVICE = {
  certificate: [
    'When you have a new certificate, add it so that it can be verified:',
    '/certificates',
  ],
  course: ['Take a course again to renew your pass:', '/training'],
};

async function mailReminders(services: Services, orgId: string, userId: string): Promise<void> {
  const { db, settings } = services;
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
    .selectFrom(lapsing(orgId, person.timeZone))
    .selectAll()
    .where('userId', '=', userId)
    .where(isAnyOf('recordId', [...expiries.keys()]))
    .orderBy('expiresOn')
    .orderBy('title')
    .execute();
  const due = records.filter(({ recordId, expiresOn }) => expiries.get(recordId) === expiresOn);
  const lines = due.map(({ kind, title, expiresOn }) => {
    const what = kind === 'course' ? 'pass in the course' : 'certificate';
    return `Your ${what} “${title}” ${expiryPhrase(expiresOn, person.today)}`;
  });
  const [first, second] = lines;
  if (!first) return;

  await person.mail(second ? `${lines.length} of your qualifications need renewing` : first, [
    lines.map((line) => `${line}.`).join('\n'),
    ...new Set(due.map(({ kind }) => ADVICE[kind].join(`\n${settings.PUBLIC_URL}`))),
  ]);
}

/** The reminders stay locked while the mail goes, and are owed again if it fails. */
export const reminderMail = job(
  'mail-reminders',
  z.object({ orgId: id, userId: id }),
  (services, { orgId, userId }) =>
    inTransaction(services, (tx) => mailReminders(tx, orgId, userId)),
);
