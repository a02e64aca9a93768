import type { Document, DocumentFiling } from '@safety/contract';
import type { OrgContext } from '../../core/context';
import { recordHistory } from '../../core/history';
import { checkFolderId, lockFolders, markArchived } from '../folders';
import { readDocument } from './queries';

export async function setArchived(
  context: OrgContext,
  ids: readonly string[],
  archived: boolean,
): Promise<void> {
  await markArchived(context, 'document', ids, archived);
  if (archived) return;
  for (const { onRestored } of context.features) await onRestored?.(context, ids);
}

/** Changes only what is named, and never the file. */
export async function saveFiling(
  context: OrgContext,
  id: string,
  filing: DocumentFiling & Partial<Pick<Document, 'kind'>>,
): Promise<Document> {
  await lockFolders(context);
  const before = await readDocument(context, id);
  const after = { ...before, ...filing };
  const { title, folderId, kind, archived } = after;
  if (!archived || folderId !== before.folderId) await checkFolderId(context, folderId);

  if (title !== before.title || folderId !== before.folderId || kind !== before.kind) {
    const data = { title, folderId, kind };
    await context.db
      .updateTable('documents')
      .set(data)
      .where((eb) => eb.and({ orgId: context.orgId, id }))
      .execute();
    await recordHistory(context, { kind: 'document', recordId: id, action: 'changed', data });
  }
  if (archived !== before.archived) await setArchived(context, [id], archived);
  return after;
}
