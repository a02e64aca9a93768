import type { ImportChoices } from '@safety/contract';
import { spellingKey } from '@safety/domain';
import { askWhatDatesAre, Unclear } from '../question';
import { WHO_FIELDS } from '../roster';
import { readDate } from '../sheets/dates';
import { isAboutThePerson, matrixHeading } from '../sheets/headings';
import { Unreadable } from '../sheets/unreadable';
import type { Column, Table } from '../table';

/** Where a row has one certificate. A list has one such slot, and a matrix one for each heading. */
export interface Slot {
  /** In a matrix. */
  name?: string;
  issuedOn?: Column;
  expiresOn?: Column;
}

const FIELD_OF = { completion: 'issuedOn', expiry: 'expiresOn' } as const;

function arrangeMatrix(table: Table): void {
  const hasDates = (column: Column): boolean =>
    table.sample(column).some((cell) => typeof readDate(cell) !== 'string');
  const listed = table.column('certificate');
  // In a matrix, "Licence" is a certificate's name.
  if (listed && (listed.fixed || !hasDates(listed) || table.column('expiresOn'))) return;
  const across = [...table.open(), ...(listed ? [listed] : [])].filter(
    ({ heading }) => spellingKey(heading) && !isAboutThePerson(heading),
  );
  if (!across.some(hasDates) && table.column('issuedOn', 'expiresOn')) return;
  for (const column of table.columns) {
    if (across.includes(column)) column.field = 'matrix';
    else if (!column.fixed && !WHO_FIELDS.includes(column.field)) column.field = 'ignored';
  }
}

export function arrange(table: Table, { datesAre }: ImportChoices): void {
  if (!table.column(...WHO_FIELDS)) table.askFor('person', "the people's names");
  // A column headed just "Name" is the certificate's if another names the person, and else may be.
  const plain = table.columns.find(({ heading, fixed }) => !fixed && /^name$/i.test(heading));
  if (plain?.field === 'ignored' && !table.column('certificate')) plain.field = 'certificate';
  arrangeMatrix(table);
  if (table.column('matrix')) return;
  if (!table.column('certificate')) {
    if (plain && table.column('email', 'employeeNumber', 'lastName')) plain.field = 'ignored';
    table.askFor('certificate', "the certificates' names");
  }

  const bare = table.open().find(({ heading }) => /^(date|fecha)$/.test(spellingKey(heading)));
  if (bare && !table.column('issuedOn')) {
    const meaning = table.column('expiresOn') ? 'completion' : datesAre;
    if (!meaning) throw new Unclear(askWhatDatesAre(bare.heading));
    bare.field = FIELD_OF[meaning];
  }
  // An expiry under a heading that is not known must not be taken for no expiry.
  const mayBeExpiry = (column: Column): boolean =>
    table.sample(column).some((cell) => /\d/.test(cell));
  if (table.column('expiresOn')) return;
  if (table.open().some(mayBeExpiry)) table.askFor('expiresOn', 'the expiry dates', 'None of them');
  if (!table.column('issuedOn')) table.askFor('issuedOn', 'the issue or expiry dates');
}

/** Also names a heading whose dates could be either kind, if that has not been answered. */
export function slotsOf(
  table: Table,
  { datesAre }: ImportChoices,
): { slots: Slot[]; unclear?: string } {
  const slots = new Map<string, Slot>();
  let unclear: string | undefined;
  for (const column of table.columns.filter(({ field }) => field === 'matrix')) {
    const { name, holds } = matrixHeading(column.heading);
    if (!holds && !datesAre) unclear ??= column.heading;
    const field = holds ?? FIELD_OF[datesAre ?? 'completion'];
    const slot = slots.get(spellingKey(name)) ?? { name };
    if (slot[field]) {
      throw new Unreadable(
        `Columns ${slot[field].letter} and ${column.letter} are both for ${name}.`,
      );
    }
    slots.set(spellingKey(name), { ...slot, [field]: column });
  }
  const listed = { issuedOn: table.column('issuedOn'), expiresOn: table.column('expiresOn') };
  return { slots: [...(table.column('certificate') ? [listed] : []), ...slots.values()], unclear };
}
