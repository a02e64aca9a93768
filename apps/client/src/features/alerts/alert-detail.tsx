import { acknowledgeAlert, getAlert, type Alert } from '@safety/contract';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useApiQuery, useApiWrite } from '../../core';
import { useLive } from '../../core/live';
import { Button, Card, Facts, formatMoment, Loaded, Screen, useOverlays } from '../../ui';
import { AlertBadge, lookOf } from './alert-status';
import { AlertTimeline } from './alert-timeline';
import { CloseDialog, type ResumeQuestion } from './close-dialog';
import { useKnownAlarms } from './data';
import { useStrings } from './strings';

/** What the feature that raises a kind of alert adds to its page. */
export interface KindParts {
  /** What a responder needs in order to act. */
  details: (recordId: string, subjectId: string | null) => ReactNode;
  history?: (recordId: string) => ReactNode;
  resumeQuestion?: ResumeQuestion;
}

function Standing({ alert }: { alert: Alert }): ReactNode {
  const t = useStrings();
  const byAt = (name: string | null, at: string | null): string =>
    name && at ? t('byAt', { name, time: formatMoment(at) }) : '';
  const facts = [
    { label: t('raised'), value: formatMoment(alert.raisedAt) },
    { label: t('acknowledged'), value: byAt(alert.acknowledgedByName, alert.acknowledgedAt) },
    { label: t('closed'), value: byAt(alert.closedByName, alert.closedAt) },
    { label: t('outcome'), value: alert.outcome ? t(alert.outcome) : '' },
    { label: t('note'), value: alert.closingNote },
  ];
  return (
    <Card tone={lookOf(alert).tone}>
      <AlertBadge alert={alert} />
      <Facts facts={facts} />
    </Card>
  );
}

function Responses({
  alert,
  parts,
  reread,
}: {
  alert: Alert;
  parts?: KindParts;
  reread?: () => unknown;
}): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const { ask } = useOverlays();
  const { id, round, state } = alert;
  // A refusal means that the alert has changed, so the page must show how.
  const acknowledge = (): Promise<unknown> =>
    write(acknowledgeAlert, { params: { id }, body: { round } }).finally(reread);
  const askToClose = (): void =>
    void ask((close) => (
      <CloseDialog alert={alert} resumeQuestion={parts?.resumeQuestion} close={close} />
    )).finally(reread);
  return (
    <>
      <Button
        grow
        variant={state === 'open' ? 'secondary' : 'primary'}
        label={t('close')}
        onPress={askToClose}
      />
      {state === 'open' && (
        <Button grow variant="primary" icon={Hand} label={t('acknowledge')} onPress={acknowledge} />
      )}
    </>
  );
}

export function AlertDetail({
  id,
  kinds,
}: {
  id: string;
  kinds: Partial<Record<string, KindParts>>;
}): ReactNode {
  const t = useStrings();
  const source = useApiQuery(getAlert, { params: { id } });
  useLive(getAlert);
  const known = useKnownAlarms()?.find((alarm) => alarm.id === id);
  const alert = source.data ?? known;
  const parts = alert && kinds[alert.kind];

  return (
    <Screen
      title={alert?.title ?? t('alert')}
      subtitle={alert?.subjectName ?? undefined}
      parent="/alerts"
      actions={
        alert &&
        alert.state !== 'closed' && (
          <Responses alert={alert} parts={parts} reread={source.refetch} />
        )
      }
    >
      <Loaded source={{ ...source, data: alert }}>
        {(loaded) => (
          <>
            <Standing alert={loaded} />
            {parts?.details(loaded.recordId, loaded.subjectId)}
            <AlertTimeline id={id} />
            {parts?.history?.(loaded.recordId)}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
