import { logout } from '@safety/contract';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { authenticate } from './authenticate';

test('tokens that are checked together each open their own session, or none', async ({
  server,
  org,
}) => {
  const { admin, worker, colleague } = org;
  await colleague.call(logout, {});
  const callers = await Promise.all(
    [worker, colleague, admin, worker].map(({ token }) => authenticate(server.services, token)),
  );
  expect(callers.map((caller) => caller?.id)).toEqual([worker.id, undefined, admin.id, worker.id]);
});
