import type { ImportField, User } from '@safety/contract';
import { phrase } from '@safety/language';
import { selectUsers } from '../people';
import type { ImportJob } from './importer';
import { Rejection } from './ledger';
import { closest, codeKey, Lookup, withRecordId } from './lookup';
import { compareNames, firstNameFirst, nameKey } from './names';
import type { SheetRow } from './sheets/header-row';
import type { Table } from './table';

export const NAME_FIELDS: ImportField[] = ['person', 'lastName', 'firstName'];
export const WHO_FIELDS: ImportField[] = ['email', 'employeeNumber', ...NAME_FIELDS, 'personId'];

/** What a row says of who someone is. */
export interface Who {
  id: string;
  name: string;
  email: string;
  employeeNumber: string;
}

const PEOPLE_AT_ONCE = 5000;
export const NO_VALUE =
  /^(n\/[ad]|na|null|none|s\/[on]|aucune?|sans objet|ningun[oa]|no aplica|\p{Pd}+)$/iu;

/** A cell's text, or nothing where a person has typed "n/a" or the like. */
export function valueIn(table: Table, row: SheetRow, field: ImportField): string {
  const text = table.text(row, field);
  return NO_VALUE.test(text) && !table.isExported(row) ? '' : text;
}

export function whoIn(table: Table, row: SheetRow): Who {
  const text = (field: ImportField): string => table.text(row, field);
  const code = (field: ImportField): string => valueIn(table, row, field);
  const [whole, first] = [code('person'), text('firstName')];
  const last = `${text('lastName')} ${code('secondSurname')}`.trim();
  // Beside a first name or a surname alone, "Name" may be the other half.
  const half = first || last;
  const hasHalf = whole !== half && ` ${whole.replaceAll(',', ' ')} `.includes(` ${half} `);
  const isWhole = whole && !(first && last) && (!half || hasHalf);
  const spelled = table.isExported(row) ? whole : firstNameFirst(whole);
  const halves = first ? [first, last || whole] : [whole, last];
  return {
    id: text('personId').toLowerCase(),
    name: isWhole ? spelled : halves.join(' ').trim(),
    email: code('email').toLowerCase(),
    employeeNumber: code('employeeNumber'),
  };
}

/** The cell to point at when a row's person is not found. */
export function whoField(table: Table, row: SheetRow): ImportField | undefined {
  return WHO_FIELDS.find((field) => table.text(row, field).replace(NO_VALUE, ''));
}

/**
 * Whether a row's name may be that of the person whom its address or number finds. With `renames`,
 * a surname may be new. A first name may be only if address and number both agree.
 */
function mayBe({ name, email, employeeNumber }: Who, user: User, renames: boolean): boolean {
  const likeness = name ? compareNames(name, user.name) : 'same';
  if (likeness === 'same') return true;
  if (likeness === 'unrelated') return false;
  const agreeing = [
    [email, user.email],
    [codeKey(employeeNumber), codeKey(user.employeeNumber)],
  ].flatMap(([a, b]) => (a && b ? a === b : []));
  return (
    agreeing.every(Boolean) && (agreeing.length === 2 || (renames && likeness === 'new surname'))
  );
}

/** The organization's people, by each thing that a spreadsheet knows them by. */
export class Roster {
  readonly byId = new Map<string, User>();
  private readonly byEmail = new Lookup<User>();
  private readonly byNumber = new Lookup<User>();
  private readonly byName = new Lookup<User>();

  private constructor(
    private readonly orgId: string,
    readonly nameField: ImportField,
  ) {}

  static async read({ context, table, ledger }: ImportJob): Promise<Roster> {
    const roster = new Roster(context.orgId, table.column(...NAME_FIELDS)?.field ?? 'person');
    const [emails, names] = [table.column('email'), table.column(...NAME_FIELDS)];
    const query = selectUsers(context).orderBy('id').limit(PEOPLE_AT_ONCE);
    for (let page = await query.execute(); page.length > 0;) {
      await ledger.each(page, (user) => {
        roster.byId.set(user.id, user);
        roster.byNumber.add(codeKey(user.employeeNumber), user);
        if (emails) roster.byEmail.add(user.email ?? '', user);
        if (names && !user.anonymous) roster.byName.add(nameKey(user.name), user);
      });
      page = await query.where('id', '>', page.at(-1)?.id ?? '').execute();
    }
    return roster;
  }

  /** By record id, e-mail address or employee number. */
  identify(who: Who, renames = true): User | undefined {
    const { id, email, employeeNumber } = who;
    const numbered = this.byNumber.get(codeKey(employeeNumber));
    const [byNumber, second] = closest(numbered, employeeNumber, (user) => user.employeeNumber);
    const [byEmail] = this.byEmail.get(email);
    const byId = withRecordId(this.byId, this.orgId, id);
    const found = byId ?? byEmail ?? byNumber;
    // A shared address or a slip of one digit must not put one person's records under another's name.
    const isOther = (user: User): boolean =>
      user !== found ||
      (!byId && (!mayBe(who, user, renames || user === byEmail) || this.isRelative(who, user)));
    if (byEmail && isOther(byEmail)) {
      throw new Rejection(
        'email',
        phrase('This is the address of {{name}}.', { name: byEmail.name }),
      );
    }
    if (second) throw new Rejection('employeeNumber', 'More than one person has such a number.');
    if (byNumber && isOther(byNumber)) {
      const reason = phrase('This is the employee number of {{name}}.', { name: byNumber.name });
      throw new Rejection('employeeNumber', reason);
    }
    return found;
  }

  /** José Luis García may be José García, unless he has another number or is on the roster himself. */
  private isRelative({ name, employeeNumber }: Who, user: User): boolean {
    if (!name || name === user.name || nameKey(name) === nameKey(user.name)) return false;
    return employeeNumber && user.employeeNumber
      ? codeKey(employeeNumber) !== codeKey(user.employeeNumber)
      : this.byName.get(nameKey(name)).length > 0;
  }

  /** The only person of this name who has no other address or number. */
  byNameAlone({ name, email, employeeNumber }: Who): User | undefined {
    const fits = this.byName
      .get(nameKey(name))
      .filter((user) => !(email && user.email) && !(employeeNumber && user.employeeNumber));
    if (fits.length < 2) return fits[0];
    const reason = '{{count}} people have this name. Give an e-mail address or employee number.';
    throw new Rejection(this.nameField, phrase(reason, { count: fits.length }));
  }

  find(who: Who): User | undefined {
    return this.identify(who, false) ?? this.byNameAlone(who);
  }
}
