import type { ReactNode } from 'react';
import { OfflineBanner, UpdateBanner, useOrganization } from '../../core';
import { AlertBanner } from '../../features/alerts';
import { SignedIn } from '../../features/auth';
import { LoneWorkerBar, MonitorProvider } from '../../features/lone-worker';
import { useDestinations } from '../../navigation';
import { ScreenStack, Shell } from '../../ui';

export { CrashScreen as ErrorBoundary } from '../../core';

function App(): ReactNode {
  return (
    <Shell
      title={useOrganization().name}
      destinations={useDestinations()}
      banners={
        <>
          <LoneWorkerBar />
          <AlertBanner reminderHref="/lone-worker" />
          <OfflineBanner />
          <UpdateBanner />
        </>
      }
    >
      <ScreenStack />
    </Shell>
  );
}

export default function AppLayout(): ReactNode {
  return (
    <SignedIn>
      <MonitorProvider>
        <App />
      </MonitorProvider>
    </SignedIn>
  );
}
