import { hasPaidFeatures } from '@safety/domain';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../../core';
import { Button, Notice, Screen, useFailureText } from '../../../ui';
import { Paid, usePlan } from '../../organization';
import { BoardLink } from '../board-link';
import { useStrings } from '../strings';
import { useWatchStrings } from '../watch-strings';
import { useMonitor } from './monitor';
import { RunningSession } from './running-session';
import { useStanding } from './standing';
import { StartForm, type StartValues } from './start-form';
import { HelpButton } from './tap-buttons';

function NotMonitoredNotice(): ReactNode {
  const t = useWatchStrings();
  const failureText = useFailureText();
  const { refusal, endedElsewhere, unsent, dismiss } = useMonitor();
  if (!refusal && !(endedElsewhere && unsent.length === 0)) return null;
  return (
    <Notice
      tone={refusal ? 'danger' : 'warning'}
      message={refusal ? failureText(refusal) : t('stoppedMessage')}
    >
      <Button label={t('dismiss')} onPress={dismiss} />
    </Notice>
  );
}

export function LoneWorkerScreen(): ReactNode {
  const t = useStrings();
  const plan = usePlan();
  const view = useStanding();
  const { session, refusal } = useMonitor();
  const isWorker = useMe().role === 'worker';
  const [typed, setTyped] = useState<StartValues>({ intervalMin: '60', note: '', endsAt: null });
  if (session === undefined) return null;

  // The plan is asked only for a new session. One that is running outlasts it.
  if (view && view.standing !== 'refused' && view.standing !== 'stopped') {
    return (
      <RunningSession view={view} footer={<BoardLink />}>
        <NotMonitoredNotice />
      </RunningSession>
    );
  }
  if (plan && hasPaidFeatures(plan)) {
    return (
      <StartForm initial={typed} onStart={setTyped} footer={isWorker && <BoardLink />}>
        <NotMonitoredNotice />
        {!isWorker && <BoardLink />}
      </StartForm>
    );
  }
  // Whoever counted on being watched can still call for help.
  const help = (refusal ?? plan?.plan === 'pro') && <HelpButton />;
  return (
    <Screen kind="form" title={t('title')} subtitle={t('notMonitored')} actions={help}>
      <NotMonitoredNotice />
      <Paid feature={t('title')} />
      <BoardLink />
    </Screen>
  );
}
