import type { Role } from '@safety/contract';
import { dateIn, type CalendarDate, type Instant } from '@safety/domain';
import type { Language } from '@safety/language';
import type { Services } from './context';
import { inLanguage, type Translate } from './language';
import type { Mail } from './mailer';

export interface Addressee {
  name: string;
  email: string;
  language: Language;
  organization: string;
}

/** A mail to one person. It is written in their language, whoever caused it. */
export function letterTo(
  { name, email, language, organization }: Addressee,
  write: (t: Translate) => { subject: string; paragraphs: string[] },
): Mail {
  const t = inLanguage[language];
  const { subject, paragraphs } = write(t);
  const text = [t('Hello {{name}},', { name }), ...paragraphs, organization].join('\n\n');
  return { to: { name, address: email }, subject, text };
}

export interface Recipient extends Addressee {
  id: string;
  orgId: string;
  role: Role;
  timeZone: string;
  today: CalendarDate;
}

/** Undefined for a person who has since been deactivated, or has no address. */
export async function findRecipient(
  { db, clock }: Services,
  id: string,
): Promise<Recipient | undefined> {
  const person = await db
    .selectFrom('users as u')
    .innerJoin('organizations as o', 'o.id', 'orgId')
    .select(['u.id', 'orgId', 'role', 'timeZone'])
    .select(['u.name', 'email', 'language', 'o.name as organization'])
    .where('u.id', '=', id)
    .where('active', '=', true)
    .where('email', 'is not', null)
    .$narrowType<Addressee>()
    .executeTakeFirst();
  return person && { ...person, today: dateIn(person.timeZone, clock()) };
}

const CIVIL_HOURS = { from: 8, until: 20 };

/** Whether a reminder may be sent now. */
export function isCivilHour(timeZone: string, now: Instant): boolean {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' });
  const hour = Number(clock.format(new Date(now)));
  return hour >= CIVIL_HOURS.from && hour < CIVIL_HOURS.until;
}
