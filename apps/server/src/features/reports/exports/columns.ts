import { MINUTE, SECOND, toInstant, type CalendarDate, type Instant } from '@safety/domain';
import type { Sentence } from '@safety/language';
import { sql, type RawBuilder } from 'kysely';
import { NOT_IMPORTED, type Cell } from '../../../core/cells';
import type { CallerContext, OrgContext } from '../../../core/context';
import type { Translate } from '../../../core/language';

export type Column<Row> = readonly [heading: string, cell: (row: Row) => Cell];

export const day = (date: CalendarDate | null | undefined): Cell => (date ? { date } : null);

/** The words for a column's cells. Translating is too slow to do for each. */
export function translated<Key extends string>(
  t: Translate,
  words: Record<Key, Sentence>,
): Record<Key, string> {
  const entries = Object.entries<Sentence>(words).map(([key, sentence]) => [key, t(sentence)]);
  return Object.fromEntries(entries) as Record<Key, string>;
}

export function yesOrNo(t: Translate): (answer: boolean) => string {
  const [yes, no] = [t('Yes'), t('No')];
  return (answer) => (answer ? yes : no);
}

/** The heading of a column that an import passes over. */
export const notImported = (t: Translate, heading: Sentence): string =>
  `${t(heading)} ${t(NOT_IMPORTED)}`;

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

/** A column of times on the organization's clock, whose heading names the `{{zone}}`. */
export function timeColumn<Row>(
  { caller: { timeZone }, t }: CallerContext,
  heading: Sentence,
  instantOf: (row: Row) => Instant | null | undefined,
): Column<Row> {
  const local = wallClock(timeZone);
  return [
    t(heading, { zone: timeZone }),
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
