import { id } from '@safety/contract';
import { addDays } from '@safety/domain';
import { z } from 'zod';
import type { OrgContext, Services } from '../../../core/context';
import { isAnyOf } from '../../../core/database/sql';
import { job } from '../../../core/jobs';
import { findRecipient, type Recipient } from '../../../core/letters';
import { awaitsVerdict } from '../../certificates';
import { lapsing, NOTICE_DAYS } from './lapsing';
import { expiryPhrase } from './letters';

const MOST_LINES = 50;

interface Person {
  name: string;
  email: string | null;
}

/** The members of the reader's teams. An admin also hears of those whom nobody else supervises. */
async function peopleOf({ db }: Services, reader: Recipient): Promise<Map<string, Person>> {
  const supervised = db
    .selectFrom('teamMembers as m')
    .innerJoin('teams as t', (on) =>
      on.onRef('t.orgId', '=', 'm.orgId').onRef('t.id', '=', 'teamId'),
    )
    .select('userId')
    .where('t.orgId', '=', reader.orgId)
    .whereRef('supervisorId', '!=', 'userId');
  const people = await db
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where((eb) => eb.and({ orgId: reader.orgId, active: true }))
    .where('id', '!=', reader.id)
    .where((eb) => {
      const theirs = eb('id', 'in', supervised.where('supervisorId', '=', reader.id));
      return reader.role === 'admin' ? theirs.or('id', 'not in', supervised) : theirs;
    })
    .execute();
  return new Map(people.map((person) => [person.id, person]));
}

function section(heading: string, lines: string[], link: string): string[] {
  if (lines.length === 0) return [];
  const shown = lines.slice(0, MOST_LINES).map((line) => `- ${line}`);
  if (lines.length > MOST_LINES) shown.push(`- and ${lines.length - MOST_LINES} more`);
  return [[`${heading} (${lines.length}):`, ...shown, link].join('\n')];
}

export const digestMail = job(
  'mail-digest',
  z.object({ userId: id }),
  async (services, { userId }) => {
    const { db, settings } = services;
    const reader = await findRecipient(services, userId);
    if (!reader) return;
    const { orgId, role, timeZone, today } = reader;
    const people = await peopleOf(services, reader);
    const isTheirs = isAnyOf('userId', [...people.keys()]);

    const near = await db
      .selectFrom(lapsing(orgId, timeZone))
      .selectAll()
      .where(isTheirs)
      .where('expiresOn', '>=', addDays(today, -NOTICE_DAYS))
      .where('expiresOn', '<=', addDays(today, NOTICE_DAYS))
      .orderBy('expiresOn')
      .execute();
    const waiting = await db
      .selectFrom('certificates')
      .select(['userId', 'name as title'])
      .where('orgId', '=', orgId)
      .where(isTheirs)
      .where(awaitsVerdict)
      .orderBy('updatedAt')
      .execute();

    const named = (record: (typeof waiting)[number]): string =>
      [people.get(record.userId)?.name, record.title].join(': ');
    function dated(record: (typeof near)[number]): string {
      const kind = record.kind === 'course' ? ' (course)' : '';
      const untold = people.get(record.userId)?.email
        ? ''
        : '. No e-mail address, so please tell them';
      return `${named(record)}${kind}, ${expiryPhrase(record.expiresOn, today)}${untold}`;
    }
    const expired = near.filter(({ expiresOn }) => expiresOn < today).reverse();
    const expiring = near.filter(({ expiresOn }) => expiresOn >= today);
    const theirPage = `${settings.PUBLIC_URL}/${role === 'admin' ? 'people' : 'team'}`;
    const sections = [
      ...section(`Expired in the last ${NOTICE_DAYS} days`, expired.map(dated), theirPage),
      ...section(`Expiring in the next ${NOTICE_DAYS} days`, expiring.map(dated), theirPage),
      ...section('Waiting to be verified', waiting.map(named), `${settings.PUBLIC_URL}/verify`),
    ];
    if (sections.length > 0) await reader.mail('Your people’s qualifications this week', sections);
  },
);

export async function queueDigests(context: OrgContext): Promise<void> {
  const readers = await context.db
    .selectFrom('users')
    .select('id as userId')
    .where((eb) => eb.and({ orgId: context.orgId, active: true }))
    .where('role', '!=', 'worker')
    .execute();
  for (const reader of readers) await digestMail.enqueue(context, reader);
}
