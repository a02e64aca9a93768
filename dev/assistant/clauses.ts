import { foldText } from '@safety/domain';
import type { Vocabulary } from './vocabulary';

export interface Clause {
  /** As it was written. */
  text: string;
  negated: boolean;
}

export const plain = (text: string): string => foldText(text).replaceAll('’', "'").trim();

/** Enough to make "brakes" meet "brake", "injured" "injury", and "eléctrica" "eléctrico". */
const stem = (word: string): string => word.replace(/(?<=\p{L}{3})(ing|ed|[aeoy]*s?)$/u, '');

/** The stems of the words that carry meaning, in order. What is in brackets is left out. */
export function stemsOf(text: string, { filler }: Vocabulary): string[] {
  const words = plain(text.replace(/\(.*?\)/g, '')).match(/[\p{L}\d]+/gu) ?? [];
  return words.filter((word) => !filler.test(word)).map(stem);
}

export const sentencesOf = (text: string): string[] =>
  text.split(/[;!\n]|\.(?!\d)|\?(?!\s*:)/).filter((sentence) => sentence.trim());

/** A negation runs on through a list that ends in "or", as in "no welding, digging or lifting". */
export function clausesOf(sentence: string, words: Vocabulary): Clause[] {
  return sentence.split(words.but).flatMap((part) => {
    const texts = part.split(/,(?!\d)/).map((text) => text.trim());
    const first = texts.findIndex((text) => words.negation.test(plain(text)));
    const listEnd = texts.findLastIndex((text) => words.or.test(text));
    return texts.map((text, n) => ({
      text,
      negated: words.negation.test(plain(text)) || (first >= 0 && first < n && n <= listEnd),
    }));
  });
}
