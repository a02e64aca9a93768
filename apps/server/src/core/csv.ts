import { Readable } from 'node:stream';
import type { Cell, RowBatches } from './cells';
import type { Download } from './http/route';

/** Text that a spreadsheet would run. Its own apostrophes count, so that a reader can always drop one. */
const FORMULA = /^('*[=+\-@＝＋－＠]|[\t\r])/;
/** Where a decimal is written with a comma, Excel splits cells at semicolons. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

function fieldOf(cell: Cell): string | number {
  if (typeof cell === 'number') return cell;
  if (typeof cell !== 'string') return cell?.date ?? '';
  const text = FORMULA.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

async function* chunksOf(batches: RowBatches): AsyncIterable<string> {
  yield '\ufeff';
  for await (const rows of batches) {
    yield rows.map((row) => `${row.map(fieldOf).join()}\r\n`).join('');
  }
}

/** A CSV file that Excel opens with its accents intact, and in which no text runs as a formula. */
export function csvOf(batches: RowBatches): Download {
  return {
    stream: Readable.from(chunksOf(batches), { objectMode: false }),
    type: 'text/csv; charset=utf-8',
  };
}
