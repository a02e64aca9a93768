// A learning system's report also lists those who failed or never began, often with dates.
import { spellingKey } from '@safety/domain';
import { Rejection } from '../ledger';
import type { SheetRow } from '../sheets/header-row';
import { isResultHeading } from '../sheets/headings';
import { isDate, isEarned, isUnearned } from '../sheets/words';
import type { Column, Table } from '../table';

const OF_AN_ENROLMENT = /^(due|start|end|(dated?)?echeance|(fecha(de)?)?vencimiento)(date)?$/;

/** Marks the columns that say whether a certificate was earned. */
export function markResults(table: Table): void {
  for (const column of table.open()) {
    const [{ heading }, cells] = [column, table.sample(column)];
    const ticked = /complet|pass|r[ée]ussi|aprob|acredit/i.test(heading) && cells.some(isEarned);
    const known = cells.filter((cell) => isEarned(cell) || isUnearned(cell));
    const worded = known.length > cells.length / 2 && known.some(isUnearned);
    if ((isResultHeading(heading) || ticked || worded) && !cells.some(isDate)) {
      Object.assign(column, { field: 'earned', fixed: true });
    }
  }
}

export function isCourseReport(table: Table): boolean {
  const completions = /complet/i.test(table.column('issuedOn')?.heading ?? '');
  return table.columns.some(
    (column) =>
      (completions && /^due/i.test(column.heading)) ||
      /enrol|ass?ign|inscrip|score|puntaje|progres/i.test(column.heading) ||
      (column.field === 'earned' &&
        table
          .sample(column)
          .some((cell) => isUnearned(cell) || /^(compl|termin|finaliz)/i.test(cell))),
  );
}

/** In such a report, "Due date" is no expiry and "Start date" no completion. */
export function doubtEnrolmentDates(table: Table): void {
  for (const column of table.columns) {
    if (!column.fixed && OF_AN_ENROLMENT.test(spellingKey(column.heading)))
      column.field = 'ignored';
  }
}

/** What shows that a certificate was earned. */
export interface Evidence {
  issuedOn?: Column;
  results: Column[];
  inReport?: boolean;
}

export function checkEarned({ cells }: SheetRow, { issuedOn, results, inReport }: Evidence): void {
  const dated = issuedOn && cells[issuedOn.index];
  const said = results.filter(({ index }) => cells[index]);
  for (const column of said) {
    const text = cells[column.index] ?? '';
    // With a completion date it is the renewal that is due, and without one the course.
    if (isEarned(text) || (dated && /^((over)?due|en retard|atrasad[oa])$/i.test(text))) continue;
    throw new Rejection(column, 'This does not say passed, completed, valid or expired.');
  }
  if (inReport && issuedOn && !dated) {
    throw new Rejection(issuedOn, 'The course has no completion date.');
  }
}
