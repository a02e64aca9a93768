import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { isWebBuild } from '../platform/build';
import { onWake } from '../platform/wake';

// By itself the library hears only a browser's events, and would never read anything again on a phone.
if (!isWebBuild) focusManager.setEventListener(onWake);

/** Belongs inside `SyncContext`, so that one account's answers are not kept for the next. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queries] = useState(
    // Our server's answer decides whether there is a connection, not the system's report.
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
        },
      }),
  );
  return <QueryClientProvider client={queries}>{children}</QueryClientProvider>;
}
