import { phrase } from '@safety/language';
import type { Words } from '../../../core/language';

/** Refuses the whole file. Its words name the cause. */
export class BadFile extends Error {
  constructor(
    readonly words: Words,
    readonly tooLarge = false,
  ) {
    super();
  }
}

const LIMITS = {
  megabytes: 'The file is over the limit of {{max}} MB. Import it in parts.',
  unpacked: 'The file is over the limit of {{max}} MB unpacked. Import it in parts.',
  rows: 'The file is over the limit of {{max, number}} rows. Import it in parts.',
  columns: 'The file is over the limit of {{max, number}} columns. Import it in parts.',
  cells: 'The file is over the limit of {{max, number}} cells. Import it in parts.',
  characters: 'The file is over the limit of {{max, number}} characters. Import it in parts.',
  certificates: 'The file is over the limit of {{max, number}} certificates. Import it in parts.',
} as const;

export function overLimit(max: number, unit: keyof typeof LIMITS): BadFile {
  return new BadFile(phrase(LIMITS[unit], { max }), true);
}

export const MAX_ROWS = 200_000;

/** Stops the reading of a sheet. It leaves room for titles and totals, which `findTable` takes out. */
export function checkRowsRead(count: number): void {
  if (count > MAX_ROWS + 1000) throw overLimit(MAX_ROWS, 'rows');
}
