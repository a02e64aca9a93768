import type { Collection, Lookup } from '@safety/sync';
import { compareNames } from '../ui';
import { useLookup } from './rows';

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
const indexes = new WeakMap<Lookup<Named>, NamedRows<Named>>();

function indexOf<Row extends Named>(rows: Lookup<Row>): NamedRows<Row> {
  if (!indexes.has(rows)) {
    let sorted: Row[] | undefined;
    indexes.set(rows, {
      get all() {
        return (sorted ??= [...rows.all()].sort((a, b) => compareNames(a.name, b.name)));
      },
      get: (id) => rows.get(id ?? ''),
    });
  }
  return indexes.get(rows) as NamedRows<Row>;
}

/** A table of the device's store, to list or to look up in. Undefined while it is read. */
export function useNamedRows<Row extends Named>(
  collection: Collection<Row>,
): NamedRows<Row> | undefined {
  const rows = useLookup(collection);
  return rows && indexOf(rows);
}
