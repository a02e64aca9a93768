import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, type KyselyPlugin } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './tables';

export type Database = Kysely<DB>;

// pg reads its default user from $USER, which a service manager may not set.
pg.defaults.user ??= userInfo().username;

// Dates and times stay text from the database to the screen: a Date would shift a day by zone.
const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

/**
 * V8 puts pg's callbacks straight into old memory, from where they would keep the rows of every
 * finished query until the next full collection. So the rows are moved out of pg's result.
 */
const releaseRows: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => Promise.resolve({ ...result, rows: result.rows.splice(0) }),
};

export function createPool(url: string, log: Logger, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    ...config,
  });
  // A connection that is cut raises an event, which would end the process if nothing listened.
  const report = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return pool;
}

export const isUsedUp = ({ totalCount, idleCount, waitingCount, options }: pg.Pool): boolean =>
  totalCount - idleCount + waitingCount >= options.max;

export function connect(url: string, log: Logger, max = 10): { db: Database; pool: pg.Pool } {
  const pool = createPool(url, log, {
    max,
    types,
    // Compiling a report's query takes longer than running it.
    options: '-c jit=off',
    statement_timeout: 30_000,
    query_timeout: 35_000,
    idle_in_transaction_session_timeout: 60_000,
  });
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    // The keys inside a JSON value are users' data, and keep their spelling.
    plugins: [releaseRows, new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
