import type { Role } from '@safety/contract';
import { dateIn, daysBetween, type CalendarDate } from '@safety/domain';
import type { Services } from '../../../core/context';

export interface Recipient {
  id: string;
  orgId: string;
  role: Role;
  timeZone: string;
  today: CalendarDate;
  mail: (subject: string, paragraphs: string[]) => Promise<void>;
}

/** Undefined for a person who has since been deactivated, or has no address. */
export async function findRecipient(
  { db, mailer, clock }: Services,
  id: string,
): Promise<Recipient | undefined> {
  const person = await db
    .selectFrom('users')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['orgId', 'role', 'timeZone', 'email', 'users.name', 'organizations.name as company'])
    .where('users.id', '=', id)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!person?.email) return undefined;
  const { name, email: address, company, ...rest } = person;
  return {
    ...rest,
    id,
    today: dateIn(person.timeZone, clock()),
    mail: (subject, paragraphs) =>
      mailer.send({
        to: { name, address },
        subject,
        text: [`Hello ${name},`, ...paragraphs, company].join('\n\n'),
      }),
  };
}

// A calendar date parses as midnight in UTC, so only UTC gives the same day back.
const dates = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Counted from the day on which the mail goes, however late that is. */
export function expiryPhrase(expiresOn: CalendarDate, today: CalendarDate): string {
  const date = dates.format(new Date(expiresOn));
  const days = daysBetween(today, expiresOn);
  if (days < 0) return `expired on ${date}`;
  if (days < 2) return `expires ${days === 0 ? 'today' : 'tomorrow'}, ${date}`;
  return `expires in ${days} days, on ${date}`;
}
