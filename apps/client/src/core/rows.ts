import type { Input, JsonEndpoint } from '@safety/contract';
import type { Instant } from '@safety/domain';
import {
  entriesOf,
  outbox,
  pullState,
  type Collection,
  type Command,
  type DeviceStore,
  type Entry,
  type Lookup,
} from '@safety/sync';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useSync } from './sync-context';

function useStored<T>(collection: Collection, select: (store: DeviceStore) => T): T {
  const { store } = useSync();
  const [failure, setFailure] = useState<Error>();
  const subscribe = useCallback(
    (onChange: () => void) => {
      store.load(collection).then(onChange, setFailure);
      return store.subscribe(collection, onChange);
    },
    [store, collection],
  );
  const value = useSyncExternalStore(subscribe, () => select(store));
  // A table that cannot be read must not pass for an empty one.
  if (failure) throw failure;
  return value;
}

/** A table of the device's store, kept current. Undefined while it is read from the disk. */
export function useRows<Row extends { id: string }>(
  collection: Collection<Row>,
): readonly Row[] | undefined {
  return useStored(collection, (store) => store.rows(collection));
}

/** As `useRows`, for a large table of which a screen may need only a few rows. */
export function useLookup<Row extends { id: string }>(
  collection: Collection<Row>,
): Lookup<Row> | undefined {
  return useStored(collection, (store) => store.lookup(collection));
}

/** One row, kept current. Undefined while it is read from the disk; null if there is none. */
export function useRow<Row extends { id: string }>(
  collection: Collection<Row>,
  id: string,
): Row | null | undefined {
  return useStored(collection, (store) =>
    store.isLoaded(collection) ? (store.get(collection, id) ?? null) : undefined,
  );
}

/** A command's entries that the server has yet to confirm, oldest first. */
export function useEntries<E extends JsonEndpoint>(command: Command<E>): Entry<Input<E>>[] {
  const entries = useRows(outbox);
  return useMemo(() => entriesOf(command, entries ?? []), [command, entries]);
}

/** When the device last heard from the server. */
export const usePulledAt = (): Instant | undefined => useRow(pullState, 'pull')?.pulledAt;
