/** `date` is a day, `YYYY-MM-DD`, or a wall clock's `YYYY-MM-DD hh:mm:ss`. Neither is ever shifted. */
export type Cell = string | number | { date: string } | null | undefined;

type Rows = readonly (readonly Cell[])[];

/** A table, some rows at a time. The next are asked for only as the reader takes the last. */
export type RowBatches = Iterable<Rows> | AsyncIterable<Rows>;

/** Ends the heading of a column that an export gives for information only. */
export const NOT_IMPORTED = '(not imported)';

/** Ends the heading of an asset's field whose name alone would be taken for something else. */
export const OWN_FIELD = '(field)';

export function letterOf(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : letterOf(Math.floor(index / 26) - 1) + last;
}
