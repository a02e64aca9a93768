import { id } from '@safety/contract';
import { addDays } from '@safety/domain';
import type { Sentence } from '@safety/language';
import { z } from 'zod';
import type { OrgContext, Services } from '../../../core/context';
import { isAnyOf } from '../../../core/database/sql';
import { job } from '../../../core/jobs';
import type { Translate } from '../../../core/language';
import { findRecipient, letterTo, type Recipient } from '../../../core/letters';
import { awaitsVerdict } from '../../certificates';
import { lapsing, NOTICE_DAYS } from './lapsing';
import { expirySentence } from './letters';

const MOST_LINES = 50;
const EXPIRED = 'Expired in the last {{days}} days ({{count, number}}):';
const EXPIRING = 'Expiring in the next {{days}} days ({{count, number}}):';
const WAITING = 'Waiting to be verified ({{count, number}}):';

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

function section(t: Translate, heading: Sentence, lines: string[], link: string): string[] {
  if (lines.length === 0) return [];
  const shown = lines.slice(0, MOST_LINES).map((line) => `- ${line}`);
  const count = lines.length - shown.length;
  if (count > 0) shown.push(t('And {{count, number}} more:', { count }));
  return [[t(heading, { days: NOTICE_DAYS, count: lines.length }), ...shown, link].join('\n')];
}

export const digestMail = job(
  'mail-digest',
  z.object({ userId: id }),
  async (services, { userId }) => {
    const { db, mailer, settings } = services;
    const reader = await findRecipient(services, userId);
    if (!reader) return;
    const { orgId, role, timeZone, today } = reader;
    const people = await peopleOf(services, reader);
    const isTheirs = isAnyOf('userId', [...people.keys()]);

    const near = await db
      .selectFrom(await lapsing(services, orgId, timeZone))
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
    if (near.length + waiting.length === 0) return;

    const expired = near.filter(({ expiresOn }) => expiresOn < today).reverse();
    const expiring = near.filter(({ expiresOn }) => expiresOn >= today);
    const theirPage = `${settings.PUBLIC_URL}/${role === 'admin' ? 'people' : 'team'}`;
    const letter = letterTo(reader, (t) => {
      const named = ({ userId, title }: (typeof waiting)[number]): string =>
        t('{{name}}: {{title}}', { name: people.get(userId)?.name ?? '', title });
      function dated(record: (typeof near)[number]): string {
        const title = named(record);
        const what = record.kind === 'course' ? t('{{title}} (course)', { title }) : title;
        const news = expirySentence(t, `${what},`, record.expiresOn, today);
        const isTold = people.get(record.userId)?.email;
        return isTold ? news : t('{{news}}. No e-mail address, so please tell them', { news });
      }
      return {
        subject: t('Your people’s qualifications this week'),
        paragraphs: [
          ...section(t, EXPIRED, expired.map(dated), theirPage),
          ...section(t, EXPIRING, expiring.map(dated), theirPage),
          ...section(t, WAITING, waiting.map(named), `${settings.PUBLIC_URL}/verify`),
        ],
      };
    });
    await mailer.send(letter);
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
