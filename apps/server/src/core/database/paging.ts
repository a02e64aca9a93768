import { PAGE_SIZE, type Page } from '@safety/contract';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid } from '../http/refusals';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Undefined for text that is not such a cursor. */
export function decodeCursor<T>(schema: z.ZodType<T>, cursor: string): T | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

/** Refuses text that is not such a cursor. */
export function positionIn<T>(schema: z.ZodType<T>, cursor: string): T {
  const position = decodeCursor(schema, cursor);
  if (position === undefined) throw invalid({ cursor: 'Give the nextCursor of an earlier page.' });
  return position;
}

const positionSchema = z.tuple([z.string(), z.string()]);

interface Order {
  /** What to sort by. It must not be null. */
  by: Expression<unknown>;
  /** The column that breaks ties. An index on `(…, by, id)` makes every page as quick as the first. */
  id: string;
  direction?: 'asc' | 'desc';
}

/** One page of `query`, after the row that `cursor` names. */
export async function readPage<DB, Table extends keyof DB, Row extends { id: string | number }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, id, direction = 'asc' }: Order,
  cursor: string | undefined,
  size = PAGE_SIZE,
): Promise<Page<Row>> {
  if (cursor) {
    const position = positionIn(positionSchema, cursor);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    query = query.where(sql<boolean>`(${by}, ${sql.ref(id)}) ${beyond} (${sql.join(position)})`);
  }
  const rows = await query
    // The database's own spelling of the key, so that no precision is lost on the way back.
    .select(sql<string>`(${by})::text`.as('sortKey'))
    .orderBy(by, direction)
    .orderBy(sql.ref(id), direction)
    .limit(size + 1)
    .$castTo<Row & { sortKey: string }>()
    .execute();
  const items = rows.slice(0, size) as (Row & { sortKey: string })[];
  const last = rows.length > size && items.at(-1);
  return { items, nextCursor: last ? encodeCursor([last.sortKey, String(last.id)]) : null };
}
