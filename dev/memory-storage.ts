import { NoConnection } from '@safety/contract';
import type { Disk, FileStorage } from '@safety/sync';

/** A simulated device's rows and bytes. They outlast a restart of its app. */
export interface MemoryStorage {
  tables: Map<string, Map<string, string>>;
  files: Map<string, Uint8Array>;
  full: boolean;
}

export function createStorage(): MemoryStorage {
  return { tables: new Map(), files: new Map(), full: false };
}

export function diskOn(storage: MemoryStorage, isAlive = (): boolean => true): Disk {
  const { tables } = storage;
  const rowsOf = (table: string): Map<string, string> =>
    tables.get(table) ?? new Map<string, string>();
  return {
    read: (table, ids = [...rowsOf(table).keys()]) =>
      Promise.resolve(
        ids.flatMap((id) => {
          const json = rowsOf(table).get(id);
          return json === undefined ? [] : { id, json };
        }),
      ),
    async write(changes) {
      await new Promise(setImmediate);
      if (storage.full || !isAlive()) throw new Error('The disk is full.');
      for (const { table, id, json } of changes) {
        tables.set(table, rowsOf(table));
        if (json === null) rowsOf(table).delete(id);
        else rowsOf(table).set(id, json);
      }
    },
    tables: () => Promise.resolve([...tables.keys()]),
    dropTable: (table) => Promise.resolve(void tables.delete(table)),
    close: () => Promise.resolve(),
  };
}

export function fileStorageOn({ files }: MemoryStorage, send: typeof fetch): FileStorage {
  const request: typeof fetch = (url, init) =>
    send(url, init).catch((cause: unknown) => {
      throw new NoConnection(cause);
    });
  return {
    add(key, source) {
      const bytes = typeof source === 'string' ? Buffer.from(source) : source;
      files.set(key, bytes);
      return Promise.resolve(bytes.length);
    },
    has: (key) => Promise.resolve(files.has(key)),
    remove: (key) => Promise.resolve(void files.delete(key)),
    async upload(key, { url, headers, signal }) {
      const body = new Uint8Array(files.get(key) ?? []);
      const response = await request(url, { method: 'PUT', headers, signal, body });
      return { status: response.status, body: await response.text() };
    },
    async download({ key, size }, { url, headers, signal }) {
      const response = await request(url, { method: 'GET', headers, signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (bytes.length !== size) throw new NoConnection();
      files.set(key, bytes);
    },
  };
}
