import { MINUTE } from '@safety/domain';
import { Logger as JobLogger, run } from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { z } from 'zod';
import type { Services } from './context';
import { createPool } from './database/connect';

const RECUR_EVERY_MS = 10 * MINUTE;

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

export function jobLogger(log: Logger): JobLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new JobLogger(() => (level, message) => log[levels[level]](message));
}

/** Works through the queue until the returned function is called. */
export async function startJobs(services: Services): Promise<() => Promise<void>> {
  const { settings, log, features } = services;
  const pgPool = createPool(settings.DATABASE_URL, log, { max: 4 });
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const runner = await run({
    pgPool,
    concurrency: 4,
    noHandleSignals: true,
    logger: jobLogger(log),
    parsedCronItems: [],
    taskList: Object.fromEntries(
      jobs.map((handler) => [handler.name, (payload: unknown) => handler.run(services, payload)]),
    ),
  });
  const timer = setInterval(() => {
    for (const { name } of jobs.filter(({ recurs }) => recurs)) {
      runner
        .addJob(name, {}, { jobKey: name, maxAttempts: 1 })
        .catch((err: unknown) => log.error({ err }, `${name} could not be queued`));
    }
  }, RECUR_EVERY_MS);
  return async () => {
    clearInterval(timer);
    await runner.stop();
    await pgPool.end();
  };
}
