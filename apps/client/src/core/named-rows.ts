import type { Collection } from '@safety/sync';
import { compareNames } from '../ui';
import { useRows } from './rows';

interface Named {
  id: string;
  name: string;
}

export interface NamedRows<Row> {
  /** By name. */
  all: readonly Row[];
  get: (id: string | null | undefined) => Row | undefined;
}

/** Which of those that are out of use a picker still offers: all for a filter, or those that a record has. */
export type StillOffered = 'all' | readonly (string | null | undefined)[];

export const isStillOffered = (id: string, also: StillOffered = []): boolean =>
  also === 'all' || also.includes(id);

// A table may have 10,000 rows and a reader in every row of a list, so they share one index.
const indexes = new WeakMap<readonly Named[], NamedRows<Named>>();

function indexOf<Row extends Named>(rows: readonly Row[]): NamedRows<Row> {
  if (!indexes.has(rows)) {
    const byId = new Map(rows.map((row) => [row.id, row]));
    indexes.set(rows, {
      all: [...rows].sort((a, b) => compareNames(a.name, b.name)),
      get: (id) => byId.get(id ?? ''),
    });
  }
  return indexes.get(rows) as NamedRows<Row>;
}

/** A table of the device's store, to list or to look up in. Undefined while it is read. */
export function useNamedRows<Row extends Named>(
  collection: Collection<Row>,
): NamedRows<Row> | undefined {
  const rows = useRows(collection);
  return rows && indexOf(rows);
}
