import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { EXPORT_TYPES } from '@safety/contract';
import { ZipFile } from 'yazl';
import type { RowBatches } from '../cells';
import type { Download } from '../http/route';
import { SHEET_END, sheetPath, sheetStart, workbookParts } from './parts';
import { rowXml, widthsOf } from './rows';

const ROWS_IN_A_SHEET = 2 ** 20;

async function fill(
  zip: ZipFile,
  name: string,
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
        if (isHeadings) top = sheetStart(widthsOf(rows)) + rowXml(row, 1);
        sheet?.end(xml + SHEET_END);
        sheet = new PassThrough();
        zip.addReadStream(sheet, `xl/${sheetPath(++sheets)}`, { compressionLevel: 3 });
        [xml, number] = [top, 1];
        if (isHeadings) continue;
      }
      xml += rowXml(row, ++number);
    }
    if (sheet?.write(xml) === false) await once(sheet, 'drain', { signal });
    signal.throwIfAborted();
  }
  sheet?.end(SHEET_END);
  for (const [path, xml] of Object.entries(workbookParts(name, sheets))) {
    zip.addBuffer(Buffer.from(xml), path);
  }
  zip.end();
}

/**
 * A workbook that is written as it is read. The first row has the headings, and rows that one sheet
 * cannot hold go on in the next. `name` is the sheet's, and is not escaped.
 */
export function xlsxOf(name: string, batches: RowBatches): Download {
  const zip = new ZipFile();
  const stream = zip.outputStream as Readable;
  const left = new AbortController();
  const fail = (error: Error): unknown => stream.destroy(error);
  stream.once('close', () => left.abort());
  zip.on('error', fail);
  fill(zip, name, batches, left.signal).catch(fail);
  return { stream, type: EXPORT_TYPES.xlsx };
}
