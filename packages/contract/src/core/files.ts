import { z } from 'zod';
import { endpoint, everyone } from './endpoint';
import { id } from './schemas';

export const MB = 1024 * 1024;
export const MAX_JSON_BYTES = 1 * MB;
/** A form's attachment or a certificate's file, and the most that anyone but an admin may upload. */
export const MAX_ATTACHMENT_BYTES = 20 * MB;
/** A document's file. */
export const MAX_DOCUMENT_BYTES = 100 * MB;
/** A course's zip, and the most that an admin may upload. */
export const MAX_PACKAGE_BYTES = 1024 * MB;

export const IMAGE_TYPES: readonly string[] = ['image/jpeg', 'image/png', 'image/webp'];
/** Any other file is served as a download, never shown. */
export const VIEWABLE_TYPES: readonly string[] = [...IMAGE_TYPES, 'application/pdf'];

/** The error code for a record that names a file which the server does not have. */
export const FILE_MISSING = 'file_missing';

const fileInfoSchema = z.object({ key: id, type: z.string(), size: z.number() });
export type FileInfo = z.infer<typeof fileInfoSchema>;

const params = z.object({ key: id });

export const putFile = endpoint({
  method: 'PUT',
  path: '/files/:key',
  summary: 'Store a file. A key is written once; sending the same bytes again is safe',
  access: everyone,
  params,
  body: 'bytes',
  response: fileInfoSchema,
});

export const getFile = endpoint({
  method: 'GET',
  path: '/files/:key',
  summary: 'Download a file, or at most `length` bytes of it from `start`',
  access: everyone,
  params,
  query: z.object({
    start: z.coerce.number().int().min(0).default(0),
    length: z.coerce.number().int().min(1).optional(),
  }),
  response: 'bytes',
});

export const getFileInfo = endpoint({
  method: 'GET',
  path: '/files/:key/info',
  summary: "A file's type and size",
  access: everyone,
  params,
  response: fileInfoSchema,
});
