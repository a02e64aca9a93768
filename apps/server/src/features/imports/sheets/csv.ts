import type { ImportKind } from '@safety/contract';
import { phrase } from '@safety/language';
import { detect } from 'chardet';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { bestFirst, findHeaderRow, HEADER_WITHIN_ROWS } from './header-row';
import { BadFile } from './bad-file';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_SIZE = 200_000;
const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

/** The separator is the one under which the headings make most sense. */
function separatorOf(kind: ImportKind, text: string): string | undefined {
  const start = text.slice(0, SAMPLE_SIZE);
  const trials = SEPARATORS.map((delimiter) => {
    const options = { delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
    const rows = parse(start, { ...LENIENT, ...options, skip_records_with_empty_values: true });
    return {
      delimiter,
      ...findHeaderRow(
        kind,
        rows.map((cells) => ({ cells })),
      ),
    };
  });
  return trials.sort(bestFirst)[0]?.delimiter;
}

export function readCsv(
  kind: ImportKind,
  bytes: Buffer,
  onRow: (cells: string[], number: number) => void,
): void {
  const text = iconv.decode(bytes, detect(bytes) ?? 'utf8');
  if (text.slice(0, 100).includes('\0') || /^\s*[<{]|^\s*\[\s*[{["]/.test(text.slice(0, 100))) {
    throw new BadFile('This is not a CSV or XLSX file. Save it as one of those.');
  }
  try {
    const delimiter = separatorOf(kind, text);
    parse(text, {
      ...LENIENT,
      delimiter,
      on_record: (cells, read) => void onRow(cells, read.records + read.empty_lines),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new BadFile(phrase('Row {{row}} has a quotation mark that is not closed.', { row }));
  }
}
