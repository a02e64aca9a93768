import { stat } from 'node:fs/promises';
import { MAX_IMPORT_BYTES, MB, type ImportKind } from '@safety/contract';
import { MINUTE } from '@safety/domain';
import { phrase } from '@safety/language';
import { fileTypeFromFile } from 'file-type';
import { ProcessPool, TooMuchWork } from '../../../core/process-pool';
import { BadFile, overLimit } from './bad-file';
import type { Sheet, SheetRow } from './header-row';
import type { FileToRead, ReaderMessage } from './sheet-reader';

const reader = new ProcessPool<FileToRead, ReaderMessage>(1, {
  name: 'sheet-reader',
  besideUrl: import.meta.url,
  timeLimitMs: 5 * MINUTE,
});

async function formatOf(path: string): Promise<FileToRead['format']> {
  const { ext = '', mime = '' } = (await fileTypeFromFile(path)) ?? {};
  if (ext === 'zip' || /^xl[st][xm]$/.test(ext)) return 'xlsx';
  if (ext === 'cfb') {
    throw new BadFile('This is an old XLS file, or has a password. Save it as plain XLSX or CSV.');
  }
  // Other formats' marks are so short that a text may begin with one by chance.
  if (/pdf|png|jpeg|webp|document|gzip|apple/.test(mime)) {
    const reason =
      'This is not a CSV or XLSX file. Save it as one of those. Its format is {{kind}}.';
    throw new BadFile(phrase(reason, { kind: ext.toUpperCase() }));
  }
  return 'csv';
}

/**
 * A file's sheets, as text, without the empty ones. Another process reads it, so that no file can
 * hold up a check-in or use up the server's memory.
 */
export async function readSheets(kind: ImportKind, path: string): Promise<Sheet[]> {
  const { size } = await stat(path);
  if (size > MAX_IMPORT_BYTES) throw overLimit(MAX_IMPORT_BYTES / MB, 'megabytes');
  const file = { kind, path, format: await formatOf(path) };

  const sheets = new Map<string, SheetRow[]>();
  function onPart(message: ReaderMessage): boolean {
    if ('refusal' in message) return true;
    const { name, rows } = message.part;
    if (!sheets.get(name)?.push(...rows) && rows.length > 0) sheets.set(name, rows);
    return message.last;
  }
  const last = await reader.ask(file, { onPart }).catch((error: unknown) => {
    const tooMuch = 'The file takes too long or too much memory to read. Save one sheet as CSV.';
    throw error instanceof TooMuchWork ? new BadFile(tooMuch, true) : error;
  });
  // The process waits for the file's next preview, unless it now holds much memory.
  if (size > MB) reader.dismissIdle();
  if ('refusal' in last) throw new BadFile(last.refusal, last.tooLarge);
  if (sheets.size === 0) throw new BadFile('The file is empty.');
  return [...sheets].map(([name, rows]) => ({ name, rows }));
}
