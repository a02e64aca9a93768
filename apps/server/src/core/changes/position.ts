import { id } from '@safety/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { CallerContext } from '../context';
import { decodeCursor } from '../database/paging';
import { prepared } from '../database/sql';
import type { DB } from '../database/tables';
import { notFound } from '../http/refusals';
import { sha256 } from '../tokens';
import type { FeedSource, Stamped } from './feed-source';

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

type Moment = Record<'oldestOpen' | 'horizon' | 'database', string> & { syncEpoch: number };

const readMoment = prepared<[userId: string], Moment>(
  'read-moment',
  `select pg_snapshot_xmin(pg_current_snapshot()) as "oldestOpen",
          pg_snapshot_xmax(pg_current_snapshot()) as horizon,
          sync_epoch as "syncEpoch", database_identity() as database
   from users where id = $1`,
);

/**
 * Where a pull goes on from. Rows are stamped with their transaction's id, and the next pull
 * re-reads from the oldest transaction that was open before this one's first page. A timestamp or
 * sequence would miss a slow transaction that commits after a quicker one.
 */
export async function positionOf(
  { pool, caller }: CallerContext,
  sources: readonly FeedSource[],
  text: string | undefined,
): Promise<Position> {
  const [moment] = await readMoment(pool, caller.id);
  if (!moment) throw notFound();
  const { oldestOpen, horizon, ...identity } = moment;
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

export function changedRows(
  context: CallerContext,
  source: FeedSource,
  { since, horizon }: Pick<Position, 'since' | 'horizon'>,
  after?: Position['page']['after'],
): SelectQueryBuilder<DB & { feed: Stamped }, 'feed', Stamped> {
  let query = context.db.selectFrom(source.rows(context).as('feed')).selectAll();
  if (since) query = query.where('xid', '>=', since).where('xid', '<', horizon);
  if (after) query = query.where(sql<boolean>`(xid, id) > (${sql.join(after)})`);
  return query.orderBy('xid').orderBy('id');
}
