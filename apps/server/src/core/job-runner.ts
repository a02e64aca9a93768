import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@safety/domain';
import { Logger as JobLogger, run, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Services } from './context';
import { createPool } from './database/connect';
import type { JobHandler } from './jobs';

const RECUR_EVERY_MS = 10 * MINUTE;
const FREE_EVERY_MS = 10 * SECOND;

export function jobLogger(log: Logger): JobLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new JobLogger(() => (level, message) => log[levels[level]](message));
}

const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  sleep(ms, undefined, { signal }).catch(() => undefined);

/**
 * The queue would keep a killed server's jobs for four hours. A living runner holds an advisory lock
 * on its name, which it takes within moments of starting, so the jobs of any other can be freed.
 */
async function freeAbandonedJobs({ db }: Services): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '5 seconds'
      and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
    having count(*) > 0`.execute(db);
}

/**
 * Runs jobs until it is stopped or loses the database. After a loss it cannot know which jobs it
 * still holds, so it ends, and they are freed with its name.
 */
async function runJobs(
  services: Services,
  jobs: JobHandler[],
  stopping: AbortSignal,
): Promise<void> {
  const { settings, log } = services;
  const pgPool = createPool(settings.DATABASE_URL, log, { max: 4 });
  const loss = new AbortController();
  const giveUp = (): void => loss.abort();
  const events: WorkerEvents = new EventEmitter();
  events.on('stop', giveUp).on('worker:getJob:error', giveUp);
  let holder: PoolClient | undefined;
  events.once('pool:create', ({ workerPool: { id } }) => {
    holder?.query('select pg_advisory_lock(hashtextextended($1, 0))', [id]).catch(giveUp);
  });
  try {
    holder = (await pgPool.connect()).on('error', giveUp);
    const runner = await run({
      pgPool,
      events,
      concurrency: 4,
      noHandleSignals: true,
      logger: jobLogger(log),
      parsedCronItems: [],
      // Unbatched, a job's result that cannot be stored is an unhandled rejection, and ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: Object.fromEntries(
        jobs.map((handler) => [handler.name, (payload: unknown) => handler.run(services, payload)]),
      ),
    });
    try {
      const over = AbortSignal.any([stopping, loss.signal]);
      while (!over.aborted)
        await freeAbandonedJobs(services).then(() => pause(FREE_EVERY_MS, over));
    } finally {
      // It refuses to stop if it has already done so by itself.
      await Promise.allSettled([runner.stop(), runner.promise]);
    }
  } finally {
    holder?.release();
    await pgPool.end();
  }
}

/** Works through the queue until the returned function is called. */
export function startJobs(services: Services): () => Promise<void> {
  const { db, log, features } = services;
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const stop = new AbortController();
  async function keepRunning(): Promise<void> {
    while (!stop.signal.aborted) {
      await runJobs(services, jobs, stop.signal).catch((err: unknown) =>
        log.error({ err }, 'the job queue could not be reached'),
      );
      await pause(SECOND, stop.signal);
    }
  }
  const running = keepRunning();
  const timer = setInterval(() => {
    for (const { name } of jobs.filter(({ recurs }) => recurs)) {
      sql`select graphile_worker.add_job(${name}, job_key => ${name}, max_attempts => 1)`
        .execute(db)
        .catch((err: unknown) => log.error({ err }, `${name} could not be queued`));
    }
  }, RECUR_EVERY_MS);
  return () => {
    clearInterval(timer);
    stop.abort();
    return running;
  };
}
