import type { FieldDef } from '@safety/domain';
import { plain, stemsOf, type Clause } from './clauses';
import type { Vocabulary } from './vocabulary';

/** A key such as `location` often names a field better than its question does. */
const namesOf = ({ label, key }: FieldDef, words: Vocabulary): string[][] =>
  [label, key].map((name) => stemsOf(name, words)).filter((stems) => stems.length > 0);

/** Where the text first has a word of the phrase, or -1 unless it has them all. */
export function placeOf(phrase: string, text: string, words: Vocabulary): number {
  const said = stemsOf(text, words);
  const places = stemsOf(phrase, words).map((stem) => said.indexOf(stem));
  return places.length > 0 ? Math.min(...places) : -1;
}

/** The field whose name has most words in the text; of equals, the one with the fewest left over. */
export function fieldMeant(
  fields: readonly FieldDef[],
  text: string,
  words: Vocabulary,
): FieldDef | undefined {
  const said = new Set(stemsOf(text, words));
  const scored = fields.flatMap((field) =>
    namesOf(field, words).map((stems) => {
      const found = stems.filter((stem) => said.has(stem)).length;
      return { field, score: found + found / stems.length };
    }),
  );
  return scored.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)[0]?.field;
}

/** Reads "Topic: ladders", "the muster point is the gate" and "permit number 4471". */
export function dictated(field: FieldDef, clause: Clause, words: Vocabulary): string | undefined {
  const names = namesOf(field, words).map((stems) => stems.join(' '));
  const tokens = [...clause.text.matchAll(/:|[^\s:]+/g)];
  for (const { 0: token, index } of tokens.slice(1, 15)) {
    const before = clause.text.slice(0, index);
    if (!names.includes(stemsOf(before, words).join(' '))) continue;
    const after = clause.text.slice(index + token.length).trim();
    // After a colon a negation is part of the answer, as in "Control: no smoking".
    if (token === ':') return after;
    if (clause.negated) continue;
    if (words.is.test(plain(token))) return after;
    if (field.label.includes(' ') && plain(before).endsWith(plain(field.label))) {
      return clause.text.slice(index);
    }
  }
  return undefined;
}
