import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

// Parsing a font costs more than a page does. PDFKit takes a parsed one, though its types say bytes.
const open = (path: string): Font & Uint8Array => create(readFileSync(path)) as Font & Uint8Array;

export const FONTS = {
  Plex: {
    normal: open(
      require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
    ),
    bold: open(
      require.resolve('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
    ),
  },
  // It has fewer letters, so it is only for dates and our own headings.
  Mono: {
    normal: open(
      require.resolve('@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf'),
    ),
  },
};

const inFont = (character: string): boolean =>
  FONTS.Plex.normal.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

export const MARKS_EXPLAINED =
  'This document’s typeface has Latin, Greek and Cyrillic letters. Any other character is shown as its Unicode number in square brackets. The record in the app has the text as it was written.';

/** Text as it can be set. A character that the font lacks becomes its number, as `[U+4E2D]`. */
export function printable(text: string, onMark: () => void): string {
  function spell(character: string): string {
    if (inFont(character)) return character;
    // French sets its thousands apart with a narrow space.
    if (/\p{Zs}/u.test(character)) return '\u00a0';
    const parts = character.normalize('NFD');
    if (Array.from(parts).every(inFont)) return parts;
    onMark();
    return `[U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;
  }
  return (
    text
      .normalize()
      .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
      .replaceAll('\t', ' ')
      // pdfmake breaks a long word by itself, but in a time that grows with the square of its length.
      .replace(/[^ \n]{200,}/gu, (word) => word.replace(/.{8}\p{M}*/gu, '$&\u200b'))
      .replace(/[^ -~\n]/gu, spell)
  );
}
