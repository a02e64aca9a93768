import { MB } from '@safety/contract';
import type { Transfer } from '@safety/sync';

/** The most that a lost signal costs. */
const PART_BYTES = 8 * MB;

interface Part extends Transfer {
  start: number;
  size: number;
}

/** The transfers that fetch what comes after the first `held` bytes of a file. */
export function* partsAfter(held: number, total: number, whole: Transfer): Generator<Part> {
  for (let start = held; start < total; start += PART_BYTES) {
    const size = Math.min(PART_BYTES, total - start);
    const url = `${whole.url}?start=${start}&length=${size}`;
    yield { ...whole, start, size, url, onProgress: (bytes) => whole.onProgress(start + bytes) };
  }
}
