// A program of its own, to which read-sheets.ts gives one file at a time.
import { readFile } from 'node:fs/promises';
import type { ImportKind } from '@safety/contract';
import type { Words } from '../../../core/language';
import { BadFile, checkRowsRead, overLimit } from './bad-file';
import { cleanCell } from './clean-cell';
import type { Sheet } from './header-row';

export interface FileToRead {
  kind: ImportKind;
  format: 'csv' | 'xlsx';
  path: string;
}

export type ReaderMessage = { part: Sheet; last: boolean } | { refusal: Words; tooLarge: boolean };

const MAX_COLUMNS = 500;
const MAX_CELLS = 5_000_000;
const MAX_CHARACTERS = 50_000_000;
const ROWS_AT_ONCE = 1000;

const send = (message: ReaderMessage): unknown => process.send?.(message);

async function sendRows({ kind, format, path }: FileToRead): Promise<void> {
  let part: Sheet = { name: '', rows: [] };
  const total = { rows: 0, cells: 0, characters: 0 };

  function take(given: string[], number: number, name = ''): void {
    if (name !== part.name || part.rows.length === ROWS_AT_ONCE) {
      if (name !== part.name) total.rows = 0;
      send({ part, last: false });
      part = { name, rows: [] };
    }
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
    checkRowsRead(++total.rows);
  }

  const bytes = await readFile(path);
  if (format === 'csv') (await import('./csv')).readCsv(kind, bytes, take);
  else await (await import('./xlsx')).readXlsx(bytes, take);
  send({ part, last: true });
}

function refuse(error: unknown): void {
  const { words, tooLarge } =
    error instanceof BadFile
      ? error
      : new BadFile('The file is damaged, or is no spreadsheet. Save it again as CSV or XLSX.');
  send({ refusal: words, tooLarge });
}

process.on('message', (file: FileToRead) => void sendRows(file).catch(refuse));
