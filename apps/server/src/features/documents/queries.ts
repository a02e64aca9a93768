import {
  documentsFeed,
  IMAGE_TYPES,
  MAX_DOCUMENT_BYTES,
  VIEWABLE_TYPES,
  type Document,
  type DocumentWrite,
} from '@safety/contract';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext } from '../../core/context';
import { takeTurn } from '../../core/database/sql';
import { attachFiles, readableFile, type FileRule } from '../../core/files/attachments';
import { recordHistory } from '../../core/history';
import { invalid } from '../../core/http/refusals';
import { checkFolderId } from '../folders';

export const documentSource = feedSource(documentsFeed, ({ db, orgId }) =>
  db.selectFrom('documents').selectAll().where('orgId', '=', orgId),
);

export const documentFiles: FileRule = {
  kind: 'document',
  maxBytes: MAX_DOCUMENT_BYTES,
  types: VIEWABLE_TYPES,
  // Documents are open to the whole organization, and a rule is asked only about its own files.
  mayRead: () => Promise.resolve(true),
};

/** A procedure may be a PDF or a picture. The other two kinds say which they are. */
function checkKind(kind: Document['kind'], fileType: string): void {
  const fitting = IMAGE_TYPES.includes(fileType) ? 'image' : 'pdf';
  if (kind !== 'sop' && kind !== fitting) {
    throw invalid({ kind: `Choose sop or ${fitting} for this file.` });
  }
}

const CONTENT = ['folderId', 'title', 'kind', 'fileKey'] as const;

export async function saveDocument(
  context: CallerContext,
  id: string,
  write: DocumentWrite,
): Promise<Document> {
  const { db, orgId, now } = context;
  await takeTurn(context, id);
  const before = await db
    .selectFrom('documents')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
  if (before && CONTENT.every((key) => before[key] === write[key])) return before;

  await checkFolderId(context, write.folderId);
  await attachFiles(context, documentFiles, id, [write.fileKey]);
  const file = await readableFile(context, write.fileKey);
  checkKind(write.kind, file.type);

  await recordHistory(context, {
    kind: 'document',
    recordId: id,
    action: before ? 'changed' : 'created',
    data: write,
  });
  const publishedAt = before?.fileKey === write.fileKey ? before.publishedAt : now;
  const earlierFileKeys = (before ? [before.fileKey, ...before.earlierFileKeys] : []).filter(
    (key) => key !== write.fileKey,
  );
  const values = { ...write, earlierFileKeys, fileSize: file.size, publishedAt };
  return db
    .insertInto('documents')
    .values({ ...values, orgId, id })
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}
