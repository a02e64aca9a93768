import { acceptInvitation, ApiError, resetPassword, type MfaStep } from '@safety/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from '../../core/form';
import { Button, EntryScreen, Notice } from '../../ui';
import { CodeStep } from './code-step';
import { NewPasswordField } from './new-password-field';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';

const ENDPOINTS = { invitation: acceptInvitation, reset: resetPassword };
const schema = acceptInvitation.body.omit({ token: true });

// The link is spent. If signing in failed, Home leads to Sign in, where the password works.
const leave = (): void => router.replace('/');

/** Where a mailed link leads: the person chooses a password, and is signed in with it. */
function LinkScreen({ purpose }: { purpose: keyof typeof ENDPOINTS }): ReactNode {
  const t = useStrings();
  const [sessions, state] = useSessions();
  const [step, setStep] = useState<MfaStep>();
  const [spentToken, setSpentToken] = useState<string>();
  // The token comes after the #, which a browser sends to no server and no log.
  const token =
    new URLSearchParams(useLocalSearchParams<{ '#'?: string }>()['#']).get('token') ?? '';
  const form = useForm({
    schema,
    initial: { password: '' },
    async save({ password }) {
      const { email } = await sessions
        .call(ENDPOINTS[purpose], { body: { token, password } })
        .catch((error: unknown) => {
          if (error instanceof ApiError && error.code === 'link_spent') setSpentToken(token);
          throw error;
        });
      const codeNeeded = await sessions
        .signOut()
        .then(() => sessions.signIn(email, password))
        .catch(() => undefined);
      if (codeNeeded) setStep(codeNeeded);
      else leave();
    },
  });

  if (step) return <CodeStep step={step} onEnd={leave} />;
  return (
    <EntryScreen title={t(purpose)} message={t(`${purpose}Message`)}>
      {token && token !== spentToken ? (
        <>
          {state.status === 'signedIn' && !form.submitting && (
            <Notice tone="warning" message={t('replacesSession')} />
          )}
          <NewPasswordField onSubmit={form.submit} {...form.field('password')} />
          {form.notice}
          <Button
            variant="primary"
            label={t('accept')}
            busy={form.submitting}
            onPress={form.submit}
          />
        </>
      ) : (
        <>
          {form.notice ?? <Notice tone="danger" message={t('noToken')} />}
          <Button label={t('newLink')} href="/forgot-password" />
        </>
      )}
      <Button variant="quiet" label={t('toSignIn')} href="/sign-in" />
    </EntryScreen>
  );
}

export const InvitationScreen = (): ReactNode => <LinkScreen purpose="invitation" />;
export const ResetPasswordScreen = (): ReactNode => <LinkScreen purpose="reset" />;
