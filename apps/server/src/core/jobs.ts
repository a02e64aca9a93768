import { sql } from 'kysely';
import type { z } from 'zod';
import type { Services } from './context';

export interface JobHandler {
  name: string;
  recurs?: boolean;
  run(services: Services, payload: unknown): Promise<void>;
}

interface Job<Payload> extends JobHandler {
  /** Queues the job in the caller's transaction, so it exists exactly if the change does. */
  enqueue(services: Services, payload: Payload): Promise<void>;
  /** The same, in one statement. A payload that still waits from an earlier call is not doubled. */
  enqueueMany(services: Services, payloads: readonly Payload[]): Promise<void>;
}

/** Work done after the answer. It is retried with backoff for days, so it must be safe to repeat. */
export function job<Payload>(
  name: string,
  schema: z.ZodType<Payload>,
  work: (services: Services, payload: Payload) => Promise<void>,
): Job<Payload> {
  return {
    name,
    run: (services, payload) => work(services, schema.parse(payload)),
    async enqueue({ db }, payload) {
      await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(
        db,
      );
    },
    async enqueueMany({ db }, payloads) {
      await sql`
        select count(graphile_worker.add_job(${name}, value, job_key => ${name} || value::text))
        from json_array_elements(${JSON.stringify(payloads)})`.execute(db);
    },
  };
}

/**
 * Work that every server queues every ten minutes. It finds what is due by the clock, and must be
 * safe to run late, twice, and on two servers at once.
 */
export function recurring(
  name: string,
  work: (services: Services) => Promise<void>,
): JobHandler & { run: typeof work } {
  return { name, recurs: true, run: work };
}
