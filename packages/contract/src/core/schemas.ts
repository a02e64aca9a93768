import { z } from 'zod';
import { saying } from './problems';

export const PAGE_SIZE = 25;

/** Ids are compared as text outside the database, so they have one spelling. */
export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });
export const calendarDate = z.iso
  .date({ abort: true })
  .refine((date) => date >= '1900' && date < '2200', saying('Enter a year from 1900 to 2199.'));

/** A check of the two days that bound a period. Either may be left out. */
export const daysInOrder = <Key extends string>(
  from: Key,
  to: Key,
): z.core.$ZodCheck<Partial<Record<Key, string | null>>> =>
  z.refine(({ [from]: first, [to]: last }) => !first || !last || first <= last, {
    path: [to],
    error: saying('Choose a day that is not before the first.'),
  });

/** Text that PostgreSQL can store: no NUL, and no half of an emoji. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .max(max)
    .refine(
      (value) => !/[\0\ud800-\udfff]/u.test(value),
      saying('This contains a character that cannot be stored.'),
    );
}

/** A name or title: trimmed, and not empty. */
export const label = text(200).trim().min(1);

/** The answer of a call that has nothing else to say. It still tells our server from a portal. */
export const done = z.object({ ok: z.literal(true) });

export const idParams = z.object({ id });

export const pageQuery = z.object({ cursor: z.string().max(2000).optional() });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<S extends z.ZodType>(
  item: S,
): z.ZodType<Page<z.output<S>>, Page<z.input<S>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
