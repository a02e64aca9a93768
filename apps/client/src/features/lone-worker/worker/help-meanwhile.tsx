import { getRunningLoneSession } from '@safety/contract';
import { putIfNewer } from '@safety/sync';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRows, useSync } from '../../../core';
import { useLive } from '../../../core/live';
import { Notice } from '../../../ui';
import { sessions } from '../offline';
import { StandingButtons } from './lone-worker-bar';
import { MonitorProvider } from './monitor';
import { useStanding } from './standing';

function StandingNotice(): ReactNode {
  const view = useStanding();
  return (
    view && (
      <Notice {...view}>
        <StandingButtons view={view} />
      </Notice>
    )
  );
}

/** A running session and its buttons, for a device whose first pull is slow or is refused for want of MFA. */
export function HelpMeanwhile(): ReactNode {
  const { call, store } = useSync();
  useLive(getRunningLoneSession);
  useQuery({
    queryKey: [getRunningLoneSession.path],
    async queryFn() {
      const { session } = await call(getRunningLoneSession, {});
      if (session) await store.write([putIfNewer(sessions, session)]);
      return session;
    },
  });
  // A monitor that knew of no session would call off the reminders.
  return useRows(sessions)?.length ? (
    <MonitorProvider>
      <StandingNotice />
    </MonitorProvider>
  ) : null;
}
