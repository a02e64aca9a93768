import { addDays, startOfDay, type CalendarDate } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import pg, { type Pool, type QueryResultRow } from 'pg';
import type { Caller } from '../context';
import type { Json } from './tables';

/** A value for a jsonb column. Passed bare, an array would be sent as a PostgreSQL array. */
export function jsonb(value: unknown): RawBuilder<Json> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** `column` is one of `ids`. Unlike `in`, it takes an empty or a very long list. */
export function isAnyOf(column: string, ids: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** The instant in `column` is on or between these days of the caller's. Either may be left out. */
export function isWithinDays(
  { timeZone }: Caller,
  column: string,
  { from, to }: { from?: CalendarDate; to?: CalendarDate },
): RawBuilder<boolean> {
  const at = sql.ref(column);
  const begun = from ? sql`${at} >= ${startOfDay(timeZone, from)}` : sql`true`;
  const notOver = to ? sql`${at} < ${startOfDay(timeZone, addDays(to, 1))}` : sql`true`;
  return sql`(${begun} and ${notOver})`;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

/**
 * A statement that each connection plans once, for the few that run on nearly every request.
 * It runs outside any transaction, and its columns keep the names that it gives them.
 */
export function prepared<Values extends unknown[], Row extends QueryResultRow>(
  name: string,
  text: string,
): (pool: Pool, ...values: Values) => Promise<Row[]> {
  return async (pool, ...values) => (await pool.query<Row>({ name, text, values })).rows;
}
