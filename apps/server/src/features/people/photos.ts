import { IMAGE_TYPES, MAX_ATTACHMENT_BYTES, type UserChanges } from '@safety/contract';
import type { CallerContext } from '../../core/context';
import { attachFiles, type FileRule } from '../../core/files/attachments';

export const photoFiles: FileRule = {
  kind: 'user',
  maxBytes: MAX_ATTACHMENT_BYTES,
  types: IMAGE_TYPES,
  // A photo is part of the directory, which the whole organization reads.
  mayRead: () => Promise.resolve(true),
};

export async function attachPhoto(
  context: CallerContext,
  userId: string,
  { photoKey }: UserChanges,
): Promise<void> {
  if (photoKey) await attachFiles(context, photoFiles, userId, [photoKey]);
}
