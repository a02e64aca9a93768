import { errorBodySchema, type Input, type JsonEndpoint } from '@safety/contract';
import { z } from 'zod';
import { ownCollection } from '../store/collection';
import type { Command } from './command';

const storedEntry = z.object({
  id: z.string(),
  /** Creation order. A counter, because the device's clock can jump. */
  sequence: z.int(),
  command: z.string(),
  version: z.int(),
  record: z.string(),
  input: z.looseObject({}),
  queuedAt: z.string(),
  /** Why the server refused it. "Syncing" is never stored, so a killed app finds the entry queued. */
  failure: errorBodySchema.shape.error.nullable(),
});

export type Entry<I = object> = Omit<z.infer<typeof storedEntry>, 'input'> & { input: I };
export type Failure = NonNullable<Entry['failure']>;

export const entrySchema: z.ZodType<Entry> = storedEntry;

/** Every write that the server has not yet confirmed. */
export const outbox = ownCollection('outbox', entrySchema);

export function oldestFirst<E extends Entry>(entries: readonly E[]): E[] {
  return [...entries].sort((a, b) => a.sequence - b.sequence);
}

export function isFor(entry: Entry, { name, version }: Pick<Command, 'name' | 'version'>): boolean {
  return entry.command === name && entry.version === version;
}

/** One command's entries, oldest first, for laying over the server's rows. */
export function entriesOf<E extends JsonEndpoint>(
  command: Command<E>,
  entries: readonly Entry[],
): Entry<Input<E>>[] {
  return oldestFirst(entries.filter((entry) => isFor(entry, command))) as Entry<Input<E>>[];
}
