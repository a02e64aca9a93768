import { getChanges, type Answer } from '@safety/contract';
import { sql } from 'kysely';
import type { CallerContext } from '../context';
import { encodeCursor } from '../database/paging';
import { route } from '../http/route';
import type { FeedSource, Stamped } from './feed-source';
import { positionOf, type Cursor, type Position } from './position';

const CHANGES_PER_PAGE = 500;

type Changes = Answer<typeof getChanges>;

function readRows(
  context: CallerContext,
  source: FeedSource,
  { since, horizon }: Position,
  after: Position['page']['after'],
  limit: number,
): Promise<Stamped[]> {
  let query = context.db.selectFrom(source.rows(context).as('feed')).selectAll();
  if (since) query = query.where('xid', '>=', since).where('xid', '<', horizon);
  if (after) query = query.where(sql<boolean>`(xid, id) > (${sql.join(after)})`);
  return query.orderBy('xid').orderBy('id').limit(limit).execute();
}

export const changesRoute = route(getChanges, async (context, { query }) => {
  const sources = context.features.flatMap((feature) => feature.feeds ?? []);
  const position = await positionOf(context, sources, query.cursor);
  const { epoch, since, page, afresh } = position;
  const changes: Changes['changes'] = [];
  const answer = (cursor: Cursor): Changes => ({
    afresh,
    changes,
    cursor: encodeCursor(cursor),
    more: cursor.page !== undefined,
    serverTime: context.clock(),
  });

  for (const [index, source] of sources.entries()) {
    if (index < page.feed) continue;
    const after = index === page.feed ? page.after : undefined;
    const rows = await readRows(
      context,
      source,
      position,
      after,
      CHANGES_PER_PAGE - changes.length,
    );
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
