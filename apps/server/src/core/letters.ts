import type { Role } from '@safety/contract';
import { dateIn, type CalendarDate, type Instant } from '@safety/domain';
import type { Services } from './context';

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

export const longDate = (date: CalendarDate): string => dates.format(new Date(date));

const CIVIL_HOURS = { from: 8, until: 20 };

/** Whether a reminder may be sent now. */
export function isCivilHour(timeZone: string, now: Instant): boolean {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' });
  const hour = Number(clock.format(new Date(now)));
  return hour >= CIVIL_HOURS.from && hour < CIVIL_HOURS.until;
}
