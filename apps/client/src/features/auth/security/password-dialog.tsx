import { disableMfa } from '@safety/contract';
import type { ReactNode } from 'react';
import { useForm } from '../../../core';
import { Button, Dialog, Text, TextField } from '../../../ui';
import { useStrings } from './strings';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  variant: 'primary' | 'danger';
  save: (body: { password: string }) => Promise<unknown>;
  onCancel: () => void;
}

/** A question that is answered with the password. */
export function PasswordDialog({
  title,
  message,
  confirmLabel,
  variant,
  save,
  onCancel,
}: Props): ReactNode {
  const t = useStrings();
  const form = useForm({ schema: disableMfa.body, initial: { password: '' }, save });
  return (
    <Dialog
      title={title}
      actions={
        <>
          <Button grow label={t('cancel')} onPress={onCancel} />
          <Button
            grow
            variant={variant}
            label={confirmLabel}
            busy={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Text>{message}</Text>
      <TextField
        label={t('password')}
        kind="password"
        onSubmit={form.submit}
        {...form.field('password')}
      />
      {form.notice}
    </Dialog>
  );
}
