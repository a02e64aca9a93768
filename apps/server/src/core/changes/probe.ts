import type { Role } from '@safety/contract';
import { toInstant } from '@safety/domain';
import { sql } from 'kysely';
import pg from 'pg';
import type { CallerContext } from '../context';
import { prepared } from '../database/sql';
import { sha256 } from '../tokens';
import type { FeedSource } from './feed-source';
import { changedRows, type Position } from './position';

type Values = [orgId: string, callerId: string, since: string, horizon: string];
type Statement = ReturnType<typeof prepared<Values, { changed: boolean[] }>>;

/**
 * One statement for everyone in a role: building and planning it takes ten times as long as running
 * it. The feeds are asked about a stand-in, whose ids name the columns of `given`. Behind `offset 0`
 * the values stay unknown to the planner, which then keeps one plan for all.
 */
function statementFor(context: CallerContext, sources: readonly FeedSource[]): Statement {
  const orgId = 'given.org';
  const caller = { ...context.caller, orgId, id: 'given.caller', siteId: null };
  const standIn = { ...context, orgId, caller, actorId: caller.id, now: toInstant(0) };
  const range = { since: 'given.since', horizon: 'given.horizon' };
  // Not `exists`, which would drop the order, and with it the reason to use each feed's index.
  const tests = sources.map((source) => {
    const first = changedRows(standIn, source, range).clearSelect().select('xid').limit(1);
    return sql`${first} is not null`;
  });
  const query = sql`select array[${sql.join(tests)}] as changed`.compile(context.db);
  const select = query.sql.replace(/\$(\d+)/g, (_, place: string) => {
    const value = String(query.parameters[Number(place) - 1]);
    return value.startsWith('given.') ? value : pg.escapeLiteral(value);
  });
  return prepared(
    sha256(select).slice(0, 32),
    `${select} from (select $1::uuid, $2::uuid, $3::xid8, $4::xid8 offset 0)
       as given (org, caller, since, horizon)`,
  );
}

const statements = new Map<Role, Statement>();

/** Whether each feed has changed. Nearly every pull finds nothing, and so costs just this statement. */
export async function probe(
  context: CallerContext,
  sources: readonly FeedSource[],
  { since, horizon }: Position,
): Promise<boolean[]> {
  if (!since) return sources.map(() => true);
  const { pool, orgId, caller } = context;
  const run = statements.get(caller.role) ?? statementFor(context, sources);
  statements.set(caller.role, run);
  return (await run(pool, orgId, caller.id, since, horizon)).flatMap(({ changed }) => changed);
}
