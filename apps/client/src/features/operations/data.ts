import { getSystemStatus, type SystemStatus } from '@safety/contract';
import { SECOND } from '@safety/domain';
import { useQuery } from '@tanstack/react-query';
import { useSync } from '../../core';
import { useLive } from '../../core/live';
import type { Source } from '../../ui';

/** An answer that is no longer current is withheld: an old "Running" would pass for true. */
export function useSystemStatus(): Source<SystemStatus> {
  const { call } = useSync();
  useLive(getSystemStatus);
  const { data, error, isStale, refetch } = useQuery({
    queryKey: [getSystemStatus.path],
    queryFn: () => call(getSystemStatus, {}, { timeoutMs: 9 * SECOND }),
    staleTime: 30 * SECOND,
    refetchOnMount: 'always',
  });
  return { data: error || isStale ? undefined : data, error, refetch };
}
