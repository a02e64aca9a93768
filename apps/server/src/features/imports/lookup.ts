/** Records by a key that several may share. An empty key finds none. */
export class Lookup<T> {
  private readonly all = new Map<string, T[]>();

  add(key: string, record: T): void {
    if (key && !this.all.get(key)?.push(record)) this.all.set(key, [record]);
  }

  get(key: string): readonly T[] {
    return this.all.get(key) ?? [];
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

const plain = (text: string): string => codeKey(text).replace(/\s+/g, ' ').trim();

/** An empty cell changes nothing, and nor does another letter case, spacing or lost zeros. */
export function newer<Stored extends string | null>(
  stored: Stored,
  given: string,
): Stored | string {
  return !given || (stored && plain(stored.normalize()) === plain(given)) ? stored : given;
}
