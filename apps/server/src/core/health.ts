import { ApiError, getHealth } from '@safety/contract';
import { sql } from 'kysely';
import { route } from './http/route';

export const healthRoute = route(getHealth, async ({ db }) => {
  await sql`select 1`.execute(db).catch(() => {
    throw new ApiError(503, 'unhealthy', 'The database does not answer.');
  });
  return { ok: true } as const;
});
