import { z } from 'zod';
import { endpoint, everyone } from './endpoint';
import { instant, pageQuery } from './schemas';

/** A kind of record that devices keep a copy of. */
export interface Feed<Row extends { id: string } = { id: string }> {
  name: string;
  schema: z.ZodType<Row>;
}

export function feed<Row extends { id: string }>(name: string, schema: z.ZodType<Row>): Feed<Row> {
  return { name, schema };
}

/**
 * Counts a row's changes. A record that a device both writes and pulls carries it, so that an
 * answer which arrives late cannot replace a newer row.
 */
export const rowVersion = z.int();

export const getChanges = endpoint({
  method: 'GET',
  path: '/changes',
  summary: "What has changed in the caller's working set since a cursor",
  access: everyone,
  query: pageQuery,
  response: z.object({
    /** This page starts the working set again. Rows not sent by the last page are gone. */
    afresh: z.boolean(),
    /** Changes when the database is restored from a backup, or moved. */
    database: z.string(),
    changes: z.array(
      z.object({ feed: z.string(), id: z.string(), row: z.looseObject({}).nullable() }),
    ),
    cursor: z.string(),
    more: z.boolean(),
    serverTime: instant,
  }),
});
