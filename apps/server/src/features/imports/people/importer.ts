import type { ImportField, Requirement, User } from '@safety/contract';
import { appliesTo } from '@safety/domain';
import { LANGUAGE_NAMES, phrase } from '@safety/language';
import { sql } from 'kysely';
import { lockPeople, storePeople, type PersonToStore } from '../../people';
import { assignRequired, selectRequirements } from '../../qualifications';
import type { Importer, ImportJob } from '../importer';
import { Rejection } from '../ledger';
import { codeKey, idFor, Lookup } from '../lookup';
import { nameKey } from '../names';
import { NAME_FIELDS, Roster, whoIn, type Who } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import { activeIn } from '../sheets/words';
import type { Table } from '../table';
import { describePerson, detailsIn, NOBODY, roleIn } from './details';
import { readLanguages } from './languages';
import { Placement } from './placement';

interface Entry {
  row: SheetRow;
  who: Who;
}

function arrange(table: Table): void {
  // "Role" often holds trades.
  const role = table.column('role');
  const cells = role ? table.sample(role) : [];
  if (role && !role.fixed && cells.filter((cell) => !roleIn(cell)).length > cells.length / 2) {
    role.field = table.column('jobTitle') ? 'ignored' : 'jobTitle';
  }
  if (!table.column(...NAME_FIELDS)) table.askFor('person', 'the names');
}

/** An address belongs to one account on the whole server. */
async function takenElsewhere({ context }: ImportJob, entries: Entry[]): Promise<Set<unknown>> {
  const taken = await context.db
    .selectFrom('users')
    .select('email')
    .where('orgId', '!=', context.orgId)
    .where(sql<boolean>`email = any(${entries.map(({ who }) => who.email.replace(/\0/g, ''))})`)
    .execute();
  return new Set(taken.map(({ email }) => email));
}

async function everErased({ context: { db, orgId } }: ImportJob): Promise<Set<string>> {
  const approved = await db
    .selectFrom('deletionRequests')
    .select('userId')
    .where((eb) => eb.and({ orgId, state: 'approved' }))
    .execute();
  return new Set(approved.map(({ userId }) => userId));
}

/** What only an admin on that person's own page may do. */
function guard(before: User, after: PersonToStore, wasErased: boolean): void {
  const undone = (['email', 'phone', 'active'] as const).find((key) => before[key] !== after[key]);
  if (wasErased && !before.active && undone) {
    const reason =
      "This person's details were erased. If they are back, reactivate them under People.";
    throw new Rejection(undone, reason);
  }
  const changed = (['email', 'role', 'active'] as const).find((key) => before[key] !== after[key]);
  if (before.role === 'admin' && changed) {
    const reason =
      "An import never changes an admin's address, role or status. Do it under People.";
    throw new Rejection(changed, reason);
  }
}

/** The names of what is no longer required of someone because their job title is worded anew. */
function lostWithTitle(all: readonly Requirement[], before: User, after: PersonToStore): string {
  if (before.jobTitle === after.jobTitle) return '';
  const needed = (jobTitle: string | null): Requirement[] =>
    all.filter((one) => appliesTo(one, { jobTitle, siteId: after.siteId }));
  const kept = new Set(needed(after.jobTitle).map(({ targetId }) => targetId));
  const lost = needed(before.jobTitle).filter(({ targetId }) => !kept.has(targetId));
  return [...new Set(lost.map(({ name }) => name))].join(', ');
}

