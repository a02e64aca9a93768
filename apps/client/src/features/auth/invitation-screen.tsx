import { acceptInvitation, login, MIN_PASSWORD_LENGTH } from '@safety/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from '../../core';
import { Button, EntryScreen, Notice, TextField } from '../../ui';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';

const schema = acceptInvitation.body.omit({ token: true });

export function InvitationScreen(): ReactNode {
  const t = useStrings();
  const [sessions, state] = useSessions();
  // The token comes after the #, which a browser sends to no server and no log.
  const token =
    new URLSearchParams(useLocalSearchParams<{ '#'?: string }>()['#']).get('token') ?? '';
  const form = useForm({
    schema,
    initial: { password: '' },
    async save({ password }) {
      const { email } = await sessions.call(acceptInvitation, { body: { token, password } });
      try {
        await sessions.signOut();
        await sessions.begin(await sessions.call(login, { body: { email, password } }));
      } finally {
        // The link is spent. If signing in failed, Home leads to Sign in, where the password works.
        router.replace('/');
      }
    },
  });

  return (
    <EntryScreen title={t('invitation')} message={t('invitationMessage')}>
      {token ? (
        <>
          {state.status === 'signedIn' && !form.submitting && (
            <Notice tone="warning" message={t('replacesSession')} />
          )}
          <TextField
            label={t('newPassword')}
            hint={t('newPasswordHint', { min: MIN_PASSWORD_LENGTH })}
            kind="newPassword"
            onSubmit={form.submit}
            {...form.field('password')}
          />
          {form.notice}
          <Button
            variant="primary"
            label={t('accept')}
            busy={form.submitting}
            onPress={form.submit}
          />
        </>
      ) : (
        <Notice tone="danger" message={t('noToken')} />
      )}
      <Button variant="quiet" label={t('toSignIn')} href="/sign-in" />
    </EntryScreen>
  );
}
