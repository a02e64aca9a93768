import { IMAGE_TYPES, MAX_ATTACHMENT_BYTES } from '@safety/contract';
import type { FileRule } from '../../core/files/attachments';

export const photoFiles: FileRule = {
  kind: 'user',
  maxBytes: MAX_ATTACHMENT_BYTES,
  types: IMAGE_TYPES,
  // A photo is part of the directory, which the whole organization reads.
  mayRead: () => Promise.resolve(true),
};
