import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@safety/domain';
import type { Pool } from 'pg';
import type { Services } from './context';
import { connect } from './database/connect';

export const STALLED_AFTER_MS = 30 * SECOND;

export interface Timer {
  name: string;
  /** The server is unhealthy while this one fails or hangs. */
  vital?: boolean;
  run(services: Services, stopping: AbortSignal): Promise<void>;
  /** Waits for whatever `run` has left going. */
  finish?(): Promise<unknown>;
}

/** For each server in this process, until when each vital timer counts as running. */
const pulses = new WeakMap<Pool, Map<string, number>>();

/** The name of a vital timer that is not doing its work, if there is one. */
export function stalledTimer({ pool }: Services): string | undefined {
  return [...(pulses.get(pool) ?? [])].find(([, until]) => until < performance.now())?.[0];
}

/**
 * Runs each timer now and a second after each run, until the returned function is called. They
 * have connections of their own, so that a busy API cannot keep them waiting.
 */
export function startTimers(
  services: Services,
  connections: number,
  timers: readonly Timer[],
): () => Promise<void> {
  const { settings, log } = services;
  const own = { ...services, ...connect(settings.DATABASE_URL, log, connections) };
  const pulse = pulses.get(services.pool) ?? new Map<string, number>();
  pulses.set(services.pool, pulse);
  const stop = new AbortController();
  const { signal } = stop;

  const loops = timers.map(async (timer) => {
    const beat = (lastsMs: number): unknown =>
      timer.vital && pulse.set(timer.name, performance.now() + lastsMs);
    beat(STALLED_AFTER_MS);
    while (!signal.aborted) {
      try {
        await timer.run(own, signal);
        beat(STALLED_AFTER_MS);
      } catch (err) {
        log.error({ err }, `${timer.name} failed`);
        beat(0);
      }
      await sleep(SECOND, undefined, { signal }).catch(() => undefined);
    }
    await timer.finish?.();
  });

  return async () => {
    stop.abort();
    await Promise.all(loops);
    await own.pool.end();
  };
}
