import { IMAGE_TYPES, putDocument, text } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useApiWrite, useForm } from '../../../core';
import type { PickedUpload } from '../../../platform/choose-upload';
import { Choice, TextField } from '../../../ui';
import { FolderField } from '../../folders';
import { PublishScreen } from './publish-screen';
import { useManageStrings } from './strings';
import { usePublishing } from './use-publishing';

const KINDS = ['procedure', 'other'] as const;
const MAX_TITLE = 200;

const details = z.object({
  title: text(MAX_TITLE).trim(),
  kind: z.enum(KINDS),
  folderId: putDocument.body.shape.folderId,
});

const titleOf = ({ name }: PickedUpload): string =>
  name.replace(/(.)\.\w+$/, '$1').slice(0, MAX_TITLE);

export function NewDocumentScreen(): ReactNode {
  const t = useManageStrings();
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>();
  const write = useApiWrite();
  const publishing = usePublishing();
  const [id] = useState(() => uuid());
  const form = useForm({
    schema: details.extend({ file: publishing.fileSchema }),
    initial: { file: null as PickedUpload | null, title: '', kind: 'procedure', folderId },
    save: ({ file, ...typed }) =>
      publishing.publish(file, ({ key: fileKey, type }) => {
        const other = IMAGE_TYPES.includes(type) ? 'image' : 'pdf';
        const kind = typed.kind === 'procedure' ? 'sop' : other;
        const title = typed.title || titleOf(file);
        return write(putDocument, { params: { id }, body: { ...typed, title, kind, fileKey } });
      }),
    explain: publishing.upload.explain,
  });

  return (
    <PublishScreen
      title={t('uploadTitle')}
      parent={`/folders/${folderId ?? ''}`}
      publishing={publishing}
      form={form}
    >
      <TextField
        label={t('title')}
        mark="optional"
        hint={t('titleHint')}
        {...form.field('title')}
      />
      <Choice<string>
        label={t('kind')}
        options={KINDS.map((value) => ({ value, label: t(value) }))}
        {...form.field('kind')}
      />
      <FolderField label={t('folder')} {...form.field('folderId')} />
    </PublishScreen>
  );
}
