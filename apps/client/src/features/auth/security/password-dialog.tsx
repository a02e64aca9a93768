import { disableMfa } from '@safety/contract';
import type { ReactNode } from 'react';
import { useForm } from '../../../core';
import { FormDialog } from '../../../core/form-dialog';
import { Text, TextField } from '../../../ui';
import { useStrings } from './strings';

interface Props {
  title: string;
  message: string;
  submitLabel: string;
  destructive?: boolean;
  save: (body: { password: string }) => Promise<unknown>;
  close: () => void;
}

/** A question that is answered with the password. */
export function PasswordDialog({ message, save, ...dialog }: Props): ReactNode {
  const t = useStrings();
  const form = useForm({ schema: disableMfa.body, initial: { password: '' }, save });
  return (
    // A password is not work to be lost, so Cancel asks nothing.
    <FormDialog {...dialog} form={{ ...form, unsaved: false }}>
      <Text>{message}</Text>
      <TextField
        label={t('password')}
        kind="password"
        onSubmit={form.submit}
        {...form.field('password')}
      />
    </FormDialog>
  );
}
