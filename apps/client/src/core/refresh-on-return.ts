import type { Endpoint } from '@safety/contract';
import { MINUTE } from '@safety/domain';
import { outbox } from '@safety/sync';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { every } from '../platform/wake';
import { useRows } from './rows';
import { useSync } from './sync-context';

/** Counts again on each return to the screen, and every minute while it is in front. */
export function useFreshFigures(sources: readonly Endpoint[]): void {
  const queries = useQueryClient();
  const sync = useSync();
  useFocusEffect(
    useCallback(() => {
      function refresh(): void {
        void sync.pull();
        for (const { path } of sources) {
          void queries.invalidateQueries({ queryKey: [path] }, { cancelRefetch: false });
        }
      }
      refresh();
      return every(MINUTE, refresh);
    }, [queries, sync, sources]),
  );
}

/** For a list that leads to screens which change it, some of them through the outbox. */
export function useRefreshOnReturn({ path }: Endpoint): void {
  const queries = useQueryClient();
  const allSent = useRows(outbox)?.every(({ failure }) => failure);
  useFocusEffect(
    useCallback(() => {
      if (allSent) void queries.invalidateQueries({ queryKey: [path] }, { cancelRefetch: false });
    }, [queries, allSent, path]),
  );
}
