import { Readable } from 'node:stream';
import {
  getFile,
  getFileInfo,
  MAX_ATTACHMENT_BYTES,
  MAX_PACKAGE_BYTES,
  putFile,
} from '@safety/contract';
import { conflict } from '../http/refusals';
import { route } from '../http/route';
import { readableFile } from './attachments';

export const fileRoutes = [
  route(putFile, async ({ db, files, orgId, caller, now }, { params: { key }, body }) => {
    const maxBytes = caller.role === 'admin' ? MAX_PACKAGE_BYTES : MAX_ATTACHMENT_BYTES;
    // The row comes after the bytes, so a file that has a row is whole.
    const file = await files.write({ orgId, key }, body, maxBytes);
    const first = await db
      .insertInto('files')
      .values({ ...file, uploaderId: caller.id, createdAt: now })
      // Changes nothing, but makes the statement return the row that was there first.
      .onConflict((row) =>
        row.columns(['orgId', 'key']).doUpdateSet((eb) => ({ size: eb.ref('files.size') })),
      )
      .returning('sha256')
      .executeTakeFirstOrThrow();
    if (first.sha256 === file.sha256) return file;
    await files.remove(file);
    throw conflict('This key already holds another file.');
  }),

  route(getFileInfo, (context, { params }) => readableFile(context, params.key)),

  route(getFile, async (context, { params, query: { start, length = Infinity } }) => {
    const file = await readableFile(context, params.key);
    const size = Math.max(0, Math.min(length, file.size - start));
    const range = { start, end: start + size - 1 };
    const stream = size ? await context.files.read(file, range) : Readable.from([]);
    return { ...file, size, stream };
  }),
];
