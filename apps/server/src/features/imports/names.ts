import { spellingKey } from '@safety/domain';

const GENERATION = /^(jr|sr|ii|iii|iv)\.?$/i;
const DEGREE = /^(phd|md|p\.? ?eng|crsp|csp)\.?$/i;

const isSuffix = (part: string): boolean => GENERATION.test(part) || DEGREE.test(part);

/** Turns "Last, First" around. */
export function firstNameFirst(name: string): string {
  const parts = name.replace(/\s+/g, ' ').split(/ ?, ?/);
  const [last, first, ...more] = parts.filter((part) => !isSuffix(part));
  if (!last || !first || more.length > 0) return parts.join(', ');
  return [first, last, ...parts.filter(isSuffix)].join(' ');
}

export const nameKey = (name: string): string => spellingKey(firstNameFirst(name));

/** A double surname is two words, but Marie-Ève is one: she is not Marie. */
function wordsOf(name: string): string[] {
  const [first = '', ...rest] = firstNameFirst(name).split(/[\s,]+/, 20);
  return [first, ...rest.flatMap((word) => word.split('-', 3))]
    .map(spellingKey)
    .filter((word) => word && !DEGREE.test(word));
}

/** The same name, but for words that are left out or cut to their initial. */
const isWithin = (some: string[], all: string[]): boolean =>
  some.every((word, at) => all.includes(word) || word === all[at]?.[0] || word[0] === all[at]);

/**
 * How two names stand to each other. Nothing tells a short form from a relative, as Paul may be
 * Paula's brother, so first names that only begin alike are merely `related`.
 */
export function compareNames(
  one: string,
  other: string,
): 'same' | 'new surname' | 'related' | 'unrelated' {
  if (one === other || nameKey(one) === nameKey(other)) return 'same';
  const [a, b] = [wordsOf(one), wordsOf(other)];
  if (!a.some((word) => b.includes(word))) return 'unrelated';
  if (a.find(isSuffix) !== b.find(isSuffix)) return 'related';
  if (isWithin(a, b) || isWithin(b, a)) return 'same';
  return a[0] === b[0] && a.at(-1) !== b.at(-1) ? 'new surname' : 'related';
}
