import type { Endpoint } from '@safety/contract';
import { outbox } from '@safety/sync';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useRows } from './rows';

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
