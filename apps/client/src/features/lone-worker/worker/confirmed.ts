// What the server has said. Nothing that is only queued on this device is laid over it.
import { getLoneSession, listResponders, type Contact, type LoneSession } from '@safety/contract';
import { MINUTE, SECOND } from '@safety/domain';
import { cachedCollection, put, putIfNewer } from '@safety/sync';
import { skipToken, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { useRow, useRows, useSync } from '../../../core';
import { useLive } from '../../../core/live';
import { sessions } from '../offline';

const knownResponders = cachedCollection(
  'responders',
  z.object({ id: z.literal('mine'), page: listResponders.response }),
);

const QUICK = { timeoutMs: 9 * SECOND };

function runningAmong(rows: readonly (LoneSession | undefined)[]): LoneSession | null {
  const oldestFirst = rows
    .filter((row) => row !== undefined)
    .sort((a, b) => a.rowVersion - b.rowVersion);
  const latest = [...new Map(oldestFirst.map((row) => [row.id, row])).values()];
  const running = latest.filter(({ state }) => state !== 'ended');
  return running.sort((a, b) => b.startedAt.localeCompare(a.startedAt))[0] ?? null;
}

/**
 * The running session: undefined while it is read, null if there is none. Answers count as well as
 * stored rows, `unstored` among them, so that a full disk does not leave an old state on screen.
 */
export function useRunningSession(unstored?: LoneSession): LoneSession | null | undefined {
  const { call, store } = useSync();
  const stored = useRows(sessions);
  const known = [...(stored ?? []), unstored];
  const id = runningAmong(known)?.id;

  async function read(id: string): Promise<LoneSession> {
    const session = await call(getLoneSession, { params: { id } }, QUICK);
    await store.write([putIfNewer(sessions, session)]).catch(() => undefined);
    return session;
  }
  useLive(getLoneSession);
  const { data } = useQuery({
    queryKey: [getLoneSession.path, 'mine', id],
    queryFn: id ? () => read(id) : skipToken,
  });
  return stored && runningAmong([...known, data]);
}

/** Who would be alerted, kept on the device for when there is no signal. Undefined if it never heard. */
export function useResponders(keepFresh: boolean): readonly Contact[] | undefined {
  const { call, store } = useSync();
  const stored = useRow(knownResponders, 'mine');
  const { data } = useQuery({
    queryKey: [listResponders.path],
    async queryFn() {
      const page = await call(listResponders, {}, QUICK);
      await store.write([put(knownResponders, { id: 'mine', page })]).catch(() => undefined);
      return page;
    },
    refetchInterval: keepFresh && MINUTE,
  });
  return (data ?? stored?.page)?.items;
}
