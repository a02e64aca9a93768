import { ApiError, login, NoConnection } from '@safety/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from '../../core';
import { Button, Column, EntryScreen, Notice, TextField } from '../../ui';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';

const isUnavailable = (error: unknown): boolean =>
  error instanceof NoConnection || (error instanceof ApiError && error.isTemporary);

export function SignInScreen(): ReactNode {
  const t = useStrings();
  const [sessions, state] = useSessions();
  const { next = '/' } = useLocalSearchParams<{ next?: string }>();
  const form = useForm({
    schema: login.body,
    initial: { email: '', password: '' },
    save: async (body) => sessions.begin(await sessions.call(login, { body })),
    explain: (error) => (isUnavailable(error) ? t('unavailable') : undefined),
  });

  // Only a path within the app is followed, never an address elsewhere.
  if (state.status === 'signedIn') return <Redirect href={/^\/\w/.test(next) ? next : '/'} />;
  const { unsent = 0, reason = 'asked' } = state.status === 'signedOut' ? state : {};
  return (
    <EntryScreen title={t('signIn')} message={t('signInMessage')}>
      {reason !== 'asked' && <Notice tone="warning" message={t(reason)} />}
      {unsent > 0 && <Notice tone="primary" message={t('unsent', { count: unsent })} />}
      <Column gap="lg">
        <TextField
          label={t('email')}
          kind="email"
          onSubmit={form.submit}
          {...form.field('email')}
        />
        <TextField
          label={t('password')}
          kind="password"
          onSubmit={form.submit}
          {...form.field('password')}
        />
      </Column>
      {form.notice}
      <Button variant="primary" label={t('signIn')} busy={form.submitting} onPress={form.submit} />
    </EntryScreen>
  );
}
