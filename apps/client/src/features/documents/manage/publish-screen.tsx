import { VIEWABLE_TYPES } from '@safety/contract';
import { router, useIsFocused } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { UploadField } from '../../../core/files/upload-field';
import type { FormStatus } from '../../../core/form';
import type { PickedUpload } from '../../../platform/choose-upload';
import { Button, Screen, useOverlays, useUnsavedGuard, type InputBinding } from '../../../ui';
import { detailsHref } from '../addresses';
import { useManageStrings } from './strings';
import type { Publishing } from './use-publishing';

interface Props extends ComponentProps<typeof Screen> {
  publishing: Publishing;
  form: FormStatus & { field: (name: 'file') => InputBinding<PickedUpload | null> };
}

/** The form for a document's first file or its next, with the other fields as children. */
export function PublishScreen({ publishing, form, children, ...screen }: Props): ReactNode {
  const t = useManageStrings();
  const { toast } = useOverlays();
  const inFront = useIsFocused();
  const { upload, published } = publishing;
  // Leaving ends an upload, so the guard stays up until the file is published.
  useUnsavedGuard((form.unsaved || form.submitting) && !published);
  useEffect(() => {
    if (!published || !inFront) return;
    toast(t('published', { revision: published.revision }));
    router.dismissTo(detailsHref(published.id));
  }, [published, inFront, toast, t]);

  return (
    <Screen
      {...screen}
      kind="form"
      notice={upload.progress ?? form.notice}
      actions={
        <>
          {upload.cancelButton}
          <Button grow variant="primary" label={t('publish')} onPress={form.submit} />
        </>
      }
    >
      <UploadField
        label={t('file')}
        hint={t('fileHint')}
        chooseLabel={t('chooseFile')}
        types={VIEWABLE_TYPES}
        icon={FileUp}
        disabled={form.submitting}
        {...form.field('file')}
      />
      {children}
    </Screen>
  );
}
