import { MINUTE, SECOND, toInstant, type CalendarDate, type Instant } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Cell } from '../../../core/cells';
import type { CallerContext, OrgContext } from '../../../core/context';

export type Column<Row> = readonly [heading: string, cell: (row: Row) => Cell];

export const day = (date: CalendarDate | null | undefined): Cell => (date ? { date } : null);

export const NO_EXPIRY = 'No expiry';

export const STATUS_WORDS = { valid: 'Valid', expiring: 'Expiring', expired: 'Expired' };

/** Returns a function that tells what a clock in the zone showed, as `YYYY-MM-DD hh:mm:ss`. */
export function wallClock(timeZone: string): (instant: Instant) => string {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  // Asking is slow, rows come in order of time, and clocks change only on a quarter hour.
  let known = { quarter: NaN, offset: 0 };
  return (instant) => {
    const at = Date.parse(instant);
    const quarter = Math.floor(at / (15 * MINUTE));
    if (quarter !== known.quarter) {
      const [, sign, h = 0, m = 0, s = 0] =
        /GMT(.)(\d+):(\d+):?(\d*)/.exec(format.format(at)) ?? [];
      const seconds = (Number(h) * 60 + Number(m)) * 60 + Number(s);
      known = { quarter, offset: seconds * (sign === '+' ? SECOND : -SECOND) };
    }
    return toInstant(at + known.offset)
      .slice(0, -5)
      .replace('T', ' ');
  };
}

/** A column of times on the organization's clock, whose heading names the zone. */
export function timeColumn<Row>(
  { caller: { timeZone } }: CallerContext,
  heading: string,
  instantOf: (row: Row) => Instant | null | undefined,
): Column<Row> {
  const local = wallClock(timeZone);
  return [
    `${heading} (${timeZone})`,
    (row) => {
      const instant = instantOf(row);
      return instant && { date: local(instant) };
    },
  ];
}

/** The name of the person, site or asset that `column` refers to. An asset's has its tag. */
export function nameOf(
  { orgId }: OrgContext,
  table: 'users' | 'sites' | 'assets',
  column: string,
): RawBuilder<string | null> {
  const name = table === 'assets' ? sql`concat_ws(' · ', name, nullif(tag, ''))` : sql`name`;
  return sql`(select ${name} from ${sql.table(table)} named
    where named.org_id = ${orgId} and named.id = ${sql.ref(column)})`;
}
