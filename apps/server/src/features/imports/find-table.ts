import type { ImportKind } from '@safety/contract';
import type { Sentence } from '@safety/language';
import type { Translate } from '../../core/language';
import { OpenQuestions } from './question';
import { isAside } from './sheets/asides';
import { findHeaderRow, type Sheet, type SheetRow } from './sheets/header-row';
import {
  dateFieldOf,
  isBareDate,
  isResultHeading,
  matrixHeading,
  recognise,
} from './sheets/headings';
import { BadFile, MAX_ROWS, overLimit } from './sheets/bad-file';
import { isDate } from './sheets/words';

export interface Grid {
  headings: string[];
  /** How many cells the row of headings has, empty ones too. */
  span: number;
  rows: SheetRow[];
}

const WHICH_SHEET: Record<ImportKind, Sentence> = {
  people: 'Which sheet has the people?',
  certificates: 'Which sheet has the certificates?',
  assets: 'Which sheet has the assets?',
};

export function chooseSheet(
  t: Translate,
  kind: ImportKind,
  sheets: Sheet[],
  chosen?: string,
): Sheet {
  // A cover page or a page of instructions is no reason to ask.
  const tables = sheets.filter(({ rows }) => rows.length > 1 && findHeaderRow(kind, rows).known);
  const likely = tables.length > 0 ? tables : sheets;
  const [sheet, another] = chosen ? sheets.filter(({ name }) => name === chosen) : likely;
  if (sheet && !another) return sheet;
  if (!sheets[0]?.name) throw new BadFile('A CSV file has no sheets to choose from.');
  throw new OpenQuestions({
    id: 'sheet',
    message: t(WHICH_SHEET[kind]),
    options: sheets.map(({ name }) => ({ label: name, answer: { sheet: name } })),
  });
}

/** A matrix may name each certificate once, above a pair of columns such as Issued and Expires. */
function stacked(upper: string[] = [], lower: string[] = []): string[] | undefined {
  const isDated = (cell = ''): boolean => isBareDate(cell) || dateFieldOf(cell) !== undefined;
  const isPart = (cell = ''): boolean => isDated(cell) || isResultHeading(cell);
  const first = lower.findIndex((cell, index) => upper[index] && isPart(cell));
  const named = lower.some((cell) => recognise('certificates', cell)?.field === 'certificate');
  // A row of records may say "Completed" too.
  if (named || first < 0 || !lower.some(isDated) || lower.some(isDate)) return undefined;
  let above = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    above = upper[index] || above;
    const part = index >= first && isPart(lower[index]);
    return part ? `${above} ${lower[index]}` : lower[index] || upper[index] || '';
  });
}

/** Or it may repeat "Expiry" after each certificate's name. */
function paired(cells: string[]): string[] {
  let name = '';
  return cells.map((cell) => {
    if (dateFieldOf(cell) && cells.indexOf(cell) < cells.lastIndexOf(cell))
      return `${name} ${cell}`;
    name = matrixHeading(cell).name;
    return cell;
  });
}

const isComment = ({ cells }: SheetRow): boolean =>
  cells.length === 1 && /^#\s/.test(cells[0] ?? '');

/** The headings and the rows of records, without what people write around them. */
export function findTable(kind: ImportKind, sheet: Sheet): Grid {
  const all = sheet.rows.filter((row) => !isComment(row));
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
    .filter((row) => (row.cells[idAt] || !isAside(kind, row)) && !repeatsHeadings(row));
  if (rows.length === 0) throw new BadFile('The file has no rows under its headings.');
  if (rows.length > MAX_ROWS) throw overLimit(MAX_ROWS, 'rows');
  const single = kind === 'certificates' ? paired(cells) : cells;
  return { headings: stack(index) ?? stack(index - 1) ?? single, span, rows };
}
