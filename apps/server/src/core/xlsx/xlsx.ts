import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { EXPORT_TYPES } from '@safety/contract';
import type { Sentence } from '@safety/language';
import { ZipFile } from 'yazl';
import type { RowBatches } from '../cells';
import type { Download } from '../http/route';
import type { Translate } from '../language';
import { SHEET_END, sheetPath, sheetStart, workbookParts } from './parts';
import { rowXml, widthsOf } from './rows';

const ROWS_IN_A_SHEET = 2 ** 20;
/** Excel takes 31 characters, and a later sheet adds its number. */
const MAX_NAME_LENGTH = 28;

async function fill(
  zip: ZipFile,
  t: Translate,
  name: Sentence,
  batches: RowBatches,
  signal: AbortSignal,
): Promise<void> {
  let sheet: PassThrough | undefined;
  let [top, sheets, number] = ['', 0, 0];
  for await (const rows of batches) {
    let xml = '';
    for (const row of rows) {
      if (!sheet || number === ROWS_IN_A_SHEET) {
        const isHeadings = !sheet;
        if (isHeadings) top = sheetStart(widthsOf(rows)) + rowXml(row, 1, t);
        sheet?.end(xml + SHEET_END);
        sheet = new PassThrough();
        zip.addReadStream(sheet, `xl/${sheetPath(++sheets)}`, { compressionLevel: 3 });
        [xml, number] = [top, 1];
        if (isHeadings) continue;
      }
      xml += rowXml(row, ++number, t);
    }
    if (sheet?.write(xml) === false) await once(sheet, 'drain', { signal });
    signal.throwIfAborted();
  }
  sheet?.end(SHEET_END);
  const parts = workbookParts(t(name).slice(0, MAX_NAME_LENGTH), sheets);
  for (const [path, xml] of Object.entries(parts)) {
    zip.addBuffer(Buffer.from(xml), path);
  }
  zip.end();
}

/**
 * A workbook that is written as it is read. The first row has the headings, and rows that one sheet
 * cannot hold go on in the next. `name` is the sheet's, and is not escaped.
 */
export function xlsxOf(t: Translate, name: Sentence, batches: RowBatches): Download {
  const zip = new ZipFile();
  const stream = zip.outputStream as Readable;
  const left = new AbortController();
  const fail = (error: Error): unknown => stream.destroy(error);
  stream.once('close', () => left.abort());
  zip.on('error', fail);
  fill(zip, t, name, batches, left.signal).catch(fail);
  return { stream, type: EXPORT_TYPES.xlsx };
}
