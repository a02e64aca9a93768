import { forgotPassword } from '@safety/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from '../../core/form';
import { Button, Column, EntryScreen, Notice, TextField } from '../../ui';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';

export function ForgotPasswordScreen(): ReactNode {
  const t = useStrings();
  const [sessions] = useSessions();
  const [askedFor, setAskedFor] = useState<string>();
  const form = useForm({
    schema: forgotPassword.body,
    initial: { email: '' },
    async save(body) {
      setAskedFor(undefined);
      await sessions.call(forgotPassword, { body });
      setAskedFor(body.email);
    },
  });

  return (
    <EntryScreen title={t('forgot')} message={t('forgotMessage')}>
      <TextField label={t('email')} kind="email" onSubmit={form.submit} {...form.field('email')} />
      {form.notice}
      {askedFor !== undefined && (
        <Notice tone="valid" title={t('checkMail')} message={t('linkAsked', { email: askedFor })} />
      )}
      <Column gap="sm">
        <Button
          variant="primary"
          label={t('sendLink')}
          busy={form.submitting}
          onPress={form.submit}
        />
        <Button variant="quiet" label={t('toSignIn')} href="/sign-in" />
      </Column>
    </EntryScreen>
  );
}
