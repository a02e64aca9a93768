/** Text without letter case or accents, for comparing with what someone types. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A test for folded text that has every word of `search`, in any order. */
export function matcherFor(search: string): (folded: string) => boolean {
  const words = foldText(search).split(/\s+/);
  return (folded) => words.every((word) => folded.includes(word));
}
