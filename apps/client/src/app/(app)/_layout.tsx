import type { ReactNode } from 'react';
import { OfflineBanner, UpdateBanner, useOrganization } from '../../core';
import { CrashedScreen } from '../../core/crashed-screen';
import { AlertBanner } from '../../features/alerts';
import { SignedIn } from '../../features/auth';
import { HelpMeanwhile, LoneWorkerBar, MonitorProvider } from '../../features/lone-worker';
import { useDestinations } from '../../navigation';
import { ScreenStack, Shell } from '../../ui';

export { CrashScreen as ErrorBoundary } from '../../core';

// A screen that crashes must not take "I need help" or an alarm down with it.
export const unstable_settings = { screenErrorBoundary: CrashedScreen };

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
    <SignedIn meanwhile={<HelpMeanwhile />}>
      <MonitorProvider>
        <App />
      </MonitorProvider>
    </SignedIn>
  );
}
