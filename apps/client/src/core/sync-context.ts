import type { Sync, SyncStatus } from '@safety/sync';
import { createContext, use, useSyncExternalStore } from 'react';

/** Give it the account's id as its `key`, so that nothing of one account is left for the next. */
export const SyncContext = createContext<Sync | null>(null);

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
