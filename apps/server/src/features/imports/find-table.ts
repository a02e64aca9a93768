import type { ImportKind } from '@safety/contract';
import { Unclear } from './question';
import { findHeaderRow, type Sheet, type SheetRow } from './sheets/header-row';
import { dateFieldOf, recognise } from './sheets/headings';
import { MAX_ROWS } from './sheets/read-sheets';
import { overLimit, Unreadable } from './sheets/unreadable';

export interface Grid {
  headings: string[];
  /** How many cells the row of headings has, empty ones too. */
  span: number;
  rows: SheetRow[];
}

function chooseSheet(kind: ImportKind, sheets: Sheet[], chosen: string | undefined): Sheet {
  // A cover page or a page of instructions is no reason to ask.
  const tables = sheets.filter(({ rows }) => rows.length > 1 && findHeaderRow(kind, rows).known);
  const likely = tables.length > 0 ? tables : sheets;
  const [sheet, another] = chosen ? sheets.filter(({ name }) => name === chosen) : likely;
  if (sheet && !another) return sheet;
  if (!sheets[0]?.name) throw new Unreadable('A CSV file has no sheets to choose from.');
  throw new Unclear({
    id: 'sheet',
    message: `Which sheet has the ${kind}?`,
    options: sheets.map(({ name }) => ({ label: name, answer: { sheet: name } })),
  });
}

/** A matrix may name each certificate once, above a pair of columns such as Issued and Expires. */
function stacked(upper: string[] = [], lower: string[] = []): string[] | undefined {
  const dated = lower.flatMap((cell, index) => (dateFieldOf(cell) ? [index] : []));
  const named = lower.some((cell) => recognise('certificates', cell)?.field === 'certificate');
  if (named || !upper[dated[0] ?? -1]) return undefined;
  let above = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    above = upper[index] || above;
    return dated.includes(index) ? `${above} ${lower[index]}` : lower[index] || upper[index] || '';
  });
}

const isComment = ({ cells }: SheetRow): boolean =>
  cells.length === 1 && /^#\s/.test(cells[0] ?? '');
const isTotal = ({ cells }: SheetRow): boolean =>
  /^(grand |sub-?)?totals?:?$/i.test(cells.find(Boolean) ?? '');

/** The headings and the rows of records, without what people write around them. */
export function findTable(kind: ImportKind, sheets: Sheet[], chosen: string | undefined): Grid {
  const all = chooseSheet(kind, sheets, chosen).rows.filter((row) => !isComment(row));
  const { index } = findHeaderRow(kind, all);
  const { cells = [], span = 0 } = all[index] ?? {};
  // An export has one row of headings, and a row with a record id is no total.
  const idAt = cells.findIndex((cell) => recognise(kind, cell)?.field.endsWith('Id'));
  const stack = (top: number): string[] | undefined =>
    kind === 'certificates' && idAt < 0 ? stacked(all[top]?.cells, all[top + 1]?.cells) : undefined;
  const repeatsHeadings = (row: SheetRow): boolean =>
    row.cells.length === cells.length && row.cells.every((cell, at) => cell === cells[at]);

  const rows = all
    .slice(index + (stack(index) ? 2 : 1))
    .filter((row) => (row.cells[idAt] || !isTotal(row)) && !repeatsHeadings(row));
  if (rows.length === 0) throw new Unreadable('The file has no rows under its headings.');
  if (rows.length > MAX_ROWS) throw overLimit(MAX_ROWS, 'rows');
  return { headings: stack(index) ?? stack(index - 1) ?? cells, span, rows };
}
