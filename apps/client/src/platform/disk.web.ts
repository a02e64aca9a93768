import type { Disk } from '@safety/sync';
import { openKeyValues } from './key-values.web';

// Keys are [table, id], and in IndexedDB's order an array comes after every string.
const pastEndOf = (table: string): IDBValidKey => [table, []];
const rowsOf = (table: string): IDBKeyRange => IDBKeyRange.bound([table], pastEndOf(table));

export function openDisk(userId: string): Promise<Disk> {
  const rows = openKeyValues<{ id: string; json: string }>(`account-${userId}`);
  return Promise.resolve({
    async read(table, ids) {
      if (!ids) return rows.getAll(rowsOf(table));
      const found = await Promise.all(ids.map((id) => rows.get([table, id])));
      return found.filter((row) => row !== undefined);
    },
    write: (changes) =>
      rows.write(
        changes.map(({ table, id, json }) =>
          json === null ? [[table, id], null] : [[table, id], { id, json }],
        ),
      ),
    async tables() {
      const tables: string[] = [];
      for (let key = await rows.firstKey(); key;) {
        const [table] = key as [string, string];
        tables.push(table);
        key = await rows.firstKey(IDBKeyRange.lowerBound(pastEndOf(table)));
      }
      return tables;
    },
    dropTable: (table) => rows.write([[rowsOf(table), null]]),
    close: () => rows.close(),
  });
}
