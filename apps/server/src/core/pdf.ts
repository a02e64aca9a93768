import { once } from 'node:events';
import { Readable } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { ApiError } from '@safety/contract';
import { MINUTE } from '@safety/domain';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';
import type { Download } from './http/route';

const MAX_THREADS = 2;
const MAX_WAITING = 20;
const TIME_LIMIT_MS = 2 * MINUTE;

/**
 * It is copied to another thread, so it holds no functions. Pictures are `data:` URLs, since no
 * address or file is ever opened. The type is IBM Plex Sans, regular or `bold`.
 */
export interface PdfDocument extends Omit<TDocumentDefinitions, 'footer'> {
  /** Goes at the foot of each page, beside its number. */
  footer?: string;
}

let running = 0;
const waiting: (() => void)[] = [];

async function inTurn<T>(work: () => Promise<T>): Promise<T> {
  if (waiting.length >= MAX_WAITING) {
    throw new ApiError(503, 'busy', 'Many PDFs are being made. Try again shortly.');
  }
  if (running < MAX_THREADS) running++;
  else await new Promise<void>((resolve) => waiting.push(resolve));
  try {
    return await work();
  } finally {
    const next = waiting.shift();
    if (next) next();
    else running--;
  }
}

/** pdfmake lays out a whole document without a pause, so each gets a thread of its own. */
export function renderPdf(document: PdfDocument): Promise<Download> {
  return inTurn(async () => {
    const script = new URL('pdf-worker.js', import.meta.url);
    const worker = new Worker(script, { workerData: document, execArgv: [] });
    try {
      const signal = AbortSignal.timeout(TIME_LIMIT_MS);
      const [bytes] = (await once(worker, 'message', { signal })) as [Uint8Array];
      return { stream: Readable.from([bytes]), type: 'application/pdf', size: bytes.length };
    } finally {
      await worker.terminate();
    }
  });
}
