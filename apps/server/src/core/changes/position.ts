import { id } from '@safety/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { CallerContext } from '../context';
import { decodeCursor } from '../database/paging';
import { sha256 } from '../tokens';
import type { FeedSource } from './feed-source';

const xid = z.string().regex(/^\d{1,19}$/);

const cursorSchema = z.object({
  /** A cursor from another epoch is worthless, and the device starts afresh. */
  epoch: z.string(),
  /** The oldest transaction that the device may not have seen. Absent on a fresh pull. */
  since: xid.optional(),
  /** Present between the pages of one pull. */
  page: z
    .object({ nextSince: xid, feed: z.int().min(0), after: z.tuple([xid, id]).optional() })
    .optional(),
});

export type Cursor = z.infer<typeof cursorSchema>;

export interface Position extends Cursor {
  page: NonNullable<Cursor['page']>;
  afresh: boolean;
  database: string;
  /** No committed transaction has this id yet. Only a restored row can. */
  horizon: string;
}

const shapes = new WeakMap<FeedSource, string>();

/** A release that adds a feed or a field has rows to send that no transaction has touched. */
function shapeOf(source: FeedSource): string {
  let shape = shapes.get(source);
  if (!shape) {
    const { name, schema } = source.feed;
    shape = sha256(JSON.stringify([name, z.toJSONSchema(schema, { unrepresentable: 'any' })]));
    shapes.set(source, shape);
  }
  return shape;
}

/**
 * Where a pull goes on from. Rows are stamped with their transaction's id, and the next pull
 * re-reads from the oldest transaction that was open before this one's first page. A timestamp or
 * sequence would miss a slow transaction that commits after a quicker one.
 */
export async function positionOf(
  { db, caller }: CallerContext,
  sources: readonly FeedSource[],
  text: string | undefined,
): Promise<Position> {
  const { oldestOpen, horizon, ...identity } = await db
    .selectFrom('users')
    .where('id', '=', caller.id)
    .select([
      sql<string>`pg_snapshot_xmin(pg_current_snapshot())`.as('oldestOpen'),
      sql<string>`pg_snapshot_xmax(pg_current_snapshot())`.as('horizon'),
      'syncEpoch',
      sql<string>`database_identity()`.as('database'),
    ])
    .executeTakeFirstOrThrow();
  const epoch = sha256(JSON.stringify([identity, caller.id, caller.role, sources.map(shapeOf)]));

  const given = text ? decodeCursor(cursorSchema, text) : undefined;
  const cursor =
    given?.epoch === epoch && BigInt(given.since ?? 0) <= BigInt(horizon) ? given : undefined;
  return {
    epoch,
    horizon,
    afresh: !cursor,
    database: sha256(identity.database).slice(0, 16),
    since: cursor?.since,
    page: cursor?.page ?? { nextSince: oldestOpen, feed: 0 },
  };
}
