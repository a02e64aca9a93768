import { getHealth } from '@safety/contract';
import { phrase } from '@safety/language';
import { sql } from 'kysely';
import { Refusal } from './http/refusals';
import { route } from './http/route';
import { stalledTimer } from './timers';

export const healthRoute = route(getHealth, async (services) => {
  await sql`select 1`.execute(services.db).catch(() => {
    throw new Refusal(503, 'unhealthy', 'The database does not answer.');
  });
  const stalled = stalledTimer(services);
  if (stalled)
    throw new Refusal(503, 'unhealthy', phrase('The {{stalled}} is not running.', { stalled }));
});
