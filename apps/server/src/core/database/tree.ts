import { sql } from 'kysely';
import type { OrgContext } from '../context';

/** The ids of a would-be parent and all above it, and how many levels the row takes up with those below. */
export async function placeInTree(
  { db, orgId }: OrgContext,
  table: 'assets' | 'folders',
  id: string,
  parentId: string,
): Promise<{ above: string[]; height: number }> {
  const tree = sql.table(table);
  const { rows } = await sql<{ above: string[]; height: number }>`
    with recursive above as (
      select id, parent_id from ${tree} where org_id = ${orgId} and id = ${parentId}
      union all
      select t.id, t.parent_id from ${tree} t join above on t.org_id = ${orgId} and t.id = above.parent_id
    ), below as (
      select ${id}::uuid as id, 1 as level
      union all
      select t.id, level + 1 from ${tree} t join below on t.org_id = ${orgId} and t.parent_id = below.id
    )
    select array(select id from above) as above, (select max(level) from below) as height
  `.execute(db);
  return rows[0] ?? { above: [], height: 1 };
}
