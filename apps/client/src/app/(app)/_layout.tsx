import type { ReactNode } from 'react';
import { OfflineBanner, UpdateBanner, useOrganization } from '../../core';
import { SignedIn } from '../../features/auth';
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
      <App />
    </SignedIn>
  );
}
