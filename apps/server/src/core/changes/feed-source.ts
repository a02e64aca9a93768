import type { Feed } from '@safety/contract';
import type { AliasableExpression } from 'kysely';
import type { CallerContext } from '../context';

export interface Stamped {
  id: string;
  xid: string;
  /** True tells devices to drop the row. */
  gone?: boolean;
}

export interface FeedSource {
  feed: Feed;
  rows(context: CallerContext): AliasableExpression<Stamped>;
}

/**
 * Serves a feed from a query for every row in the caller's working set, with its `xid`. A row that
 * may leave the set must stay in the query with `gone` set, unless its leaving also redraws the
 * working sets of the people concerned. Which rows the query selects may depend only on the
 * organization, the caller's id and role, and what is stored: not on the time or the caller's site.
 */
export function feedSource<Row extends { id: string }>(
  feed: Feed<Row>,
  rows: (context: CallerContext) => AliasableExpression<NoInfer<Row> & Stamped>,
): FeedSource {
  return { feed, rows };
}
