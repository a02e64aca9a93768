import type { Disk } from '@safety/sync';
import { openDatabaseAsync } from 'expo-sqlite';
import { keepOutOfBackups } from './cloud-backup';

export async function openDisk(userId: string): Promise<Disk> {
  await keepOutOfBackups();
  const db = await openDatabaseAsync(`account-${userId}.db`);
  await db.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma fullfsync = on;
    create table if not exists records (
      collection text not null, id text not null, json text not null, primary key (collection, id)
    );
  `);
  const select = 'select id, json from records where collection = ?';

  return {
    read: (table, ids) =>
      ids
        ? db.getAllAsync(
            `${select} and id in (select value from json_each(?))`,
            table,
            JSON.stringify(ids),
          )
        : db.getAllAsync(select, table),
    // The store makes one call at a time, so no other statement can slip into the transaction.
    write: (changes) =>
      db.withTransactionAsync(async () => {
        for (const { table, id, json } of changes) {
          await (json === null
            ? db.runAsync('delete from records where collection = ? and id = ?', table, id)
            : db.runAsync('insert or replace into records values (?, ?, ?)', table, id, json));
        }
      }),
    async tables() {
      const rows = await db.getAllAsync<{ collection: string }>(
        'select distinct collection from records',
      );
      return rows.map(({ collection }) => collection);
    },
    async dropTable(table) {
      await db.runAsync('delete from records where collection = ?', table);
    },
    close: () => db.closeAsync(),
  };
}
