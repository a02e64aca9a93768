import { disableMfa, renewRecoveryCodes, type Answer, type getMfa } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiWrite } from '../../../core';
import { Button, Card, Dialog, Facts, Notice, Row, Text, useOverlays } from '../../../ui';
import { MfaBadge } from '../mfa-badge';
import { PasswordDialog } from './password-dialog';
import { RecoveryCodes } from './recovery-codes';
import { useStrings } from './strings';

const SETUP = '/profile/security/mfa';
const FEW_CODES = 3;

export function MfaCard({ method, required, recoveryCodesLeft }: Answer<typeof getMfa>): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const { ask, toast } = useOverlays();

  function showCodes(codes: string[]): void {
    void ask((close) => (
      <Dialog
        title={t('recoveryCodes')}
        actions={<Button grow variant="primary" label={t('codesSaved')} onPress={close} />}
      >
        <RecoveryCodes codes={codes} />
      </Dialog>
    ));
  }

  function renewCodes(): void {
    void ask((close) => (
      <PasswordDialog
        title={t('renewQuestion')}
        message={t('renewMessage')}
        submitLabel={t('renew')}
        close={close}
        save={async (body) => {
          const { recoveryCodes } = await write(renewRecoveryCodes, { body });
          close();
          showCodes(recoveryCodes);
        }}
      />
    ));
  }

  function turnOff(): void {
    void ask((close) => (
      <PasswordDialog
        title={t('turnOffQuestion')}
        message={t('turnOffMessage')}
        submitLabel={t('turnOff')}
        destructive
        close={close}
        save={async (body) => {
          await write(disableMfa, { body });
          close();
          toast(t('nowOff'));
        }}
      />
    ));
  }

  if (!method) {
    return (
      <Card tone={required ? 'warning' : 'muted'}>
        <MfaBadge on={false} label={t('off')} />
        <Text>{t(required ? 'owed' : 'offMessage')}</Text>
        <Button variant="primary" label={t('setUp')} href={SETUP} />
      </Card>
    );
  }
  return (
    <Card tone="valid">
      <MfaBadge on label={t(required ? 'onRequired' : 'on')} />
      <Facts
        facts={[
          { label: t('method'), value: t(method) },
          { label: t('recoveryCodes'), value: t('codesLeft', { left: recoveryCodesLeft }) },
        ]}
      />
      {recoveryCodesLeft <= FEW_CODES && <Notice tone="warning" message={t('fewCodes')} />}
      <Row wrap>
        <Button grow label={t('newCodes')} onPress={renewCodes} />
        <Button grow label={t('changeMethod')} href={SETUP} />
        {!required && <Button grow variant="caution" label={t('turnOff')} onPress={turnOff} />}
      </Row>
    </Card>
  );
}
