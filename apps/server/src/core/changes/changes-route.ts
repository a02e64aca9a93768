import { getChanges, type Answer } from '@safety/contract';
import { encodeCursor } from '../database/paging';
import { route } from '../http/route';
import { changedRows, positionOf, type Cursor } from './position';
import { probe } from './probe';

const CHANGES_PER_PAGE = 500;

type Changes = Answer<typeof getChanges>;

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

  const changed = await probe(context, sources, position);
  for (const [index, source] of sources.entries()) {
    if (index < page.feed || !changed[index]) continue;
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
