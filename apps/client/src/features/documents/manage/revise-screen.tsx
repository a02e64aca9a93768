import { publishRevision } from '@safety/contract';
import { useState } from 'react';
import { useApiWrite, useForm } from '../../../core';
import type { PickedUpload } from '../../../platform/choose-upload';
import { Notice, TextField } from '../../../ui';
import { detailsHref } from '../addresses';
import { withDocument } from '../with-document';
import { PublishScreen } from './publish-screen';
import { useManageStrings } from './strings';
import { usePublishing } from './use-publishing';

export const ReviseScreen = withDocument(function Revise({ document }) {
  const t = useManageStrings();
  const write = useApiWrite();
  const publishing = usePublishing();
  const { id, title, revisions } = document;
  const [openedAt] = useState(document.revision);
  const revision = document.revision + 1;
  const form = useForm({
    schema: publishRevision.body.pick({ note: true }).extend({ file: publishing.fileSchema }),
    initial: { file: null as PickedUpload | null, note: '' },
    save: ({ file, note }) =>
      publishing.publish(file, ({ key: fileKey }) =>
        write(publishRevision, { params: { id }, body: { revision, fileKey, note } }),
      ),
    explain: publishing.upload.explain,
  });
  const isEditing = !form.submitting && !publishing.published;
  const overtakers = revisions.filter((one) => isEditing && one.revision > openedAt);

  return (
    <PublishScreen
      title={t('reviseTitle', { revision })}
      subtitle={title}
      parent={detailsHref(id)}
      publishing={publishing}
      form={form}
    >
      <TextField kind="paragraph" label={t('note')} hint={t('noteHint')} {...form.field('note')} />
      {overtakers.map((one) => (
        <Notice
          key={one.revision}
          tone="warning"
          title={t('meanwhile', { revision: one.revision })}
          message={one.note}
        />
      ))}
    </PublishScreen>
  );
});
