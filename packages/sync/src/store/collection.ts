import type { Feed } from '@safety/contract';
import type { z } from 'zod';
import type { DiskChange } from './disk';

export interface Identified {
  id: string;
}

/** A table on the device, and what its rows must look like. */
export interface Collection<Row extends Identified = Identified> {
  table: string;
  schema: z.ZodType<Row>;
}

export const OWN = 'own/';
export const FEED = 'feed/';

/** Work that exists only on this device, such as drafts. It outlasts a sign-out. */
export function ownCollection<Row extends Identified>(
  name: string,
  schema: z.ZodType<Row>,
): Collection<Row> {
  return { table: OWN + name, schema };
}

/** The device's copy of a feed. The pull keeps it current, and a sign-out clears it. */
export function feedCollection<Row extends Identified>({
  name,
  schema,
}: Feed<Row>): Collection<Row> {
  return { table: FEED + name, schema };
}

/** Anything else that can be had again. A sign-out clears it. */
export function cachedCollection<Row extends Identified>(
  name: string,
  schema: z.ZodType<Row>,
): Collection<Row> {
  return { table: `cache/${name}`, schema };
}

export interface Change extends DiskChange {
  /** Asked at the moment of writing, with the row that is stored then. */
  onlyIf?: (storedJson: string | undefined) => boolean;
}

export function put<Row extends Identified>({ table }: Collection<Row>, row: NoInfer<Row>): Change {
  return { table, id: row.id, json: JSON.stringify(row) };
}

export function remove({ table }: Pick<Collection, 'table'>, id: string): Change {
  return { table, id, json: null };
}

/** Undefined for text that is not JSON. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

const versionOf = (row: unknown): number =>
  (row as { rowVersion?: number } | null)?.rowVersion ?? 0;

/** Stores a row that the server sent, unless the device has the same, or a later one that is not `outdated`. */
export function putIfNewer<Row extends Identified>(
  { table }: Collection<Row> | { table: string; schema?: undefined },
  row: NoInfer<Row>,
  outdated?: string,
): Change {
  const json = JSON.stringify(row);
  return {
    table,
    id: row.id,
    json,
    onlyIf: (stored) =>
      stored !== json &&
      (!stored || stored === outdated || versionOf(row) >= versionOf(parseJson(stored))),
  };
}

/** As `putIfNewer`, but never adds a row: one that is outside the feed would not be kept current. */
export function updateIfHeld<Row extends Identified>(
  collection: Collection<Row>,
  row: NoInfer<Row>,
): Change {
  const change = putIfNewer(collection, row);
  return { ...change, onlyIf: (stored) => Boolean(stored && change.onlyIf?.(stored)) };
}
