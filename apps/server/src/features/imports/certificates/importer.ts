import type { User } from '@safety/contract';
import { spellingKey, typeFinder } from '@safety/domain';
import { phrase } from '@safety/language';
import { sql } from 'kysely';
import { NO_EXPIRY } from '../../../core/cells';
import { isAnyOf } from '../../../core/database/sql';
import type { Translate } from '../../../core/language';
import {
  lockAllCertificates,
  selectTypes,
  storeCertificates,
  type CertificateToStore,
} from '../../certificates';
import type { Importer, ImportJob } from '../importer';
import { Rejection, type Described } from '../ledger';
import { Lookup, overwrite, newId } from '../lookup';
import { askWhatDatesAre, OpenQuestions } from '../question';
import { Roster, WHO_FIELDS, whoField, whoIn } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import { overLimit } from '../sheets/bad-file';
import { readCalendar } from './calendar';
import { givenIn, usualExpiry, type Given } from './content';
import { arrange, slotsOf, type Slot } from './layout';

const MAX_CERTIFICATES = 400_000;
const HOLDERS_AT_ONCE = 250;

interface Held extends CertificateToStore {
  verdict: 'Verified' | 'Rejected' | 'Self-reported';
  /** The row of this file that has it. */
  row?: number;
}

const describe = (t: Translate, { issuer, issuedOn, expiresOn, verdict }: Held): Described => ({
  [t('Issuer')]: issuer,
  [t('Issued')]: issuedOn ?? '',
  [t('Expires')]: expiresOn ?? t(NO_EXPIRY),
  [t('Verification')]: t(verdict),
});

async function* readHeld({ context }: ImportJob, userIds: string[]): AsyncIterable<Held[]> {
  for (let start = 0; start < userIds.length; start += HOLDERS_AT_ONCE) {
    yield context.db
      .selectFrom('certificates')
      .select(['id', 'userId', 'name', 'issuer', 'issuedOn', 'expiresOn'])
      .select(
        sql<Held['verdict']>`case when verified_at is not null then 'Verified'
          when rejected_at is not null then 'Rejected' else 'Self-reported' end`.as('verdict'),
      )
      .where((eb) => eb.and({ orgId: context.orgId, deleted: false }))
      .where(isAnyOf('userId', userIds.slice(start, start + HOLDERS_AT_ONCE)))
      .execute();
  }
}

async function findHolders(job: ImportJob): Promise<{ row: SheetRow; holder: User }[]> {
  const { table, ledger } = job;
  const roster = await Roster.read(job);
  const found: { row: SheetRow; holder: User }[] = [];
  await ledger.each(table.grid.rows, (row) =>
    ledger.attempt(row, () => {
      const holder = roster.find(whoIn(table, row));
      if (holder) return found.push({ row, holder });
      const field = whoField(table, row);
      if (field) throw new Rejection(field, 'There is no such person. Add or import them first.');
      throw new Rejection(table.column(...WHO_FIELDS) ?? 'person', 'Say whose certificate it is.');
    }),
  );
  return found;
}

