import { getChanges, type Answer } from '@safety/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { CallerContext } from '../context';
import { encodeCursor } from '../database/paging';
import { prepared } from '../database/sql';
import type { DB } from '../database/tables';
import { route } from '../http/route';
import { sha256 } from '../tokens';
import type { FeedSource, Stamped } from './feed-source';
import { positionOf, type Cursor, type Position } from './position';

const CHANGES_PER_PAGE = 500;

type Changes = Answer<typeof getChanges>;

function changedRows(
  context: CallerContext,
  source: FeedSource,
  { since, horizon }: Position,
  after?: Position['page']['after'],
): SelectQueryBuilder<DB & { feed: Stamped }, 'feed', Stamped> {
  let query = context.db.selectFrom(source.rows(context).as('feed')).selectAll();
  if (since) query = query.where('xid', '>=', since).where('xid', '<', horizon);
  if (after) query = query.where(sql<boolean>`(xid, id) > (${sql.join(after)})`);
  return query.orderBy('xid').orderBy('id');
}

/** Whether each feed has changed. Nearly every pull finds nothing, and so costs just this statement. */
async function probe(
  context: CallerContext,
  sources: readonly FeedSource[],
  position: Position,
): Promise<boolean[]> {
  // Not `exists`, which would drop the order, and with it the reason to use each feed's index.
  const tests = sources.map((source) => {
    const first = changedRows(context, source, position).clearSelect().select('xid').limit(1);
    return sql`${first} is not null`;
  });
  const query = sql`select array[${sql.join(tests)}] as changed`.compile(context.db);
  const run = prepared<unknown[], { changed: boolean[] }>(
    sha256(query.sql).slice(0, 32),
    query.sql,
  );
  return (await run(context.pool, ...query.parameters)).flatMap(({ changed }) => changed);
}

export const changesRoute = route(getChanges, async (context, { query }) => {
  const sources = context.features.flatMap((feature) => feature.feeds ?? []);
  const position = await positionOf(context, sources, query.cursor);
  const { epoch, since, page, afresh, database } = position;
  const changes: Changes['changes'] = [];
  const answer = (cursor: Cursor): Changes => ({
    afresh,
    database,
    changes,
    cursor: encodeCursor(cursor),
    more: cursor.page !== undefined,
    serverTime: context.clock(),
  });

  const changed = since && (await probe(context, sources, position));
  for (const [index, source] of sources.entries()) {
    if (index < page.feed || (changed && !changed[index])) continue;
    const after = index === page.feed ? page.after : undefined;
    const rows = await changedRows(context, source, position, after)
      .limit(CHANGES_PER_PAGE - changes.length)
      .execute();
    const { name, schema } = source.feed;
    for (const row of rows) {
      changes.push({ feed: name, id: row.id, row: row.gone ? null : schema.parse(row) });
    }
    const last = rows.at(-1);
    if (last && changes.length === CHANGES_PER_PAGE) {
      return answer({ epoch, since, page: { ...page, feed: index, after: [last.xid, last.id] } });
    }
  }
  return answer({ epoch, since: page.nextSince });
});
