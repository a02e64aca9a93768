// For office work, which needs a connection. What must work offline reads the store and writes the outbox.
import {
  ApiError,
  type Answer,
  type Call,
  type Input,
  type JsonEndpoint,
  type Page,
} from '@safety/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { ListSource, Source } from '../ui';
import { useSync } from './sync-context';

export function useApiQuery<E extends JsonEndpoint>(
  endpoint: E,
  input: Input<E>,
): Source<Answer<E>> {
  const { call } = useSync();
  const { data, error, refetch } = useQuery({
    queryKey: [endpoint.path, input],
    queryFn: () => call(endpoint, input),
  });
  return { data, error, refetch };
}

type ItemOf<E extends JsonEndpoint> = Answer<E> extends Page<infer Item> ? Item : never;

/** A paged endpoint, as the source of a `List`. */
export function useApiList<E extends JsonEndpoint>(
  endpoint: E,
  input: Input<E> & { query: object },
): ListSource<ItemOf<E>> {
  const { call } = useSync();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [endpoint.path, 'pages', input],
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { ...input, query: { ...input.query, cursor } }) as Promise<Page<ItemOf<E>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return { data: items, error, refetch, fetchMore: hasNextPage ? fetchNextPage : undefined };
}

/** Returns a function that makes a change on the server, and resolves once the screens show it. */
export function useApiWrite(): Call {
  const sync = useSync();
  const queries = useQueryClient();
  return useCallback<Call>(
    async (endpoint, input, options) => {
      const refresh = (): Promise<unknown> =>
        Promise.all([queries.invalidateQueries(), sync.pull()]);
      const answer = await sync.call(endpoint, input, options).catch((error: unknown) => {
        // A refusal often means that someone else has changed the record meanwhile.
        if (error instanceof ApiError) void refresh();
        throw error;
      });
      await refresh();
      return answer;
    },
    [sync, queries],
  );
}
