import type { ReactNode } from 'react';
import { SyncSummary, useMe, useToday } from '../../core';
import { formatDate, Screen, Section } from '../../ui';
import { CertificatesNeedingAttention } from '../certificates';
import { useStrings } from './strings';

export function HomeScreen(): ReactNode {
  const t = useStrings();
  const { name } = useMe();
  const today = useToday();
  return (
    <Screen kind="form" title={t('title')} subtitle={`${name} · ${formatDate(today)}`}>
      <CertificatesNeedingAttention />
      <Section title={t('sync')}>
        <SyncSummary />
      </Section>
    </Screen>
  );
}
