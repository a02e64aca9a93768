const LINE = 13;
/** Twice the widest letter, since wrapping may leave half of a line empty. */
const LETTER = 20;
/** What a character that the font lacks may become. */
const MARK = '[U+10FFFF]';

/** A height in points that a table's cell cannot exceed at this width. */
export function heightAtMost(content: unknown, width: number): number {
  if (typeof content === 'string') {
    const { length } = content.replace(/[^\n -~\u00a0-\u017f]/gu, MARK);
    return LINE * (content.split(/[^\S ]/).length + (length * LETTER) / width);
  }
  if (Array.isArray(content)) {
    return content.reduce((sum: number, part) => sum + heightAtMost(part, width), 0);
  }
  if (!content) return 0;
  const { text, stack, fit } = content as {
    text?: unknown;
    stack?: unknown;
    fit?: [number, number];
  };
  return fit ? fit[1] + LINE : heightAtMost(text ?? stack, width);
}
