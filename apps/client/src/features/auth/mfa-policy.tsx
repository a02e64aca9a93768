import { getMfa, getMfaPolicy, putMfaPolicy } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiQuery, useApiWrite } from '../../core';
import { Button, Card, Loaded, Section, Text, useConfirm } from '../../ui';
import { useStrings } from './admin-strings';
import { MfaBadge } from './mfa-badge';

/** The section of Organization settings in which an admin requires MFA of everyone. */
export function MfaPolicy(): ReactNode {
  const t = useStrings();
  const policy = useApiQuery(getMfaPolicy, {});
  const lacksOwn = useApiQuery(getMfa, {}).data?.method === null;
  const write = useApiWrite();
  const confirm = useConfirm();

  async function change(action: 'require' | 'relax'): Promise<void> {
    const agreed = await confirm({
      title: t(`${action}Question`),
      message: t(`${action}Message`),
      confirmLabel: t(action),
    });
    if (agreed) await write(putMfaPolicy, { body: { required: action === 'require' } });
  }

  return (
    <Section title={t('policy')}>
      <Loaded source={policy}>
        {({ required, peopleWithout: count }) => {
          const action = required ? 'relax' : 'require';
          return (
            <Card tone={required ? 'valid' : 'muted'}>
              <MfaBadge on={required} label={t(required ? 'required' : 'optional')} />
              <Text>{count > 0 ? t('without', { count }) : t('everyoneHasIt')}</Text>
              {lacksOwn ? (
                <>
                  <Text color="muted">{t('yoursFirst')}</Text>
                  <Button label={t('setUpYours')} href="/profile/security/mfa" />
                </>
              ) : (
                <Button label={t(action)} onPress={() => change(action)} />
              )}
            </Card>
          );
        }}
      </Loaded>
    </Section>
  );
}
