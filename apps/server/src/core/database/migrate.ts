import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { jobLogger } from '../job-runner';
import { StartupError } from '../program';
import { createPool } from './connect';

const FOLDER = join(
  createRequire(import.meta.url).resolve('@safety/server/package.json'),
  '../migrations',
);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migration = (name: string): Migration => ({
    up: async (db) => {
      await sql.raw(await readFile(join(FOLDER, name), 'utf8')).execute(db);
    },
  });
  const names = (await readdir(FOLDER)).filter((name) => name.endsWith('.sql'));
  return Object.fromEntries(names.map((name) => [name, migration(name)]));
}

async function checkDatabase(pool: Pool): Promise<void> {
  const { rows } = await pool
    .query<{ fit: boolean }>(
      `select current_setting('server_version_num')::int >= 150000 and current_setting('server_encoding') = 'UTF8' as fit`,
    )
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot use the database (${error.message || error.code}): start PostgreSQL, or correct DATABASE_URL.`,
      );
    });
  if (rows.some(({ fit }) => !fit)) {
    throw new StartupError(
      'This database will not do: point DATABASE_URL at a UTF8 database on PostgreSQL 15 or later.',
    );
  }
}

/** Brings the database up to date. Several servers may do so at once. */
export async function migrate(url: string, log: Logger): Promise<void> {
  // A pool of its own, because a migration may take longer than any request is allowed to.
  const pool = createPool(url, log, { max: 2 });
  try {
    await checkDatabase(pool);
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    await db.connection().execute(async (connection) => {
      // Held until the pool ends. The job queue's own migrations do not wait for each other.
      await sql`select pg_advisory_lock(hashtext('migrate'))`.execute(connection);
      const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
      if (error) throw new Error('The database could not be migrated.', { cause: error });
      await runMigrations({ pgPool: pool, logger: jobLogger(log) });
    });
  } finally {
    await pool.end();
  }
}
