import { ApiError, MFA_STEP_ENDED, resendMfaCode, verifyMfa, type MfaStep } from '@safety/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from '../../core/form';
import { Button, Column, EntryScreen, Notice, TextField } from '../../ui';
import { NewCodeButton } from './new-code-button';
import { useSessions } from './sessions-context';
import { useStrings } from './strings';
import { useUnavailableText } from './unavailable';

const schema = verifyMfa.body.pick({ code: true });

/** The second half of signing in, for a person who has MFA on. */
export function CodeStep({
  step: { mfaToken, codeMailed },
  onEnd,
}: {
  step: MfaStep;
  onEnd: (how: 'signedIn' | 'lapsed' | 'cancelled') => void;
}): ReactNode {
  const t = useStrings();
  const [sessions] = useSessions();
  const [mailed, setMailed] = useState(codeMailed);
  const [recovering, setRecovering] = useState(false);

  function noteLapse(error: unknown): never {
    if (error instanceof ApiError && error.code === MFA_STEP_ENDED) onEnd('lapsed');
    throw error;
  }

  const form = useForm({
    schema,
    initial: { code: '' },
    async save({ code }) {
      await sessions.giveCode(mfaToken, code).catch(noteLapse);
      onEnd('signedIn');
    },
    explain: useUnavailableText(),
  });

  async function resend(): Promise<void> {
    await sessions.call(resendMfaCode, { body: { mfaToken } }).catch(noteLapse);
    setMailed(true);
  }

  function switchKind(): void {
    form.reset();
    setRecovering(!recovering);
  }

  const source = recovering ? 'fromRecovery' : mailed === undefined ? 'fromApp' : 'fromMail';
  const unsent = source === 'fromMail' && !mailed;
  const code = form.field('code');
  return (
    <EntryScreen title={t('codeStep')} message={unsent ? undefined : t(source)}>
      {unsent && <Notice tone="warning" message={t('codeNotMailed')} />}
      <TextField
        key={source}
        label={t(recovering ? 'recoveryCode' : 'code')}
        kind={recovering ? 'verbatim' : 'code'}
        onSubmit={form.submit}
        {...code}
        // The only field, so it has the focus from the start.
        attention={1 + (code.attention ?? 0)}
      />
      {form.notice}
      <Column gap="sm">
        <Button
          variant="primary"
          label={t('verify')}
          busy={form.submitting}
          onPress={form.submit}
        />
        {source === 'fromMail' && <NewCodeButton send={resend} />}
        <Button
          variant="quiet"
          label={t(recovering ? 'useCode' : 'useRecovery')}
          onPress={switchKind}
        />
        <Button variant="quiet" label={t('toSignIn')} onPress={() => onEnd('cancelled')} />
      </Column>
    </EntryScreen>
  );
}
