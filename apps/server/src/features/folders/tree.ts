import { MAX_FOLDER_DEPTH, type Folder, type FolderFiling } from '@safety/contract';
import { phrase } from '@safety/language';
import type { OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { placeInTree } from '../../core/database/tree';
import { recordHistory } from '../../core/history';
import { invalid, notFound } from '../../core/http/refusals';
import { setFolderArchived } from './archive';

/**
 * Changes to folders and what is in them take turns. Two that are each sound could together make a
 * cycle, or leave something in use inside an archived folder.
 */
export const lockFolders = (context: OrgContext): Promise<void> => takeLock(context, 'folders');

export function findFolder({ db, orgId }: OrgContext, id: string): Promise<Folder | undefined> {
  return db
    .selectFrom('folders')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
}

/** Refuses a write whose folder is not one in use. It holds the tree, so take other turns after it. */
export async function checkFolderId(
  context: OrgContext,
  folderId: string,
  field = 'folderId',
): Promise<void> {
  await lockFolders(context);
  const folder = await findFolder(context, folderId);
  if (!folder) throw invalid({ [field]: 'Choose a folder of this organization.' });
  if (folder.archived) {
    throw invalid({ [field]: 'That folder is archived. Restore it, or choose another.' });
  }
}

async function checkPlace(context: OrgContext, id: string, parentId: string): Promise<void> {
  const { above, height } = await placeInTree(context, 'folders', id, parentId);
  if (above.includes(id)) throw invalid({ parentId: 'A folder cannot be inside itself.' });
  if (above.length + height > MAX_FOLDER_DEPTH) {
    throw invalid({
      parentId: phrase('Folders can be at most {{max}} deep.', { max: MAX_FOLDER_DEPTH }),
    });
  }
}

export async function saveFolder(
  context: OrgContext,
  id: string,
  { name, parentId }: Pick<Folder, 'name' | 'parentId'>,
): Promise<Folder> {
  await lockFolders(context);
  const before = await findFolder(context, id);
  if (before?.name === name && before.parentId === parentId) return before;
  if (parentId && parentId !== before?.parentId) {
    await checkFolderId(context, parentId, 'parentId');
    await checkPlace(context, id, parentId);
  }

  const data = { name, parentId };
  const action = before ? 'changed' : 'created';
  await recordHistory(context, { kind: 'folder', recordId: id, action, data });
  return context.db
    .insertInto('folders')
    .values({ ...data, id, orgId: context.orgId })
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet(data))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function saveFiling(
  context: OrgContext,
  id: string,
  filing: FolderFiling,
): Promise<Folder> {
  await lockFolders(context);
  const before = await findFolder(context, id);
  if (!before) throw notFound();
  const after = { ...before, ...filing };
  await saveFolder(context, id, after);
  if (after.archived !== before.archived) {
    if (after.parentId) await checkFolderId(context, after.parentId, 'parentId');
    await setFolderArchived(context, id, after.archived);
  }
  return after;
}
