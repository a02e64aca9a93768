import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { SyncSummary, useMe, useToday } from '../../core';
import { formatDate, HeaderButton, Screen, Section } from '../../ui';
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
import { TeamToday } from './team-today';

export function HomeScreen(): ReactNode {
  const t = useStrings();
  const { name } = useMe();
  const today = useToday();
  return (
    <Screen
      title={t('title')}
      subtitle={`${name} · ${formatDate(today)}`}
      accessory={<HeaderButton label={t('myQr')} icon={QrCode} href="/qr" />}
      actions={<StartFormButton />}
    >
      <TeamToday />
      <SideBySide
        first={
          <>
            <CheckInDue />
            <FirstSteps />
            <FailedSubmissions />
            <AssetNotices />
            <MyReadiness />
            <Reminders />
            <DraftsToContinue />
            <AssignedForms />
            <MyActions />
            <DocumentsToSign />
            <TrainingDue />
            <CertificatesNeedingAttention />
          </>
        }
        second={
          <>
            <WorkAloneLink />
            <FormsToFillIn />
            <Section title={t('sync')}>
              <SyncSummary />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
