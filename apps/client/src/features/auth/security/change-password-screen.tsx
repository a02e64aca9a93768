import { changePassword } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiWrite, useForm } from '../../../core';
import { Button, Screen, Text, TextField, useLeave, useOverlays } from '../../../ui';
import { NewPasswordField } from '../new-password-field';
import { useStrings } from './strings';

const PARENT = '/profile/security';

export function ChangePasswordScreen(): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const leave = useLeave(PARENT);
  const { toast } = useOverlays();
  const form = useForm({
    schema: changePassword.body,
    initial: { password: '', newPassword: '' },
    async save(body) {
      await write(changePassword, { body });
      toast(t('passwordChanged'));
      leave();
    },
  });

  return (
    <Screen
      title={t('changePassword')}
      parent={PARENT}
      kind="form"
      notice={form.notice}
      actions={
        <Button
          grow
          variant="primary"
          label={t('changePassword')}
          busy={form.submitting}
          onPress={form.submit}
        />
      }
    >
      <Text color="muted">{t('changePasswordMessage')}</Text>
      <TextField
        label={t('currentPassword')}
        kind="password"
        onSubmit={form.submit}
        {...form.field('password')}
      />
      <NewPasswordField onSubmit={form.submit} {...form.field('newPassword')} />
    </Screen>
  );
}
