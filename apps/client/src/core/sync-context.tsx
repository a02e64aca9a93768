import type { Sync, SyncStatus } from '@safety/sync';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

const SyncContext = createContext<Sync | null>(null);

/** Give it the account's id as its `key`, so that nothing of one account is left for the next. */
export function SyncProvider({ sync, children }: PropsWithChildren<{ sync: Sync }>): ReactNode {
  const [queries] = useState(
    // Our server's answer decides whether there is a connection, not the system's report.
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
        },
      }),
  );
  return (
    <SyncContext value={sync}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SyncContext>
  );
}

export function useSync(): Sync {
  const sync = use(SyncContext);
  if (!sync) throw new Error('This screen needs a signed-in account.');
  return sync;
}

/** One part of the status. The component is drawn again only when that part changes. */
export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  const sync = useSync();
  return useSyncExternalStore(sync.subscribe, () => select(sync.status));
}

export const useIsOffline = (): boolean =>
  useSyncStatus(({ connection }) => connection === 'offline');

/** Whether the device cannot bring its records up to date at present. */
export const useIsBehind = (): boolean =>
  useSyncStatus(({ connection, pullFailed }) => connection === 'offline' || pullFailed);
