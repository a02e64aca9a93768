import { isMet } from '@safety/domain';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { SyncSummary, useMe, useToday } from '../../core';
import { formatDate, HeaderButton, Screen, Section } from '../../ui';
import { SideBySide } from '../../ui/layout/layout';
import { MyActions } from '../actions';
import { AssetNotices } from '../assets';
import { AssignedForms } from '../assignments';
import { CertificatesNeedingAttention, LostChanges } from '../certificates';
import { DocumentsToSign } from '../documents';
import { CheckInDue, WorkAloneLink } from '../lone-worker';
import { MyReadiness, Reminders, useReadinessOf } from '../qualifications';
import {
  DraftsToContinue,
  FailedSubmissions,
  FormsToFillIn,
  StartFormButton,
  useHasForms,
} from '../submissions';
import { TrainingDue } from '../training';
import { FirstSteps } from './first-steps';
import { useStrings } from './strings';
import { TeamToday } from './team-today';

/** Leaves out what Readiness already asks for. */
function OtherThingsToDo(): ReactNode {
  const standings = useReadinessOf()(useMe().id)?.standings ?? [];
  const lacked = standings.filter((one) => !isMet(one));
  const asked = lacked.map(({ targetId }) => targetId);
  const voided = lacked.filter(({ state }) => state === 'expired' || state === 'rejected');
  return (
    <>
      <DocumentsToSign except={asked} />
      <TrainingDue except={asked} />
      <CertificatesNeedingAttention except={voided.flatMap(({ evidenceId }) => evidenceId ?? [])} />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const t = useStrings();
  const { name } = useMe();
  const today = useToday();
  const hasForms = useHasForms();
  return (
    <Screen
      title={t('title')}
      subtitle={`${name} · ${formatDate(today)}`}
      accessory={<HeaderButton label={t('myQr')} icon={QrCode} href="/qr" />}
      actions={hasForms && <StartFormButton />}
    >
      <TeamToday />
      <SideBySide
        first={
          <>
            <CheckInDue />
            <FirstSteps />
            <FailedSubmissions />
            <AssetNotices />
            <LostChanges />
            <MyReadiness />
            <Reminders />
            <DraftsToContinue />
            <AssignedForms />
            <MyActions />
            <OtherThingsToDo />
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
