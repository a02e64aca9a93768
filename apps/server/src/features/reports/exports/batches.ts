// Each batch is a query of its own, so a slow reader holds no connection.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { OrgContext } from '../../../core/context';
import { readPage } from '../../../core/database/paging';
import { isAnyOf } from '../../../core/database/sql';

export const BATCH = 500;
const ID_LENGTH = 36;

/** For a table of any size, by an indexed column that never changes. */
export async function* inPages<DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: Parameters<typeof readPage>[1],
  size = BATCH,
): AsyncIterable<Row[]> {
  for (let coming = readPage(query, order, undefined, size); ;) {
    const { items, nextCursor } = await coming;
    if (nextCursor) {
      // The database reads one page ahead while this one is written. A failure waits for its turn.
      coming = readPage(query, order, nextCursor, size);
      coming.catch(() => undefined);
      await nextTurn();
    }
    yield items;
    if (!nextCursor) return;
  }
}

/**
 * For a query that has an order of its own. The ids are listed first, so a record that is renamed
 * meanwhile is neither missed nor given twice.
 */
export async function* inBatches<DB, Table extends keyof DB, Row>(
  { db }: OrgContext,
  query: SelectQueryBuilder<DB, Table, Row>,
  id: string,
  size = BATCH,
): AsyncIterable<Row[]> {
  const listed = query.clearSelect().select(sql.ref(id).as('id'));
  const { ids } = await db
    .selectNoFrom(sql<string>`array_to_string(array(${listed}), '')`.as('ids'))
    .executeTakeFirstOrThrow();
  for (let at = 0; at < ids.length; at += size * ID_LENGTH) {
    const some = ids.slice(at, at + size * ID_LENGTH).match(/.{36}/g) ?? [];
    yield await query.where(isAnyOf(id, some)).execute();
  }
}

export async function* mapBatches<From, To>(
  batches: AsyncIterable<From[]>,
  change: (batch: From[]) => To[] | Promise<To[]>,
): AsyncIterable<To[]> {
  for await (const batch of batches) yield await change(batch);
}
