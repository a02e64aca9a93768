import type { ReactNode } from 'react';
import { CrashedScreen } from '../../core/crashed-screen';
import { SignedIn } from '../../features/auth';
import { SignedInApp } from '../../screen-at';

export { CrashScreen as ErrorBoundary } from '../../core/system-screens';

// A screen that crashes must not take "I need help" or an alarm down with it.
export const unstable_settings = { screenErrorBoundary: CrashedScreen };

export default function AppLayout(): ReactNode {
  return (
    <SignedIn>
      <SignedInApp />
    </SignedIn>
  );
}
