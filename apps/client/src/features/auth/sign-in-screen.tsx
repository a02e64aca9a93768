import { login, type MfaStep } from '@safety/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from '../../core/form';
import { Button, Column, EntryScreen, Notice, TextField } from '../../ui';
import { CodeStep } from './code-step';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';
import { useUnavailableText } from './unavailable';

function PasswordStep({
  notice,
  lapsedEmail,
  onCodeNeeded,
}: {
  notice: ReactNode;
  /** The address of a sign-in whose code step ran out. */
  lapsedEmail: string | undefined;
  onCodeNeeded: (step: MfaStep & { email: string }) => void;
}): ReactNode {
  const t = useStrings();
  const [sessions, state] = useSessions();
  const form = useForm({
    schema: login.body,
    initial: { email: lapsedEmail ?? '', password: '' },
    async save({ email, password }) {
      const step = await sessions.signIn(email, password);
      if (step) onCodeNeeded({ ...step, email });
    },
    explain: useUnavailableText(),
  });

  const { unsent = 0, reason = 'asked' } = state.status === 'signedOut' ? state : {};
  const warning = lapsedEmail ? 'stepEnded' : reason;
  return (
    <EntryScreen title={t('signIn')} message={t('signInMessage')}>
      {state.status === 'signedOut' && notice}
      {warning !== 'asked' && <Notice tone="warning" message={t(warning)} />}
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
      <Column gap="sm">
        <Button
          variant="primary"
          label={t('signIn')}
          busy={form.submitting}
          onPress={form.submit}
        />
        <Button variant="quiet" label={t('forgot')} href="/forgot-password" />
      </Column>
    </EntryScreen>
  );
}

/** `notice` is what another feature must still say to someone who is signed out. */
export function SignInScreen({ notice }: { notice: ReactNode }): ReactNode {
  const [, state] = useSessions();
  const { next = '/' } = useLocalSearchParams<{ next?: string }>();
  const [step, setStep] = useState<MfaStep & { email: string; lapsed?: boolean }>();

  // Only a path within the app is followed, never an address elsewhere.
  if (state.status === 'signedIn') return <Redirect href={/^\/\w/.test(next) ? next : '/'} />;
  if (!step || step.lapsed)
    return <PasswordStep notice={notice} lapsedEmail={step?.email} onCodeNeeded={setStep} />;
  return (
    <CodeStep
      step={step}
      onEnd={(how) => setStep(how === 'lapsed' ? { ...step, lapsed: true } : undefined)}
    />
  );
}
