import { getMfa } from '@safety/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../core';
import { Button, Loaded, Screen, Section } from '../../../ui';
import { DeviceList } from './device-list';
import { MfaCard } from './mfa-card';
import { useStrings } from './strings';

export function SecurityScreen(): ReactNode {
  const t = useStrings();
  const mfa = useApiQuery(getMfa, {});
  return (
    <Screen title={t('security')} parent="/profile" kind="form">
      <Section title={t('mfa')}>
        <Loaded source={mfa}>{(state) => <MfaCard {...state} />}</Loaded>
      </Section>
      <Section title={t('password')}>
        <Button label={t('changePassword')} icon={KeyRound} href="/profile/security/password" />
      </Section>
      <Section title={t('devices')}>
        <DeviceList />
      </Section>
    </Screen>
  );
}