async function plan(job: ImportJob): Promise<() => Promise<void>> {
  const { context, t, table, ledger, choices, today } = job;
  const { slots, unclear } = slotsOf(table, choices);
  const dated = slots.flatMap(({ issuedOn, expiresOn }) =>
    [issuedOn ?? [], expiresOn ?? []].flat(),
  );
  const calendar = await readCalendar(job, dated);
  const questions = [unclear ? askWhatDatesAre(t, unclear) : [], calendar.question ?? []].flat();
  if (questions.length > 0) throw new OpenQuestions(...questions);

  const typeOf = typeFinder(await selectTypes(context).execute());
  const lineages = new Map<string, string>();
  function lineageOf(userId: string, name: string): string {
    if (!lineages.has(name)) lineages.set(name, typeOf(name)?.id ?? spellingKey(name));
    return `${userId} ${lineages.get(name)}`;
  }

  // A certificate is known by its holder, its type and its issue date, or else its expiry.
  const [byIssue, byExpiry] = [new Lookup<Held>(), new Lookup<Held>()];
  function remember(held: Held): void {
    const lineage = lineageOf(held.userId, held.name);
    if (held.issuedOn) byIssue.add(lineage + held.issuedOn, held);
    byExpiry.add(lineage + held.expiresOn, held);
  }
  function match(row: SheetRow, userId: string, given: Given): Held | undefined {
    const { name, issuer, issuedOn = null, expiresOn } = given;
    const lineage = lineageOf(userId, name);
    const isFree = (held: Held): boolean => !held.row || !table.isExported(row);
    const sameDay = byIssue.get(lineage + issuedOn).filter(isFree);
    const sameExpiry = byExpiry.get(lineage + expiresOn).filter(isFree);
    const sameDates = sameExpiry.filter((held) => held.issuedOn === issuedOn);
    return (
      sameDates.find((held) => held.issuer === issuer) ??
      sameDates[0] ??
      sameDay[0] ??
      sameExpiry.find((held) => !issuedOn || !held.issuedOn)
    );
  }

  const rows = await findHolders(job);
  for await (const batch of readHeld(job, [...new Set(rows.map(({ holder }) => holder.id))])) {
    await ledger.each(batch, remember);
  }

  const changed: Held[] = [];
  function enter(row: SheetRow, holder: User, slot: Slot): void {
    const given = givenIn(job, calendar, row, slot);
    if (!given) return;
    const before = match(row, holder.id, given);
    const { issuedOn = before?.issuedOn ?? null } = given;
    const { expiresOn = before ? before.expiresOn : usualExpiry(given, typeOf(given.name), slot) } =
      given;
    const place = slot.expiresOn ?? slot.issuedOn ?? 'certificate';
    if (issuedOn && expiresOn && expiresOn < issuedOn) {
      throw new Rejection(place, 'The expiry date cannot be before the issue date.');
    }
    const issuer = overwrite(before?.issuer ?? '', given.issuer);
    const same =
      before?.issuer === issuer && before.issuedOn === issuedOn && before.expiresOn === expiresOn;
    if (before?.row && !same) {
      const reason = 'Row {{row}} has this certificate, with other details.';
      throw new Rejection(place, phrase(reason, { row: before.row }));
    }
    // Nobody vouches for their own, and an import does not overrule a rejection.
    const vouched = choices.verified && holder.id !== context.actorId;
    const stands = same && before.verdict !== 'Self-reported';
    const verdict = stands ? before.verdict : vouched ? 'Verified' : 'Self-reported';
    if (holder.anonymous && !(same && verdict === before.verdict)) {
      throw new Rejection(place, 'This person has been erased, so their records are closed.');
    }
    const { id, name } = before ?? { id: newId(), name: given.name };
    const after = {
      id,
      userId: holder.id,
      name,
      issuer,
      issuedOn,
      expiresOn,
      verdict,
      row: row.number,
    };
    const title = `${holder.name}: ${name}`;
    if (ledger.record(row, title, before && describe(t, before), describe(t, after))) {
      if (changed.push(after) > MAX_CERTIFICATES) throw overLimit(MAX_CERTIFICATES, 'certificates');
    }
    if (before) Object.assign(before, after);
    if (!same) remember(before ?? after);
  }
  await ledger.each(rows, ({ row, holder }) => {
    for (const slot of slots) ledger.attempt(row, () => enter(row, holder, slot));
  });

  const options = { verified: choices.verified ?? false, today };
  return () => job.inBatches(changed, (batch) => storeCertificates(context, batch, options));
}

export const certificateImporter: Importer = {
  sample: (t) => [
    [
      t('Name'),
      t('E-mail'),
      t('Employee number'),
      t('Certificate'),
      t('Issuer'),
      t('Issued'),
      t('Expires'),
    ],
    [
      'Dana Example',
      'dana@example.com',
      '',
      t('First aid'),
      t('Example Training'),
      '2026-03-14',
      '2029-03-14',
    ],
    ['Lee Example', '', 'E-102', t('Site orientation'), t('In house'), '2026-05-20', t(NO_EXPIRY)],
  ],
  arrange,
  lock: lockAllCertificates,
  plan,
};
