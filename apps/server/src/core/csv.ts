import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { Download } from './http/route';

/** Rows as a CSV file that Excel opens with its accents intact, and in which no text runs as a formula. */
export function csvOf(rows: Iterable<readonly string[]>): Download {
  const csv = stringify({
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
  });
  // An error reaches whoever reads the stream.
  return {
    stream: pipeline(Readable.from(rows), csv, () => undefined),
    type: 'text/csv; charset=utf-8',
  };
}
