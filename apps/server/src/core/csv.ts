import { Readable } from 'node:stream';
import type { DecimalMark } from '@safety/domain';
import type { Cell, RowBatches } from './cells';
import type { Download } from './http/route';

/** Text that a spreadsheet would run. Its own apostrophes count, so that a reader can always drop one. */
const FORMULA = /^('*[=+\-@＝＋－＠]|[\t\r])/;
/** Where a decimal is written with a comma, Excel splits cells at semicolons. */
const SEPARATORS: Record<DecimalMark, string> = { '.': ',', ',': ';' };
const NEEDS_QUOTES = /[",;\t\r\n]/;

function fieldOf(cell: Cell, mark: DecimalMark): string | number {
  if (typeof cell === 'number') return mark === '.' ? cell : String(cell).replace('.', mark);
  if (typeof cell !== 'string') return cell?.date ?? '';
  const text = FORMULA.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

async function* chunksOf(batches: RowBatches, mark: DecimalMark): AsyncIterable<string> {
  const lineOf = (row: readonly Cell[]): string =>
    `${row.map((cell) => fieldOf(cell, mark)).join(SEPARATORS[mark])}\r\n`;
  yield '\ufeff';
  for await (const rows of batches) {
    yield rows.map(lineOf).join('');
  }
}

/** A CSV file that Excel opens with its accents intact, and in which no text runs as a formula. */
export function csvOf(batches: RowBatches, mark: DecimalMark = '.'): Download {
  return {
    stream: Readable.from(chunksOf(batches, mark), { objectMode: false }),
    type: 'text/csv; charset=utf-8',
  };
}
