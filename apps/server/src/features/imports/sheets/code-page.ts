import { detect } from 'chardet';
import iconv from 'iconv-lite';

/** What Excel saves on Windows, on a Mac and as "CSV (MS-DOS)". */
const WESTERN = ['windows-1252', 'macintosh', 'cp850'];
/** Accents and signs of those languages, but no capital or sign inside a word. */
const LIKELY =
  /[à-öø-ýœšžß’«»–—€£½¼¾®×\u00a0]|(?<!\p{Ll}|\p{L}(?=.\p{Ll}))[À-ÖØ-ÜŒ“‘•]|[”…™°º](?!\p{Ll})/gu;

/** Detection goes by a language's common words, which a list of names lacks, so it comes last. */
export function codePageOf(bytes: Buffer): string {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - 1);
  const sample = bytes.subarray(start, start + 200_000);
  const accents = sample.filter((byte) => byte > 127).length;
  function readsWell(page: string): boolean {
    const text = iconv.decode(sample, page);
    return (text.match(LIKELY)?.length ?? 0) > 0.9 * accents && !/\P{ASCII}{5}/u.test(text);
  }
  const page = (bytes.includes(0) ? undefined : WESTERN.find(readsWell)) ?? detect(bytes);
  // chardet answers ASCII when it has no idea.
  return page && page !== 'ASCII' ? page : 'windows-1252';
}
