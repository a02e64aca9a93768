import { assetPlaceProblem } from '@safety/domain';
import type { OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { placeInTree } from '../../core/database/tree';
import { invalid } from '../../core/http/refusals';

/** One turn for the whole tree: two moves that are each sound can make a cycle together. */
export function lockAssets(context: OrgContext): Promise<void> {
  return takeLock(context, 'assets');
}

export async function checkPlace(context: OrgContext, id: string, parentId: string): Promise<void> {
  const problem = assetPlaceProblem(id, await placeInTree(context, 'assets', id, parentId));
  if (problem) throw invalid({ parentId: problem });
}
