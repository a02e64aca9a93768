import { assetPlaceProblem, type AssetContent } from '@safety/domain';
import { sql } from 'kysely';
import type { OrgContext } from '../../core/context';
import { isAnyOf, takeTurn } from '../../core/database/sql';
import { invalid } from '../../core/http/refusals';

/** One turn for the whole tree: two moves that are each sound can make a cycle together. */
export function lockAssets(context: OrgContext): Promise<void> {
  return takeTurn(context, 'assets');
}

export async function checkPlace(
  { db, orgId }: OrgContext,
  id: string,
  parentId: string,
): Promise<void> {
  const { rows } = await sql<{ above: string[]; height: number }>`
    with recursive above as (
      select id, parent_id from assets where org_id = ${orgId} and id = ${parentId}
      union all
      select a.id, a.parent_id from assets a join above on a.org_id = ${orgId} and a.id = above.parent_id
    ), below as (
      select ${id}::uuid as id, 1 as level
      union all
      select a.id, level + 1 from assets a join below on a.org_id = ${orgId} and a.parent_id = below.id
    )
    select array(select id from above) as above, (select max(level) from below) as height
  `.execute(db);
  const problem = rows[0] && assetPlaceProblem(id, rows[0]);
  if (problem) throw invalid({ parentId: problem });
}

const REFERENCES = [
  ['assignedUserId', 'users', 'Choose a person of this organization.'],
  ['formTemplateIds', 'templates', 'Choose forms of this organization.'],
  ['requiredTypeId', 'certificateTypes', 'Choose a certificate type of this organization.'],
] as const;

/** One that has since been deactivated or retired passes, as an edit made offline may name it. */
export async function checkReferences(
  { db, orgId }: OrgContext,
  asset: AssetContent,
): Promise<void> {
  for (const [property, table, problem] of REFERENCES) {
    const ids = [asset[property] ?? []].flat();
    if (ids.length === 0) continue;
    const found = await db
      .selectFrom(table)
      .select('id')
      .where('orgId', '=', orgId)
      .where(isAnyOf('id', ids))
      .execute();
    if (found.length < ids.length) throw invalid({ [property]: problem });
  }
}
