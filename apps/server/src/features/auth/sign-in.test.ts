import * as api from '@safety/contract';
import { DAY, HOUR, MINUTE } from '@safety/domain';
import { atOnce, join, outcome, withAuthenticator } from '@safety/testing/accounts';
import { refusal, test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';

const guess = (server, email) => server.stranger(api.login, { body: { email, password: 'wrong' } });

describe('the lock', () => {
  test('allows ten guesses, however fast, and treats an unknown address alike', async ({
    server,
    org,
  }) => {
    await server.choosePassword(org.worker);
    for (const email of [org.worker.email, org.colleague.email, 'nobody@example.com']) {
      expect(await atOnce(14, () => guess(server, email))).toEqual([
        ...Array(4).fill('locked'),
        ...Array(10).fill('wrong_credentials'),
      ]);
    }
  });

  test('holds 15 minutes, and leaves a signed-in device alone', async ({ server, org }) => {
    const { call, password, signIn } = await join(server, org.worker);
    server.clock.set(server.clock.now());
    await atOnce(10, () => signIn('wrong'));
    server.clock.advance(14 * MINUTE);
    expect(await outcome(signIn())).toBe('locked');
    await call(api.renewSession, {});
    await call(api.setUpMfa, { body: { password } });
    server.clock.advance(MINUTE);
    expect(await signIn()).toHaveProperty('token');
  });

  test('counts passwords and codes together, and a right password forgives neither', async ({
    server,
    org,
  }) => {
    const { code, signIn, verify, recoveryCodes } = await withAuthenticator(server, org.worker);
    await atOnce(3, () => signIn('wrong'));
    for (let n = 0; n < 4; n++) expect(await outcome(verify(code(9)))).toBe('wrong_code');
    const step = await signIn();
    expect(await atOnce(5, () => verify(code(9), step))).toEqual([
      'locked',
      'locked',
      ...Array(3).fill('wrong_code'),
    ]);
    for (const right of [code(), recoveryCodes[0]])
      expect(await outcome(verify(right, step))).toBe('locked');
    server.clock.advance(15 * MINUTE);
    expect(await outcome(verify(recoveryCodes[0]))).toBe('ok');
  });

  test('is not closed by right passwords, however many come at once', async ({ server, org }) => {
    const { signIn } = await join(server, org.worker);
    expect(await atOnce(20, () => signIn())).toEqual(Array(20).fill('ok'));
  });

  test('limits guesses from a signed-in device, without stopping its work', async ({
    server,
    org,
  }) => {
    const { call, password, signIn } = await join(server, org.worker);
    await atOnce(10, () => call(api.setUpMfa, { body: { password: 'wrong' } }));
    expect((await refusal(call(api.setUpMfa, { body: { password } }))).status).toBe(423);
    await call(api.getPlan, {});
    expect(await signIn()).toHaveProperty('token');
  });

  test('forgets the addresses that strangers tried', async ({ server }) => {
    await refusal(guess(server, 'passer-by@example.com'));
    server.clock.advance(DAY);
    await atOnce(10, () => guess(server, 'another@example.com'));
    expect(await server.sql('select used from throttles')).toEqual([{ used: 10 }]);
  });
});

test('a crew of 100 signs in from one network address, each after a slip', async ({
  server,
  org,
}) => {
  const { id, password } = await join(server, org.worker);
  const crew = await server.sql(
    `with hired as (
       insert into users (org_id, id, name, email, role)
       select $1, gen_random_uuid(), 'Hand ' || n, 'hand' || n || '@example.com', 'worker'
       from generate_series(1, 100) n returning id, email
     ), joined as (
       insert into credentials select org_id, hired.id, password_hash from hired, credentials where user_id = $2
     ) select email from hired`,
    org.id,
    id,
  );
  const outcomes = await atOnce(100, async (n) => {
    const { email } = crew[n];
    expect(await outcome(guess(server, email))).toBe('wrong_credentials');
    const { token } = await server.stranger(api.login, { body: { email, password } });
    await server.callWith(token)(api.getChanges, { query: {} });
  });
  expect(outcomes).toEqual(Array(100).fill('ok'));
});

describe('a session', () => {
  test('lasts 30 days from its last renewal', async ({ server, org }) => {
    server.clock.advance(29 * DAY);
    const renewed = server.callWith((await org.worker.call(api.renewSession, {})).token);
    server.clock.advance(29 * DAY);
    expect((await refusal(org.colleague.call(api.getPlan, {}))).status).toBe(401);
    await renewed(api.getPlan, {});
    server.clock.advance(DAY);
    expect((await refusal(renewed(api.renewSession, {}))).status).toBe(401);
  });

  test('ends at sign-out, even while it is being renewed', async ({ server, org: { worker } }) => {
    const [renewed] = await Promise.all([
      worker.call(api.renewSession, {}).catch(() => worker),
      worker.call(api.logout, {}),
    ]);
    for (const { token } of [worker, renewed])
      expect((await refusal(server.callWith(token)(api.getPlan, {}))).status).toBe(401);
  });

  test('is not opened by a token of another kind', async ({ server, org }) => {
    const { tokens } = server.services;
    const { sid, sub } = tokens.verify('session', org.worker.token);
    const other = tokens.sign('other', { sid, sub }, '2099-01-01T00:00:00Z');
    expect((await refusal(server.callWith(other)(api.getPlan, {}))).status).toBe(401);
  });

  test("is listed under its device's name, and only its owner can end it", async ({
    server,
    org,
  }) => {
    const { call, password, signIn } = await join(server, org.worker);
    server.clock.set(server.clock.now());
    const phone = server.callWith((await signIn(password, 'Pixel 9 · Android')).token);
    server.clock.advance(HOUR);
    await phone(api.renewSession, {});
    const { items } = await call(api.listSignIns, { query: {} });
    expect(items).toMatchObject([
      { device: 'Pixel 9 · Android', current: false, renewedAt: server.clock.now() },
      { device: null, current: true },
    ]);
    const params = { id: items[0].id };
    await org.colleague.call(api.endSignIn, { params });
    await phone(api.getPlan, {});
    await call(api.endSignIn, { params });
    expect(await outcome(phone(api.getPlan, {}))).toBe('signed_out');
  });
});
