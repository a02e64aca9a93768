// pdfmake lays out a whole document without a pause, so that is done in other processes.
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { Refusal } from '../http/refusals';
import type { Download } from '../http/route';
import type { PdfDocument } from './document';
import { Pool } from './pool';

const MAX_WAITING = 20;

const singles = new Pool(2);

/** For documents by the thousand. No single one waits behind them, and they leave a core free. */
export const bulkPdfs = new Pool(Math.max(1, Math.min(4, availableParallelism() - 1)));

/** One document, that somebody is waiting for. */
export async function renderPdf(document: PdfDocument): Promise<Download> {
  if (singles.waiting >= MAX_WAITING) {
    throw new Refusal(503, 'busy', 'Many PDFs are being made. Try again shortly.');
  }
  const { bytes } = await singles.render(document);
  return { stream: Readable.from([bytes]), type: 'application/pdf', size: bytes.length };
}
