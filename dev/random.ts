import { createHash } from 'node:crypto';

export interface Random {
  bytes(count: number): Buffer;
  /** A whole number from `min` up to, and not including, `max`. */
  between(min: number, max: number): number;
  oneIn(count: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

/** Choices that are the same for the same seed. */
export function createRandom(seed: string): Random {
  let draws = 0;
  const bytes = (outputLength: number): Buffer =>
    createHash('shake128', { outputLength }).update(`${seed} ${draws++}`).digest();
  const between = (min: number, max: number): number =>
    min + (bytes(4).readUInt32BE() % (max - min));
  return {
    bytes,
    between,
    oneIn: (count) => between(0, count) === 0,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length)] as T,
  };
}
