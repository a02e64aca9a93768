import { canonicalTimeZone } from '@safety/domain';
import { sql } from 'kysely';
import type { Services } from '../context';

const found = new Map<string, string>();

export const nameAmong = (names: readonly string[], timeZone: string): string | undefined =>
  names.includes(timeZone) ? timeZone : names.find((name) => canonicalTimeZone(name) === timeZone);

/**
 * A name that `at time zone` takes. Node keeps a zone's old one, such as America/Buenos_Aires,
 * which the zone data of newer systems leave out.
 */
export async function databaseZone({ db }: Services, timeZone: string): Promise<string> {
  let name = found.get(timeZone);
  if (!name) {
    const { rows } = await sql<{ name: string }>`select name from pg_timezone_names`.execute(db);
    const names = rows.map((row) => row.name);
    found.set(timeZone, (name = nameAmong(names, timeZone) ?? timeZone));
  }
  return name;
}
