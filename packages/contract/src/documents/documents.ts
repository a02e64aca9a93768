import { z } from 'zod';
import { admins, endpoint } from '../core/endpoint';
import { feed } from '../core/feed';
import { saying } from '../core/problems';
import { id, idParams, instant, label, text } from '../core/schemas';

const kind = z.enum(['sop', 'pdf', 'image'], saying('Choose sop, pdf or image.'));
const changeNote = text(1000).trim();
export const revisionNumber = z.int32().min(1);

const revisionSchema = z.object({
  revision: revisionNumber,
  fileKey: id,
  /** What changed. */
  note: z.string(),
  authorId: id.nullable(),
  publishedAt: instant,
});
export type DocumentRevision = z.infer<typeof revisionSchema>;

const documentSchema = z.object({
  id,
  folderId: id,
  title: z.string(),
  kind,
  archived: z.boolean(),
  /** The current revision, which the next three describe. */
  revision: revisionNumber,
  fileKey: id,
  /** In bytes, so that a person knows what a download will cost. */
  fileSize: z.int(),
  publishedAt: instant,
  /** All of them, newest first. */
  revisions: z.array(revisionSchema),
});
export type Document = z.infer<typeof documentSchema>;

/** Only admins' devices hold archived documents. */
export const documentsFeed = feed('documents', documentSchema);

export const putDocument = endpoint({
  method: 'PUT',
  path: '/documents/:id',
  summary: 'Create or change a document. A new fileKey publishes its next revision',
  access: admins,
  params: idParams,
  body: z.object({ folderId: id, title: label, fileKey: id, kind, note: changeNote.default('') }),
  response: documentSchema,
});
export type DocumentWrite = z.output<typeof putDocument.body>;

export const fileDocument = endpoint({
  method: 'PUT',
  path: '/documents/:id/filing',
  summary: 'Rename, move, archive or restore a document. What is left out stays as it is',
  access: admins,
  params: idParams,
  body: z.object({ title: label, folderId: id, archived: z.boolean() }).partial(),
  response: documentSchema,
});
export type DocumentFiling = z.output<typeof fileDocument.body>;

export const publishRevision = endpoint({
  method: 'POST',
  path: '/documents/:id/revisions',
  summary: 'Publish the next revision. It is refused if that number has gone to another file',
  access: admins,
  params: idParams,
  body: z.object({ revision: revisionNumber, fileKey: id, note: changeNote.min(1) }),
  response: documentSchema,
});
export type RevisionWrite = z.output<typeof publishRevision.body>;
