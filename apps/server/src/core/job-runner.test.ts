import { createUser } from '@safety/contract';
import { test } from '@safety/testing/server-test';
import { expect, vi } from 'vitest';

test('a job whose result is lost with the database is run again, and the server lives', async ({
  server,
  org,
}) => {
  const queued = () => server.sql('select from graphile_worker.jobs');
  await expect.poll(queued).toEqual([]);
  await server.sql(`
    create sequence results;
    create function cut_once() returns trigger language plpgsql as $$ begin
      if nextval('results') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
    create trigger cut before delete on graphile_worker._private_jobs
      for each row execute function cut_once()`);
  // The first mail goes nowhere, and seems to have taken a minute.
  vi.spyOn(server.services.mailer, 'send').mockImplementationOnce(() =>
    server.sql(`update graphile_worker._private_jobs set locked_at = now() - interval '1 minute'`),
  );

  const body = { name: 'Nia New', role: 'worker', email: 'nia@example.com' };
  await org.admin.call(createUser, { body });

  expect((await server.mailbox.next(body.email)).subject).toContain('invitation');
  await expect.poll(queued).toEqual([]);
});
