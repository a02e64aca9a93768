/** Drops what cannot be seen, and the apostrophe that keeps a spreadsheet from running a cell. */
export const cleanCell = (cell: string): string =>
  cell &&
  cell
    .normalize()
    .replace(/[\u200b\u200e\u200f\ufeff]|^'(?='*[=+\-@＝＋－＠]|[\t\r])|\r(?=\n)/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
