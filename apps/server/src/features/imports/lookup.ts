import { createHash, randomUUID } from 'node:crypto';
import { cleanCell } from './sheets/clean-cell';

/** `randomUUID` alone answers a chain of pieces, which takes eight times the memory. */
export const newId = (): string => randomUUID().toLowerCase();

/**
 * The id for a new record. One that another organization exported always gets the same, so that
 * later files which name its record id find it.
 */
export function idFor(orgId: string, recordId: string): string {
  if (!recordId) return newId();
  const hash = createHash('sha256')
    .update(orgId + recordId)
    .digest('hex');
  return hash.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function withRecordId<T>(byId: Map<string, T>, orgId: string, id: string): T | undefined {
  return id ? (byId.get(id) ?? byId.get(idFor(orgId, id))) : undefined;
}

/** Records by a key that several may share. An empty key finds none. */
export class Lookup<T> {
  // Most keys have one record, and a list for each would take more memory than the map.
  private readonly first = new Map<string, T>();
  private readonly several = new Map<string, T[]>();

  add(key: string, record: T): void {
    if (!key) return;
    const first = this.first.get(key);
    if (first === undefined) this.first.set(key, record);
    else if (!this.several.get(key)?.push(record)) this.several.set(key, [first, record]);
  }

  get(key: string): readonly T[] {
    const first = this.first.get(key);
    return first === undefined ? [] : (this.several.get(key) ?? [first]);
  }
}

/** A spreadsheet reformats what looks like a number, so 01042, 1,042 and 1042.0 are taken to be one. */
export function codeKey(code: string | null): string {
  const [, digits] = /^(\d+|\d{1,3}(?:[ ,]\d{3})+)(?:\.0+)?$/.exec(code ?? '') ?? [];
  return digits?.replace(/^0+(?=\d)|\D/g, '') ?? code?.toLowerCase() ?? '';
}

/** Of those that a code finds, the ones that spell it exactly, if any do. */
export function closest<T>(
  found: readonly T[],
  code: string,
  codeOf: (record: T) => string | null,
): readonly T[] {
  const exact = found.length > 1 ? found.filter((record) => codeOf(record) === code) : [];
  return exact.length > 0 ? exact : found;
}

/** What is left of a text however a spreadsheet has kept it. */
export const plain = (text: string): string =>
  codeKey(cleanCell(text)).replace(/^'+/, '').replace(/\s+/g, ' ');

/** An empty cell changes nothing, and nor does another letter case, spacing or lost zeros. */
export function overwrite<Stored extends string | null>(
  stored: Stored,
  given: string,
): Stored | string {
  return !given || given === stored || (stored && plain(stored) === plain(given)) ? stored : given;
}
