import { stat } from 'node:fs/promises';
import { MAX_IMPORT_BYTES, MB, type ImportKind } from '@safety/contract';
import { MINUTE } from '@safety/domain';
import { phrase } from '@safety/language';
import { fileTypeFromFile } from 'file-type';
import { forkModule } from '../../../core/fork-module';
import type { Sheet, SheetRow } from './header-row';
import type { ReaderMessage } from './sheet-reader';
import { overLimit, BadFile } from './bad-file';

export const MAX_ROWS = 200_000;

async function formatOf(path: string): Promise<'csv' | 'xlsx'> {
  const { size } = await stat(path);
  if (size > MAX_IMPORT_BYTES) throw overLimit(MAX_IMPORT_BYTES / MB, 'megabytes');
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
  const args = [kind, await formatOf(path), path, String(MAX_ROWS)];
  const reader = forkModule('sheet-reader', import.meta.url, { args, timeout: 5 * MINUTE });
  const sheets = new Map<string, SheetRow[]>();
  await new Promise<void>((resolve, reject) => {
    reader.on('message', (message: ReaderMessage) => {
      if ('refusal' in message) return reject(new BadFile(message.refusal, message.tooLarge));
      const { name, rows } = message.part;
      if (!sheets.get(name)?.push(...rows) && rows.length > 0) sheets.set(name, rows);
      if (message.last) resolve();
    });
    reader.on('error', reject).on('close', (code, signal) => {
      const tooMuch = 'The file takes too long or too much memory to read. Save one sheet as CSV.';
      reject(signal ? new BadFile(tooMuch, true) : new Error(`The reader ended with ${code}.`));
    });
  });
  if (sheets.size === 0) throw new BadFile('The file is empty.');
  return [...sheets].map(([name, rows]) => ({ name, rows }));
}