async function plan(job: ImportJob): Promise<() => Promise<void>> {
  const { context, t, table, ledger } = job;
  const [roster, placement] = [await Roster.read(job), await Placement.read(job)];
  const languageFor = await readLanguages(job);
  const { nameField } = roster;
  const statusHeading = table.column('active')?.heading;

  const entries: (Entry & { known: User | undefined })[] = [];
  const strangers = new Lookup<Entry>();
  // Payroll lists someone who was hired again twice, and the row on which they left must not win.
  const [staying, leaving]: [SheetRow[], SheetRow[]] = [[], []];
  await ledger.each(table.grid.rows, (row) =>
    (activeIn(table.text(row, 'active'), statusHeading) === false ? leaving : staying).push(row),
  );
  await ledger.each(staying.concat(leaving), (row) =>
    ledger.attempt(row, () => {
      const who = whoIn(table, row);
      const entry = { row, who, known: roster.identify(who) };
      entries.push(entry);
      if (!entry.known) strangers.add(nameKey(who.name), entry);
    }),
  );
  const taken = await takenElsewhere(job, entries);
  const erased = await everErased(job);
  const requirements = await selectRequirements(context).execute();

  function byName({ row, who }: Entry): User | undefined {
    const found = roster.byNameAlone(who);
    const anonymous = !who.id && !who.email && !who.employeeNumber;
    const [first, second] = strangers.get(nameKey(who.name));
    const namesake = first?.row === row ? second : first;
    // Of two rows that nothing tells apart, the first stands.
    const alike = anonymous && !namesake?.who.email && !namesake?.who.employeeNumber;
    if (!namesake || !(found ?? anonymous) || (alike && first?.row === row)) return found;
    const reason =
      'Row {{row}} has this name too. Give each person an e-mail address or employee number.';
    throw new Rejection(nameField, phrase(reason, { row: namesake.row.number }));
  }

  const [emails, numbers, ids] = [new Lookup<number>(), new Lookup<number>(), new Lookup<number>()];
  function claim(row: SheetRow, { id, email, employeeNumber }: PersonToStore): void {
    const exact = employeeNumber ? `=${employeeNumber.toLowerCase()}` : '';
    const loose = codeKey(employeeNumber);
    const earlier: [ImportField, readonly number[]][] = [
      ['email', emails.get(email ?? '')],
      // Their record ids show that 042 and 42 are two people.
      ['employeeNumber', numbers.get(table.isExported(row) ? exact : loose)],
      [nameField, ids.get(id)],
    ];
    for (const [field, [number]] of earlier) {
      if (!number) continue;
      throw new Rejection(field, phrase('Row {{row}} is this person too.', { row: number }));
    }
    emails.add(email ?? '', row.number);
    for (const key of [exact, loose]) numbers.add(key, row.number);
    ids.add(id, row.number);
  }

  const changes: { before: User | undefined; after: PersonToStore }[] = [];
  await ledger.each(entries, ({ row, who, known }) =>
    ledger.attempt(row, () => {
      const before = known ?? byName({ row, who });
      const was = before ?? { id: idFor(context.orgId, who.id), language: t.language, ...NOBODY };
      const from = placement.of(was);
      // Nothing may put an erased person's details back.
      const to = before?.anonymous ? from : placement.wanted(row, from);
      const details = before?.anonymous ? was : detailsIn(table, row, who, was);
      const after = { ...details, siteId: to.site?.id ?? null };
      if (taken.has(after.email)) throw new Rejection('email', 'Someone already has this address.');
      if (before) guard(before, after, erased.has(before.id));
      claim(row, after);
      if (!before?.anonymous) after.language = languageFor(row, before) ?? was.language;
      const described = before && describePerson(t, before, from);
      if (!ledger.record(row, after.name, described, describePerson(t, after, to))) return;
      placement.move(row, after.id, from, to);
      const names = before && after.active ? lostWithTitle(requirements, before, after) : '';
      if (names)
        ledger.note(
          row,
          'jobTitle',
          phrase('With this title, they no longer need: {{names}}.', { names }),
        );
      changes.push({ before, after });
    }),
  );

  return async () => {
    await placement.storeSites();
    await job.inBatches(changes, async (batch) => {
      await storePeople(context, batch);
      await assignRequired(
        context,
        batch.map(({ after }) => after.id),
      );
    });
    await placement.storeTeams();
  };
}

export const peopleImporter: Importer = {
  sample: (t) => [
    [
      t('Name'),
      t('E-mail'),
      t('Employee number'),
      t('Job title'),
      t('Phone'),
      t('Site'),
      t('Teams'),
      t('Role'),
      t('Language'),
    ],
    [
      'Dana Example',
      'dana@example.com',
      'E-101',
      t('Foreman'),
      '604 555 0100',
      t('Yard'),
      t('Day crew'),
      t('supervisor'),
      LANGUAGE_NAMES[t.language],
    ],
    ['Lee Example', '', 'E-102', t('Labourer'), '', t('Yard'), t('Day crew'), t('worker'), ''],
  ],
  arrange,
  lock: lockPeople,
  plan,
};
