import type { ReactNode } from 'react';
import { SyncSummary, useMe, useToday } from '../../core';
import { formatDate, Screen, Section } from '../../ui';
import { SideBySide } from '../../ui/layout/layout';
import { MyActions } from '../actions';
import { AssetNotices } from '../assets';
import { AssignedForms } from '../assignments';
import { CertificatesNeedingAttention } from '../certificates';
import { DocumentsToSign } from '../documents';
import { CheckInDue, WorkAloneLink } from '../lone-worker';
import { MyReadiness, Reminders } from '../qualifications';
import {
  DraftsToContinue,
  FailedSubmissions,
  FormsToFillIn,
  StartFormButton,
} from '../submissions';
import { TrainingDue } from '../training';
import { FirstSteps } from './first-steps';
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
      <SideBySide
        first={
          <>
            <CheckInDue />
            <FirstSteps />
            <FailedSubmissions />
            <AssetNotices />
            <MyReadiness />
            <Reminders />
            <AssignedForms />
            <MyActions />
            <DraftsToContinue />
            <DocumentsToSign />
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
