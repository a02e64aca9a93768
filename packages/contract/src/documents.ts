import { z } from 'zod';
import { admins, endpoint } from './core/endpoint';
import { feed } from './core/feed';
import { id, idParams, instant, label } from './core/schemas';

const kind = z.enum(['sop', 'pdf', 'image'], 'Choose sop, pdf or image.');

const documentSchema = z.object({
  id,
  folderId: id,
  title: z.string(),
  fileKey: id,
  kind,
  /** Newest first. A device shows one of these, with a warning, until it has the current file. */
  earlierFileKeys: z.array(id),
  /** In bytes, so that a person knows what a download will cost. */
  fileSize: z.int(),
  /** When the document was given this file. */
  publishedAt: instant,
});
export type Document = z.infer<typeof documentSchema>;

export const documentsFeed = feed('documents', documentSchema);

export const putDocument = endpoint({
  method: 'PUT',
  path: '/documents/:id',
  summary: 'Create, rename or move a document, or replace its file',
  access: admins,
  params: idParams,
  body: z.object({ folderId: id, title: label, fileKey: id, kind }),
  response: documentSchema,
});
export type DocumentWrite = z.output<typeof putDocument.body>;
