// A backup lacks what was synced after it, and the device that sent that may have the only copy.
import { DAY, type Instant } from '@safety/domain';
import { z } from 'zod';
import { cachedCollection, put, remove, type Change } from '../store/collection';
import type { DeviceStore } from '../store/device-store';
import type { Command } from './command';
import { entrySchema, isFor, outbox, type Entry } from './entries';

const KEPT_MS = 7 * DAY;

/** The entries that the server has confirmed. */
const delivered = cachedCollection(
  'delivered',
  z.object({ id: z.string(), at: z.string(), entry: entrySchema }),
);

export function keepDelivered({ lastSuffices }: Command, entry: Entry, at: Instant): Change {
  return put(delivered, { id: lastSuffices ? entry.record : entry.id, at, entry });
}

export async function forgetOldDeliveries(store: DeviceStore, now: Instant): Promise<void> {
  const kept = await store.read(delivered);
  const old = kept.filter(({ at }) => Date.parse(now) - Date.parse(at) > KEPT_MS);
  await store.write(old.map(({ id }) => remove(delivered, id)));
}

/** Queues them again, in their order and ahead of what is waiting. Those that the backup has are repeats. */
export async function queueAgain(store: DeviceStore, commands: readonly Command[]): Promise<void> {
  const kept = [...(await store.read(delivered))];
  kept.sort((a, b) => Date.parse(a.at) - Date.parse(b.at) || a.entry.sequence - b.entry.sequence);
  const changes: Change[] = [];
  for (const [index, { entry }] of kept.entries()) {
    const command = commands.find((candidate) => isFor(entry, candidate));
    if (!(await command?.againAfterRestore?.(entry.input, store))) continue;
    const again = put(outbox, { ...entry, sequence: index - kept.length });
    changes.push({ ...again, onlyIf: (stored) => !stored });
  }
  await store.write(changes);
}
