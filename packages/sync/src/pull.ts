import { getChanges, type Answer, type Call } from '@safety/contract';
import { z } from 'zod';
import { cachedCollection, FEED, put, putIfNewer, remove } from './store/collection';
import type { DeviceStore } from './store/device-store';
import type { RowKey } from './store/disk';

/** One row, from the end of the first whole pull onwards. */
export const pullState = cachedCollection(
  'pull',
  z.object({
    id: z.literal('pull'),
    cursor: z.string(),
    database: z.string(),
    pulledAt: z.string(),
    /** The server's clock minus the device's. */
    clockOffsetMs: z.number(),
  }),
);

interface Arrival {
  page: Answer<typeof getChanges>;
  clockOffsetMs: number;
}

const nameOf = ({ table, id }: RowKey): string => `${table} ${id}`;

/** Returns a function that brings the device's copy of every feed up to date. */
export function createPull(
  store: DeviceStore,
  call: Call,
  onRestored: () => Promise<void>,
): () => Promise<void> {
  // Kept between calls, so that a long pull goes on where a lost signal stopped it. Only a finished
  // pull's cursor is stored, since it is only then that the rows left unconfirmed are dropped.
  let nextPage: string | undefined;
  let unconfirmed = new Map<string, RowKey & { json: string }>();

  async function ask(cursor: string | undefined): Promise<Arrival> {
    const page = await call(getChanges, { query: { cursor } });
    return { page, clockOffsetMs: Date.parse(page.serverTime) - Date.now() };
  }

  return async () => {
    const [state] = await store.read(pullState);
    for (let coming = ask(nextPage ?? state?.cursor); ;) {
      const { page, clockOffsetMs } = await coming;
      if (page.afresh) {
        const held = await store.scan(FEED);
        unconfirmed = new Map(held.map((row) => [nameOf(row), row]));
        if (state && state.database !== page.database) await onRestored();
      }

      const changes = page.changes.map(({ feed, id, row }) => {
        const table = { table: FEED + feed };
        // A restored database has earlier versions of its rows than the device, and they are the truth.
        const outdated = unconfirmed.get(nameOf({ ...table, id }))?.json;
        return row ? putIfNewer(table, { ...row, id }, outdated) : remove(table, id);
      });
      for (const change of changes) unconfirmed.delete(nameOf(change));
      if (page.more) {
        // The next page travels while this one is written. Its failure is met when its turn comes.
        coming = ask(page.cursor);
        coming.catch(() => undefined);
        await store.write(changes);
        nextPage = page.cursor;
        continue;
      }

      await store.write([
        ...changes,
        ...[...unconfirmed.values()].map((key) => remove(key, key.id)),
        put(pullState, {
          id: 'pull',
          cursor: page.cursor,
          database: page.database,
          pulledAt: page.serverTime,
          clockOffsetMs,
        }),
      ]);
      nextPage = undefined;
      unconfirmed.clear();
      return;
    }
  };
}
