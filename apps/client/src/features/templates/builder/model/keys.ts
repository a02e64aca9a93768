import type { DraftField } from '@safety/contract';
import { compileForm, foldText } from '@safety/domain';

const MAX_STEM = 32;
/** A name in a formula that is not a function's. */
const NAME = /\b[a-z_]\w*\b(?!\s*\()/gi;
const FUNCTIONS = ['sum', 'round'];
/** Latin letters that are more than a plain one with an accent. */
const SPELLINGS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** A label without Latin letters is keyed by its type. */
function stemOf({ label, type }: Pick<DraftField, 'label' | 'type'>): string {
  const plain = foldText(label.normalize('NFKC'))
    .replace(/['’]/g, '')
    .replace(/./gu, (letter) => SPELLINGS[letter] ?? letter);
  // Starting at a letter also drops a paper form's numbering, as in "3. Brakes".
  const words = plain.replace(/^[^a-z]+/, '').match(/[a-z\d]+/g) ?? [type];
  const stem = words.join('_');
  return stem.length > MAX_STEM ? stem.slice(0, MAX_STEM + 1).replace(/_[^_]*$/, '') : stem;
}

const isAllowed = (key: string): boolean =>
  !FUNCTIONS.includes(key) &&
  !compileForm([{ key, label: key, type: 'text', required: false }]).problems;

export function keyFor(
  field: Pick<DraftField, 'label' | 'type'>,
  taken: ReadonlySet<string>,
): string {
  const stem = stemOf(field);
  let key = stem;
  for (let count = 2; taken.has(key) || !isAllowed(key); count++) key = `${stem}_${count}`;
  return key;
}

/**
 * Names in formulas count as taken. Otherwise a label that passes through such a name while it is
 * typed would capture that formula, and carry it along.
 */
export function keysInUse(fields: readonly DraftField[]): string[] {
  return fields.flatMap(({ key, formula }) => [key, ...(formula.match(NAME) ?? [])]);
}

export const renameIn = (formula: string, renamed: ReadonlyMap<string, string>): string =>
  formula.replace(NAME, (name) => renamed.get(name) ?? name);

export function withKeysRenamed(
  field: DraftField,
  renamed: ReadonlyMap<string, string>,
): DraftField {
  const formula = renameIn(field.formula, renamed);
  return formula === field.formula ? field : { ...field, formula };
}
