// expo-file-system cannot flush a file, so a power cut could empty a photo that a saved form names.
// SQLite can, and holds a copy of each new file until the system has had time to write it out.
import { MINUTE } from '@safety/domain';
import { serialQueue } from '@safety/sync';
import type { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const WRITTEN_OUT_AFTER_MS = 5 * MINUTE;

interface Spare {
  key: string;
  md5: string;
  bytes: Uint8Array;
}

interface SpareCopies {
  /** Settles once the files that were damaged have been put back. Never rejects. */
  restored: Promise<void>;
  keep(key: string): Promise<void>;
  drop(key: string): Promise<void>;
}

export function openSpareCopies(userId: string, fileOf: (key: string) => File): SpareCopies {
  const inTurn = serialQueue();
  const kept = new Set<string>();

  function withDatabase(work: (db: SQLiteDatabase) => Promise<unknown>): Promise<void> {
    return inTurn(async () => {
      const db = await openDatabaseAsync(`spares-${userId}.db`);
      try {
        await db.execAsync(`
          pragma auto_vacuum = full;
          pragma synchronous = extra;
          pragma fullfsync = on;
          create table if not exists spares (key text primary key, at integer, md5 text, bytes blob);
        `);
        await work(db);
      } finally {
        await db.closeAsync();
      }
    });
  }

  async function copy(db: SQLiteDatabase, key: string): Promise<void> {
    const file = fileOf(key);
    const row = [key, Date.now(), file.md5, await file.bytes()];
    await db.runAsync('insert or replace into spares values (?, ?, ?, ?)', ...row);
    kept.add(key);
  }

  const dropOld = (db: SQLiteDatabase): Promise<unknown> =>
    db.runAsync('delete from spares where abs(at - ?) > ?', Date.now(), WRITTEN_OUT_AFTER_MS);

  async function restore(db: SQLiteDatabase): Promise<void> {
    for (const { key, md5 } of await db.getAllAsync<Spare>('select key, md5 from spares')) {
      kept.add(key);
      if (fileOf(key).md5 === md5) continue;
      const spares = await db.getAllAsync<Spare>('select bytes from spares where key = ?', key);
      for (const { bytes } of spares) fileOf(key).write(bytes);
      await copy(db, key);
    }
    await dropOld(db);
  }

  return {
    restored: withDatabase(restore).catch(() => undefined),
    keep: (key) => withDatabase((db) => dropOld(db).then(() => copy(db, key))),
    async drop(key) {
      if (!kept.has(key)) return;
      await withDatabase((db) => db.runAsync('delete from spares where key = ?', key));
    },
  };
}
