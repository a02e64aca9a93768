import {
  ApiError,
  MAX_DOCUMENT_BYTES,
  VIEWABLE_TYPES,
  type Document,
  type FileInfo,
} from '@safety/contract';
import { useState } from 'react';
import type { z } from 'zod';
import { uploadSchema } from '../../../core/files/upload-field';
import { useUpload } from '../../../core/files/use-upload';
import type { PickedUpload } from '../../../platform/choose-upload';
import { useManageStrings } from './strings';

export interface Publishing {
  upload: ReturnType<typeof useUpload>;
  /** For the form's `file`. */
  fileSchema: z.ZodType<PickedUpload>;
  /** Uploads the file, then makes the call that gives it to a document. */
  publish: (picked: PickedUpload, save: (file: FileInfo) => Promise<Document>) => Promise<void>;
  published: Document | undefined;
}

export function usePublishing(): Publishing {
  const t = useManageStrings();
  const upload = useUpload();
  const [published, setPublished] = useState<Document>();
  return {
    upload,
    published,
    fileSchema: uploadSchema(MAX_DOCUMENT_BYTES, t('tooLarge')),
    async publish(picked, save) {
      const file = await upload.send(picked);
      if (!VIEWABLE_TYPES.includes(file.type)) {
        throw new ApiError(422, 'file_type', t('wrongType'), { file: t('wrongType') });
      }
      setPublished(await save(file));
    },
  };
}
