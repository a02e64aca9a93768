// `npm run dev:backdate [-- MINUTES]`: moves the dev database's running lone-worker sessions into
// the past, by that many minutes or else just far enough for their alerts to be due.
import { ALERT_AFTER_MS } from '@safety/domain';
import { createLog, createPool, runProgram, StartupError } from '@safety/server';
import { devEnvironment } from './settings';

await runProgram(async () => {
  const [minutes = null] = process.argv.slice(2);
  if (minutes !== null && !/^\d{1,4}$/.test(minutes)) {
    throw new StartupError(
      'Give a whole number of minutes, or nothing to go straight to the alert.',
    );
  }
  const pool = createPool(devEnvironment().DATABASE_URL ?? '', createLog('error'), { max: 1 });
  const { rows } = await pool
    .query<{ name: string }>(
      `with shift as (
         select org_id, id,
           coalesce($1 * interval '1 minute', due_at + $2 * interval '1 millisecond' - now()) as back
         from lone_sessions where state in ('active', 'overdue')
       )
       update lone_sessions s set started_at = started_at - back, due_at = due_at - back,
         last_check_in = last_check_in - back, ends_at = ends_at - back
       from shift, users u where (s.org_id, s.id) = (shift.org_id, shift.id) and u.id = s.user_id
       returning u.name`,
      [minutes, ALERT_AFTER_MS],
    )
    .catch(({ message }: Error) => {
      throw new StartupError(
        `Cannot use the dev database (${message}): run \`npm run dev\` first.`,
      );
    })
    .finally(() => pool.end());
  for (const { name } of rows) console.log(`Back-dated the session of ${name}.`);
  if (rows.length === 0) console.log('No session is counting down. Start one under Lone Worker.');
});
