import { openDB, type IDBPDatabase } from 'idb';

const STORE = 'values';

interface KeyValues<Value> {
  get(key: IDBValidKey): Promise<Value | undefined>;
  getAll(range: IDBKeyRange): Promise<Value[]>;
  firstKey(range?: IDBKeyRange): Promise<IDBValidKey | undefined>;
  /** One transaction, flushed to the disk. Null removes a key, or a range of them. */
  write(
    entries: (readonly [IDBValidKey, Value] | readonly [IDBValidKey | IDBKeyRange, null])[],
  ): Promise<void>;
  close(): Promise<void>;
}

/** An IndexedDB database with one store. */
export function openKeyValues<Value>(name: string): KeyValues<Value> {
  let opened: Promise<IDBPDatabase> | undefined;
  const database = (): Promise<IDBPDatabase> =>
    (opened ??= openDB(name, 1, {
      upgrade: (created) => void created.createObjectStore(STORE),
      // Safari drops the connections of a tab that has been in the background.
      terminated: () => (opened = undefined),
    }).catch((error: unknown) => {
      opened = undefined;
      throw error;
    }));

  return {
    get: async (key) => (await database()).get(STORE, key) as Promise<Value | undefined>,
    getAll: async (range) => (await database()).getAll(STORE, range) as Promise<Value[]>,
    firstKey: async (range) => (await (await database()).getAllKeys(STORE, range, 1))[0],
    async write(entries) {
      const { store, done } = (await database()).transaction(STORE, 'readwrite', {
        durability: 'strict',
      });
      const requests = entries.map(([key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
    },
    close: async () => (await opened)?.close(),
  };
}
