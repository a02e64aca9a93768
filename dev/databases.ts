import { randomBytes } from 'node:crypto';
import { createLog, createPool, readEnvironment, StartupError } from '@safety/server';
import pg from 'pg';

const ADVICE = `
  sudo -u postgres createuser --createdb --pwprompt safety
  echo 'DATABASE_URL=postgres://safety:PASSWORD@localhost:5432/safety' >> .env`;

/** The address of another database on the PostgreSQL server that dev and tests use. */
export function databaseUrl(name: string): string {
  const url = new URL(readEnvironment().DATABASE_URL ?? 'postgres://localhost:5432');
  url.pathname = name;
  return url.href;
}

const nameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));
const quotedName = (url: string): string => pg.escapeIdentifier(nameOf(url));

const log = createLog('error');
const EMPTY = "template template0 encoding 'UTF8'";

async function administer(statement: string, values: string[] = []): Promise<unknown[]> {
  const pool = createPool(databaseUrl('postgres'), log, { max: 1 });
  try {
    return (await pool.query<object>(statement, values)).rows;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot create a database (${message || code}): start PostgreSQL, and name a role that may create databases:${ADVICE}`,
    );
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const found = await administer('select from pg_database where datname = $1', [nameOf(url)]);
  if (found.length === 0) await administer(`create database ${quotedName(url)} ${EMPTY}`);
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new database with a random name: empty, or a copy of the one at `templateUrl`. */
export async function createScratchDatabase(templateUrl?: string): Promise<ScratchDatabase> {
  const url = databaseUrl(`safety_scratch_${randomBytes(6).toString('hex')}`);
  const template = templateUrl ? `template ${quotedName(templateUrl)}` : EMPTY;
  await administer(`create database ${quotedName(url)} ${template}`);
  return {
    url,
    async drop() {
      // A plain drop waits for connections that are closing. Cutting those off raises errors in their owners.
      const drop = `drop database ${quotedName(url)}`;
      await administer(drop).catch(() => administer(`${drop} with (force)`));
    },
  };
}
