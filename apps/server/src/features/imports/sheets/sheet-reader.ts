// A program of its own, which read-sheets.ts starts for each file.
import { readFile } from 'node:fs/promises';
import type { ImportKind } from '@safety/contract';
import type { Words } from '../../../core/language';
import type { Sheet } from './header-row';
import { cleanCell } from './clean-cell';
import { overLimit, BadFile } from './bad-file';

export type ReaderMessage = { part: Sheet; last: boolean } | { refusal: Words; tooLarge: boolean };

const MAX_COLUMNS = 500;
const MAX_CELLS = 5_000_000;
const MAX_CHARACTERS = 50_000_000;
const ROWS_AT_ONCE = 1000;

const [kind, format, path = '', maxRows] = process.argv.slice(2);
const send = (message: ReaderMessage): unknown => process.send?.(message);

let part: Sheet = { name: '', rows: [] };
let number = 0;
const total = { rows: 0, cells: 0, characters: 0 };

function take(name: string, given: string[]): void {
  if (name !== part.name || part.rows.length === ROWS_AT_ONCE) {
    if (name !== part.name) number = total.rows = 0;
    send({ part, last: false });
    part = { name, rows: [] };
  }
  number++;
  const cells = given.map(cleanCell);
  // An empty row, or a rule of dashes.
  if (!cells.some((cell) => /[\p{L}\p{N}]/u.test(cell))) return;
  const width = cells.findLastIndex(Boolean) + 1;
  if (width > MAX_COLUMNS) throw overLimit(MAX_COLUMNS, 'columns');
  part.rows.push({ number, cells: cells.slice(0, width), span: cells.length });
  total.cells += width;
  for (const cell of cells) total.characters += cell.length;
  if (total.cells > MAX_CELLS) throw overLimit(MAX_CELLS, 'cells');
  if (total.characters > MAX_CHARACTERS) throw overLimit(MAX_CHARACTERS, 'characters');
  // The exact count, without titles and headings, is checked later.
  if (++total.rows > Number(maxRows) + ROWS_AT_ONCE) throw overLimit(Number(maxRows), 'rows');
}

const bytes = await readFile(path);
try {
  if (format === 'csv') {
    const { readCsv } = await import('./csv');
    readCsv(kind as ImportKind, bytes, (cells) => take('', cells));
  } else {
    const { readXlsx } = await import('./xlsx');
    for await (const [name, cells] of readXlsx(bytes)) take(name, cells);
  }
  send({ part, last: true });
} catch (error) {
  const { words, tooLarge } =
    error instanceof BadFile
      ? error
      : new BadFile('The file is damaged, or is no spreadsheet. Save it again as CSV or XLSX.');
  send({ refusal: words, tooLarge });
}
