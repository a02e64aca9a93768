import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { checkRowsRead, overLimit } from './bad-file';

const MAX_UNPACKED_MB = 200;
const ROW_WITH_A_VALUE = /(?<!>)<\/(?:\w+:)?[vt]>.*?(?:row>|$)/gs;
/** Far more than any field takes, so a cell that is cut to this is still rejected. */
const LONG_TEXT = 100_000;
const LONG_TEXTS = new RegExp(`>[^<>]{${LONG_TEXT}}[^<]*`, 'g');

/** read-excel-file answers only once it has read every row, which takes many times as long. */
function countRows(xml: string): void {
  const rows = xml.matchAll(ROW_WITH_A_VALUE);
  for (let count = 1; !rows.next().done; count++) checkRowsRead(count);
}

/**
 * read-excel-file takes an error such as #N/A for an empty cell, which would turn an unknown expiry
 * into none. It knows only one of the two spellings of a workbook that counts days from 1904. And it
 * stalls on megabytes of spaces or text between two tags.
 */
function mend(xml: string): string {
  return xml
    .replace(/(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g, '$1str')
    .replace(/(<(?:\w+:)?workbookPr\s[^<>]*?\bdate1904=["'])true/, '$11')
    .replace(LONG_TEXTS, (text) => text.replace(/[ \t\r\n]+/g, ' ').slice(0, LONG_TEXT));
}

function unpackAndMend(bytes: Buffer): Uint8Array {
  let size = 0;
  // fflate unpacks no more than the stated size, so the limit holds for a zip that lies.
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      if (size > MAX_UNPACKED_MB * 2 ** 20) throw overLimit(MAX_UNPACKED_MB, 'unpacked');
      return /\.(xml|rels)$/.test(name);
    },
  });
  for (const [name, { buffer, byteOffset, length }] of Object.entries(parts)) {
    const xml = Buffer.from(buffer, byteOffset, length).toString('latin1');
    countRows(xml);
    parts[name] = Buffer.from(mend(xml), 'latin1');
  }
  return zipSync(parts, { level: 0 });
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) {
    return (cell.toJSON() ?? '#NUM!').replace(/T00:00:.*|:\d\d\..*/, '').replace('T', ' ');
  }
  // A spreadsheet shows 15 digits. The rest is the noise of binary fractions.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return typeof cell === 'string' ? cell : typeof cell === 'boolean' ? `${cell}`.toUpperCase() : '';
}

export async function readXlsx(
  bytes: Buffer,
  onRow: (cells: string[], number: number, sheet: string) => void,
): Promise<void> {
  for (const { sheet, data } of await readExcelFile(Buffer.from(unpackAndMend(bytes).buffer))) {
    for (const [index, cells] of data.entries()) onRow(cells.map(textOf), index + 1, sheet);
  }
}
