import { foldText, matcherFor } from '../text/search';

interface Spelled {
  name: string;
  spellings: readonly string[];
}

/** What is left of a name without letter case, accents, punctuation and spaces. */
export function spellingKey(name: string): string {
  return foldText(name.normalize('NFKC')).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function spellingsOf({ name, spellings }: Spelled): string[] {
  return [name, ...spellings];
}

/** Finds the type that a certificate of some name has. */
export function typeFinder<Type extends Spelled>(
  types: readonly Type[],
): (name: string) => Type | undefined {
  const byKey = new Map(
    types.flatMap((type) => spellingsOf(type).map((spelling) => [spellingKey(spelling), type])),
  );
  return (name) => byKey.get(spellingKey(name));
}

/** The types that someone who has typed this much may mean. */
export function suggestTypes<Type extends Spelled>(types: readonly Type[], typed: string): Type[] {
  const key = spellingKey(typed);
  const hasWords = matcherFor(typed);
  return types.filter((type) =>
    spellingsOf(type).some((spelling) => {
      const known = spellingKey(spelling);
      return known.includes(key) || key.startsWith(known) || hasWords(foldText(spelling));
    }),
  );
}
