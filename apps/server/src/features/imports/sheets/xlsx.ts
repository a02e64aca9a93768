import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { overLimit } from './bad-file';

const MAX_UNPACKED_MB = 200;

/**
 * read-excel-file takes an error such as #N/A for an empty cell, which would turn an unknown expiry
 * into none; and it knows only one of the two spellings of a workbook that counts days from 1904.
 */
function mend(xml: Uint8Array): Buffer<ArrayBuffer> {
  const text = Buffer.from(xml.buffer, xml.byteOffset, xml.length)
    .toString('latin1')
    .replace(/(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g, '$1str')
    .replace(/(<(?:\w+:)?workbookPr\s[^<>]*?\bdate1904=["'])true/, '$11');
  return Buffer.from(text, 'latin1');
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
  for (const [name, xml] of Object.entries(parts)) parts[name] = mend(xml);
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

export async function* readXlsx(bytes: Buffer): AsyncIterable<[sheet: string, cells: string[]]> {
  for (const { sheet, data } of await readExcelFile(Buffer.from(unpackAndMend(bytes).buffer))) {
    for (const cells of data) yield [sheet, cells.map(textOf)];
  }
}
