import type { Endpoint } from '@safety/contract';
import { SECOND, toInstant, type Instant } from '@safety/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { every } from '../platform/wake';
import { useSync } from './sync-context';

const LIVE_MS = 10 * SECOND;

/** The server's time, rounded down to `stepMs`, kept current. */
export function useNow(stepMs = SECOND): Instant {
  const sync = useSync();
  const subscribe = useCallback(
    (onTick: () => void) => every(Math.max(SECOND / 4, stepMs / 60), onTick),
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () =>
    toInstant(Math.floor(Date.parse(sync.now()) / stepMs) * stepMs),
  );
}

/** Reads this endpoint's queries again every ten seconds, also in a tab that is out of sight. */
export function useLive({ path }: Endpoint): void {
  const queries = useQueryClient();
  useEffect(
    () =>
      every(LIVE_MS, () => {
        // A slow request is left to finish or fail. Restarted each time, it would do neither.
        void queries.refetchQueries({ queryKey: [path], type: 'active' }, { cancelRefetch: false });
      }),
    [queries, path],
  );
}
