import {
  IMAGE_TYPES,
  type Document,
  type DocumentWrite,
  type RevisionWrite,
} from '@safety/contract';
import { phrase } from '@safety/language';
import type { CallerContext } from '../../core/context';
import { attachFiles, readableFile } from '../../core/files/attachments';
import { recordHistory } from '../../core/history';
import { conflict, invalid } from '../../core/http/refusals';
import { checkFolderId, lockFolders } from '../folders';
import { saveFiling } from './filing';
import { documentFiles, findDocument, readDocument } from './queries';

interface DocumentFile {
  size: number;
  /** What it is, unless it is a procedure, which may be either. */
  kind: 'pdf' | 'image';
}

async function takeFile(context: CallerContext, id: string, key: string): Promise<DocumentFile> {
  await attachFiles(context, documentFiles, id, [key]);
  const { type, size } = await readableFile(context, key);
  return { size, kind: IMAGE_TYPES.includes(type) ? 'image' : 'pdf' };
}

async function addRevision(
  context: CallerContext,
  id: string,
  before: Document | undefined,
  write: DocumentWrite,
  fileSize: number,
): Promise<Document> {
  const { db, orgId, caller, now: publishedAt } = context;
  const { folderId, title, kind, fileKey, note } = write;
  if (before?.archived) throw conflict('This document is archived. Restore it first.');
  if (before?.revisions.some((earlier) => earlier.fileKey === fileKey)) {
    throw conflict('A later revision has replaced this file. To bring it back, upload it again.');
  }
  await checkFolderId(context, folderId);

  const revision = (before?.revision ?? 0) + 1;
  const row = { folderId, title, kind, fileKey, fileSize, revision, publishedAt };
  await db
    .insertInto('documents')
    .values({ ...row, orgId, id })
    .onConflict((existing) => existing.columns(['orgId', 'id']).doUpdateSet(row))
    .execute();
  await db
    .insertInto('documentRevisions')
    .values({ orgId, documentId: id, revision, fileKey, note, authorId: caller.id, publishedAt })
    .execute();
  const action = before ? 'revised' : 'created';
  await recordHistory(context, { kind: 'document', recordId: id, action, data: { ...row, note } });
  return readDocument(context, id);
}

export async function saveDocument(
  context: CallerContext,
  id: string,
  write: DocumentWrite,
): Promise<Document> {
  const { folderId, title, kind, fileKey } = write;
  await lockFolders(context);
  const before = await findDocument(context, id);
  const file = await takeFile(context, id, fileKey);
  if (kind !== 'sop' && kind !== file.kind) {
    throw invalid({ kind: phrase('Choose sop or {{kind}} for this file.', { kind: file.kind }) });
  }
  if (before?.fileKey === fileKey) return saveFiling(context, id, { folderId, title, kind });
  return addRevision(context, id, before, write, file.size);
}

export async function saveRevision(
  context: CallerContext,
  id: string,
  { revision, fileKey, note }: RevisionWrite,
): Promise<Document> {
  await lockFolders(context);
  const before = await readDocument(context, id);
  const taken = before.revisions.find((earlier) => earlier.revision === revision);
  if ([taken?.fileKey, before.fileKey].includes(fileKey)) return before;
  if (taken) throw conflict('Another revision was published meanwhile. Check it before you go on.');
  if (revision !== before.revision + 1) {
    throw invalid({
      revision: phrase('The next revision is {{next}}.', { next: before.revision + 1 }),
    });
  }
  const file = await takeFile(context, id, fileKey);
  const kind = before.kind === 'sop' ? 'sop' : file.kind;
  return addRevision(context, id, before, { ...before, kind, fileKey, note }, file.size);
}
