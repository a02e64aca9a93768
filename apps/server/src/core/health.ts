import { ApiError, getHealth } from '@safety/contract';
import { sql } from 'kysely';
import { route } from './http/route';
import { stalledTimer } from './timers';

export const healthRoute = route(getHealth, async (services) => {
  await sql`select 1`.execute(services.db).catch(() => {
    throw new ApiError(503, 'unhealthy', 'The database does not answer.');
  });
  const stalled = stalledTimer(services);
  if (stalled) throw new ApiError(503, 'unhealthy', `The ${stalled} is not running.`);
  return { ok: true } as const;
});
