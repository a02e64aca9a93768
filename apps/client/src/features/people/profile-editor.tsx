import { IMAGE_TYPES, updateProfile } from '@safety/contract';
import { useState, type ReactNode } from 'react';
import { FileField, useApiWrite, useForm, useMe, useSync } from '../../core';
import { Button, Screen, TextField, useLeave, useUnsavedGuard } from '../../ui';
import { editedFields } from './data';
import { useStrings } from './strings';

export function ProfileEditor(): ReactNode {
  const t = useStrings();
  const { files } = useSync();
  const write = useApiWrite();
  const leave = useLeave('/profile');
  const [opened] = useState(useMe());
  const form = useForm({
    schema: updateProfile.body,
    initial: { photoKey: opened.photoKey, phone: opened.phone ?? '' },
    async save(details) {
      if (details.photoKey) await files.send(details.photoKey);
      await write(updateProfile, { body: editedFields(opened, details) });
      leave();
    },
  });
  useUnsavedGuard(form.unsaved);

  return (
    <Screen
      kind="form"
      title={t('editProfile')}
      parent="/profile"
      notice={form.notice}
      actions={<Button grow variant="primary" label={t('save')} onPress={form.submit} />}
    >
      <FileField
        label={t('photo')}
        hint={t('photoHint')}
        types={IMAGE_TYPES}
        {...form.field('photoKey')}
      />
      <TextField
        kind="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        onSubmit={form.submit}
        {...form.field('phone')}
      />
    </Screen>
  );
}
