import type { ImportChoices } from '@safety/contract';
import { spellingKey } from '@safety/domain';
import { phrase } from '@safety/language';
import { askWhatDatesAre, OpenQuestions } from '../question';
import { WHO_FIELDS } from '../roster';
import { isAboutThePerson, isBareDate, isResultHeading, matrixHeading } from '../sheets/headings';
import { BadFile } from '../sheets/bad-file';
import { isDate } from '../sheets/words';
import type { Column, Table } from '../table';
import { doubtEnrolmentDates, isCourseReport, markResults, type Evidence } from './results';

/** Where a row has one certificate. A list has one such slot, and a matrix one for each heading. */
export interface Slot extends Evidence {
  /** In a matrix. */
  name?: string;
  expiresOn?: Column;
}

const FIELD_OF = { completion: 'issuedOn', expiry: 'expiresOn' } as const;

/** The key of the certificate that a heading such as "First aid status" is about. */
const subjectOf = ({ heading }: Column): string =>
  spellingKey(isResultHeading(heading) ? heading.replace(/[\p{L}/]+\)?$/u, '') : heading);

function arrangeMatrix(table: Table): void {
  const hasDates = (column: Column): boolean => table.sample(column).some(isDate);
  const listed = table.column('certificate');
  // In a matrix, "Licence" is a certificate's name.
  if (listed && (listed.fixed || !hasDates(listed) || table.column('expiresOn'))) return;
  // One "Completion date" for the whole row makes it a list, whatever other dates it has.
  const issued = table.column('issuedOn');
  if (issued && !isAboutThePerson(issued.heading) && !table.column('matrix')) return;
  const across = [...table.open(), ...(listed ? [listed] : [])].filter(
    ({ heading }) => spellingKey(heading) && !isAboutThePerson(heading),
  );
  if (!across.some(hasDates) && table.column('issuedOn', 'expiresOn')) return;
  for (const column of table.columns) {
    if (across.includes(column)) column.field = 'matrix';
    else if (!column.fixed && !WHO_FIELDS.includes(column.field)) column.field = 'ignored';
  }
  const dated = across
    .filter(hasDates)
    .map(({ heading }) => spellingKey(matrixHeading(heading).name));
  for (const column of across) {
    const worded = table.sample(column).length > 0 && !hasDates(column);
    if (worded && dated.includes(subjectOf(column))) column.field = 'earned';
  }
}

export function arrange(table: Table, { datesAre }: ImportChoices): void {
  if (!table.column(...WHO_FIELDS)) table.askFor('person', "the people's names");
  // A column headed just "Name" is the certificate's if another names the person, and else may be.
  const plain = table.columns.find(
    ({ heading, fixed }) => !fixed && /^(name|nom|nombre)$/i.test(heading),
  );
  if (plain?.field === 'ignored' && !table.column('certificate')) plain.field = 'certificate';
  arrangeMatrix(table);
  if (table.column('matrix')) return;
  markResults(table);
  const isReport = isCourseReport(table);
  if (isReport) doubtEnrolmentDates(table);
  if (!table.column('certificate')) {
    if (plain && table.column('email', 'employeeNumber', 'lastName')) plain.field = 'ignored';
    table.askFor('certificate', "the certificates' names");
  }

  const bare = table.open().find(({ heading }) => isBareDate(heading));
  if (bare && !table.column('issuedOn')) {
    const meaning = table.column('expiresOn') ? 'completion' : datesAre;
    if (!meaning) throw new OpenQuestions(askWhatDatesAre(table.t, bare.heading));
    bare.field = FIELD_OF[meaning];
  }
  const others = table.open().some((column) => table.sample(column).some(isDate));
  if (isReport && others && !table.column('issuedOn', 'expiresOn')) {
    table.askFor('issuedOn', 'the completion dates');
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
  const results = table.columns.filter(({ field }) => field === 'earned');
  let unclear: string | undefined;
  for (const column of table.columns.filter(({ field }) => field === 'matrix')) {
    const { name, holds } = matrixHeading(column.heading);
    if (!holds && !datesAre) unclear ??= column.heading;
    const field = holds ?? FIELD_OF[datesAre ?? 'completion'];
    const slot = slots.get(spellingKey(name)) ?? {
      name,
      results: results.filter((result) => subjectOf(result) === spellingKey(name)),
    };
    if (slot[field]) {
      const values = { one: slot[field].letter, other: column.letter, name };
      throw new BadFile(phrase('Columns {{one}} and {{other}} are both for {{name}}.', values));
    }
    slots.set(spellingKey(name), { ...slot, [field]: column });
  }
  const listed = {
    issuedOn: table.column('issuedOn'),
    expiresOn: table.column('expiresOn'),
    results,
    inReport: isCourseReport(table),
  };
  return { slots: [...(table.column('certificate') ? [listed] : []), ...slots.values()], unclear };
}
