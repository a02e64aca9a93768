import type { ReactNode } from 'react';
import { OfflineBanner, useOrganization } from '../core';
import { QueryProvider } from '../core/query-provider';
import { UpdateBanner } from '../core/system-screens';
import { AlertBanner } from '../features/alerts';
import { Gates } from '../features/auth/gates';
import { HelpMeanwhile, LoneWorkerBar, MonitorProvider } from '../features/lone-worker';
import { useDestinations } from '../navigation';
import { ScreenStack, Shell } from '../ui';
import { useIsTypingOnPhone } from '../ui/layout/room';
import { LiveRegion } from '../ui/status/live-region';

function App(): ReactNode {
  const typing = useIsTypingOnPhone();
  return (
    <Shell
      title={useOrganization().name}
      destinations={useDestinations()}
      banners={
        <>
          <LoneWorkerBar />
          <AlertBanner reminderHref="/lone-worker" />
          <LiveRegion>
            {!typing && <OfflineBanner />}
            <UpdateBanner />
          </LiveRegion>
        </>
      }
    >
      <ScreenStack />
    </Shell>
  );
}

export function Frame(): ReactNode {
  return (
    <QueryProvider>
      <Gates meanwhile={<HelpMeanwhile />}>
        <MonitorProvider>
          <App />
        </MonitorProvider>
      </Gates>
    </QueryProvider>
  );
}
