import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { getHealth, getPlan } from '@safety/contract';
import { refusal, test } from '@safety/testing/server-test';
import { startTestServer } from '@safety/testing/test-server';
import { expect, onTestFinished } from 'vitest';

test.for([
  ['broken JSON', '/auth/login', '{"email":', 400],
  ['a key that would reach a prototype', '/auth/login', '{"__proto__":{}}', 400],
  ['a list where an object belongs', '/auth/login', '[]', 422],
  ['a body over 1 MB', '/auth/login', JSON.stringify('x'.repeat(1024 * 1024)), 413],
  ['an unknown path', '/nothing', '{}', 404],
  ['a broken path', '/certificates/%zz', '{}', 400],
])('%s gets a 4xx in the one error format', async ([, path, body, status], { server }) => {
  const response = await fetch(`${server.url}/api${path}`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json' },
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    error: { code: expect.any(String), message: expect.any(String) },
  });
});

test('an answer holds only what its schema names', async ({ server, org }) => {
  const response = await fetch(`${server.url}/api/org/plan`, {
    headers: { authorization: `Bearer ${org.worker.token}` },
  });
  expect(await response.json()).toEqual({ plan: 'pro', planActive: true });
});

test('the rate limit counts each person apart', async () => {
  const server = await startTestServer({ environment: { RATE_LIMIT_PER_MIN: '5' } });
  onTestFinished(() => server.close());
  const { worker, colleague } = await server.createOrg();
  for (let n = 0; n < 5; n++) await worker.call(getPlan, {});
  expect(await refusal(worker.call(getPlan, {}))).toMatchObject({ status: 429, isTemporary: true });
  await colleague.call(getPlan, {});
});

test('the server carries on after its database connections are cut', async ({ server, org }) => {
  await server.sql(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await expect.poll(() => server.stranger(getHealth, {})).toEqual({ ok: true });
  await expect.poll(() => org.worker.call(getPlan, {})).toHaveProperty('plan');
});

test('a connection is not closed for silence while its answer is being worked out', async ({
  server,
  org,
}) => {
  const holder = await server.services.pool.connect();
  await holder.query('begin; lock imports');
  const hurry = ({ socket }) => socket.setTimeout(1000, () => holder.query('rollback'));
  subscribe('http.server.request.start', hurry);
  const answer = await fetch(`${server.url}/api/imports`, {
    headers: { authorization: `Bearer ${org.admin.token}`, connection: 'close' },
  }).finally(() => {
    unsubscribe('http.server.request.start', hurry);
    holder.release();
  });
  expect(answer.status).toBe(200);
});
