import {
  confirmMfa,
  getMfa,
  setUpMailMfa,
  setUpMfa,
  type Answer,
  type MfaMethod,
} from '@safety/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useApiQuery, useForm, useSync } from '../../../core';
import { Button, Choice, Column, Notice, Text, TextField } from '../../../ui';
import { NewCodeButton } from '../new-code-button';
import { AuthenticatorKey } from './authenticator-key';
import { RecoveryCodes } from './recovery-codes';
import { useStrings } from './strings';

/** Draws a step, inside the app or ahead of it. */
type Frame = (step: {
  title: string;
  body: ReactNode;
  actions: ReactNode;
  notice?: ReactNode;
  last?: boolean;
}) => ReactNode;

type Begun = Answer<typeof setUpMfa> | { mailCode: () => Promise<unknown> };

function ChooseStep({
  frame,
  onBegun,
}: {
  frame: Frame;
  onBegun: (begun: Begun) => void;
}): ReactNode {
  const t = useStrings();
  const { call } = useSync();
  const { data: current } = useApiQuery(getMfa, {});
  const [method, setMethod] = useState<MfaMethod>('authenticator');
  const form = useForm({
    schema: setUpMfa.body,
    initial: { password: '' },
    async save(body) {
      if (method === 'authenticator') return onBegun(await call(setUpMfa, { body }));
      const mailCode = (): Promise<unknown> => call(setUpMailMfa, { body });
      await mailCode();
      onBegun({ mailCode });
    },
  });
  const options = (['authenticator', 'mail'] as const).map((value) => ({ value, label: t(value) }));

  return frame({
    title: t('setUpTitle'),
    notice: form.notice,
    actions: (
      <Button
        grow
        variant="primary"
        label={t('continue')}
        busy={form.submitting}
        onPress={form.submit}
      />
    ),
    body: (
      <>
        {current?.method && <Notice tone="primary" message={t('replaces')} />}
        {current?.required && !current.method && <Notice tone="warning" message={t('owed')} />}
        <Column gap="sm">
          <Choice label={t('method')} options={options} value={method} onChange={setMethod} />
          <Text variant="small" color="muted">
            {t(`${method}Hint`)}
          </Text>
        </Column>
        <TextField
          label={t('password')}
          kind="password"
          onSubmit={form.submit}
          {...form.field('password')}
        />
      </>
    ),
  });
}

interface ConfirmProps {
  frame: Frame;
  begun: Begun;
  onConfirmed: (recoveryCodes: string[]) => void;
  onRestart: () => void;
}

function ConfirmStep({ frame, begun, onConfirmed, onRestart }: ConfirmProps): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const queries = useQueryClient();
  const form = useForm({
    schema: confirmMfa.body,
    initial: { code: '' },
    async save(body) {
      // The codes are shown only once, so they do not wait for the pull.
      onConfirmed((await sync.call(confirmMfa, { body })).recoveryCodes);
      void queries.invalidateQueries();
      void sync.syncNow();
    },
  });

  return frame({
    title: t('uri' in begun ? 'authenticator' : 'mail'),
    notice: form.notice,
    actions: (
      <>
        <Button grow label={t('startAgain')} onPress={onRestart} />
        <Button
          grow
          variant="primary"
          label={t('turnOn')}
          busy={form.submitting}
          onPress={form.submit}
        />
      </>
    ),
    body: (
      <>
        {'uri' in begun && <AuthenticatorKey {...begun} />}
        <TextField
          label={t('code')}
          hint={t('uri' in begun ? 'codeFromApp' : 'codeFromMail')}
          kind="code"
          onSubmit={form.submit}
          {...form.field('code')}
        />
        {'mailCode' in begun && <NewCodeButton send={begun.mailCode} />}
      </>
    ),
  });
}

/** Choose a method, confirm it with its first code, and see the recovery codes. */
export function MfaSetup({ frame, onDone }: { frame: Frame; onDone: () => void }): ReactNode {
  const t = useStrings();
  const [begun, setBegun] = useState<Begun>();
  const [codes, setCodes] = useState<string[]>();

  if (codes) {
    return frame({
      last: true,
      title: t('recoveryCodes'),
      actions: <Button grow variant="primary" label={t('codesSaved')} onPress={onDone} />,
      body: (
        <>
          <Notice tone="valid" message={t('nowOn')} />
          <RecoveryCodes codes={codes} />
        </>
      ),
    });
  }
  if (!begun) return <ChooseStep frame={frame} onBegun={setBegun} />;
  return (
    <ConfirmStep
      frame={frame}
      begun={begun}
      onConfirmed={setCodes}
      onRestart={() => setBegun(undefined)}
    />
  );
}
