import { IMAGE_TYPES, updateProfile } from '@safety/contract';
import { useState, type ReactNode } from 'react';
import { FileField, useApiWrite, useForm, useMe, useSync } from '../../core';
import { editedFields } from '../../core/edits';
import { FormScreen } from '../../core/form-screen';
import { TextField, useLeave } from '../../ui';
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

  return (
    <FormScreen title={t('editProfile')} parent="/profile" form={form} submitLabel={t('save')}>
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
    </FormScreen>
  );
}
