import type { ImportKind } from '@safety/contract';
import { recognise } from './headings';

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  /** Up to the last that is not empty. */
  cells: string[];
  /** How many cells it has with the empty ones at its end. */
  span: number;
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export const HEADER_WITHIN_ROWS = 50;

export interface HeaderRow {
  index: number;
  /** How many fields its cells name. */
  known: number;
  filled: number;
}

export const bestFirst = (a: HeaderRow, b: HeaderRow): number =>
  b.known - a.known || b.filled - a.filled;

/** "Completed" and "Due" by themselves are a legend, or the lower of two rows of headings. */
function fieldsNamed(kind: ImportKind, cells: string[]): number {
  const fields = new Set(cells.flatMap((cell) => recognise(kind, cell)?.field ?? []));
  return [...fields].every((field) => field.endsWith('On')) ? 0 : fields.size;
}

/** The row that names the most fields. If none names any, the first that is no mere title. */
export function findHeaderRow(
  kind: ImportKind,
  rows: readonly Pick<SheetRow, 'cells'>[],
): HeaderRow {
  const candidates = rows.slice(0, HEADER_WITHIN_ROWS).map(({ cells }, index) => ({
    index,
    known: fieldsNamed(kind, cells),
    filled: cells.filter(Boolean).length,
  }));
  const widest = Math.max(...candidates.map(({ filled }) => filled));
  const firstWide = candidates.find(({ filled }) => filled > widest / 2);
  // One word proves little: "Employee" may be a value, and "Name:" a label above the table.
  const named = candidates.filter((row) => row.known > 1 || (row.known && row === firstWide));
  return (
    named.sort(bestFirst)[0] ??
    candidates.find(({ known }) => known) ??
    firstWide ?? { index: 0, known: 0, filled: 0 }
  );
}
