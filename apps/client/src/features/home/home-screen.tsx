import type { ReactNode } from 'react';
import { SyncSummary, useMe, useToday } from '../../core';
import { formatDate, Screen, Section } from '../../ui';
import { TwoColumns } from '../../ui/layout';
import { CertificatesNeedingAttention } from '../certificates';
import { CheckInDue, WorkAloneLink } from '../lone-worker';
import {
  DraftsToContinue,
  FailedSubmissions,
  FormsToFillIn,
  StartFormButton,
} from '../submissions';
import { TrainingDue } from '../training';
import { useStrings } from './strings';

export function HomeScreen(): ReactNode {
  const t = useStrings();
  const { name } = useMe();
  const today = useToday();
  return (
    <Screen
      title={t('title')}
      subtitle={`${name} · ${formatDate(today)}`}
      actions={<StartFormButton />}
    >
      <TwoColumns
        first={
          <>
            <CheckInDue />
            <FailedSubmissions />
            <DraftsToContinue />
            <TrainingDue />
            <CertificatesNeedingAttention />
          </>
        }
        second={
          <>
            <FormsToFillIn />
            <WorkAloneLink />
            <Section title={t('sync')}>
              <SyncSummary />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
