import { assetPlaceProblem, type AssetContent } from '@safety/domain';
import type { OrgContext } from '../../core/context';
import { isAnyOf, takeTurn } from '../../core/database/sql';
import { placeInTree } from '../../core/database/tree';
import { invalid } from '../../core/http/refusals';

/** One turn for the whole tree: two moves that are each sound can make a cycle together. */
export function lockAssets(context: OrgContext): Promise<void> {
  return takeTurn(context, 'assets');
}

export async function checkPlace(context: OrgContext, id: string, parentId: string): Promise<void> {
  const problem = assetPlaceProblem(id, await placeInTree(context, 'assets', id, parentId));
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
