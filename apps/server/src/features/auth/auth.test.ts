import { acceptInvitation, getPlan, login, logout, renewSession } from '@safety/contract';
import { DAY, MINUTE } from '@safety/domain';
import { refusal, test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';

const password = 'gravel pit at dawn';
const accept = (server, token, chosen = password) =>
  server.stranger(acceptInvitation, { body: { token, password: chosen } });
const signIn = (server, email, given) =>
  server.stranger(login, { body: { email, password: given } });

describe('an invitation', () => {
  test('leads to a sign-in, and leaves no secret in the log or the database', async ({
    server,
    org,
  }) => {
    const { link, token } = await server.mailbox.next(org.worker.email);
    expect(link).toBe(`${server.url}/invitation#token=${token}`);
    await accept(server, token);
    const session = await signIn(server, org.worker.email.toUpperCase(), password);
    expect(session.user).toMatchObject({ id: org.worker.id, role: 'worker' });
    await server.callWith(session.token)(getPlan, {});

    const rows = await server.sql(
      `select h::text from history h union all select i::text from invitations i union all select c::text from credentials c`,
    );
    const kept = JSON.stringify([server.logLines, rows]);
    for (const secret of [token, password, session.token]) expect(kept).not.toContain(secret);
  });

  test('works once, also when used twice at the same moment', async ({ server, org }) => {
    const { token } = await server.mailbox.next(org.worker.email);
    const results = await Promise.allSettled([accept(server, token), accept(server, token)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('expires after seven days', async ({ server, org }) => {
    const { token } = await server.mailbox.next(org.worker.email);
    server.clock.advance(7 * DAY);
    expect((await refusal(accept(server, token))).code).toBe('link_spent');
  });

  test('outlasts a short or common password', async ({ server, org }) => {
    const { token } = await server.mailbox.next(org.worker.email);
    for (const weak of ['elevenchars', '1Qaz2wsx3edc', 'passwordpassword', 'aaaaaaaaaaaa']) {
      expect((await refusal(accept(server, token, weak))).fields).toHaveProperty('password');
    }
    expect(await accept(server, token)).toEqual({ email: org.worker.email });
  });

  test('is mailed once the mail server is back', async ({ server, org }) => {
    server.mailbox.refusing = true;
    const hire = await org.addPerson('worker', 'New\r\nBcc: other@example.com');
    const failed = `select id from graphile_worker.jobs where last_error is not null and locked_at is null`;
    await expect
      .poll(() => server.sql(`select id from graphile_worker.jobs except ${failed}`))
      .toEqual([]);
    server.mailbox.refusing = false;
    await server.sql(`select graphile_worker.reschedule_jobs(array(${failed}), run_at := now())`);
    expect((await server.mailbox.next(hire.email)).token).toBeDefined();
    expect(server.mailbox.unread.map(({ to }) => to)).not.toContain('other@example.com');
  });
});

describe('the lock', () => {
  test('allows ten guesses, however fast, and treats an unknown address alike', async ({
    server,
    org,
  }) => {
    await server.choosePassword(org.worker);
    for (const email of [org.worker.email, 'nobody@example.com']) {
      const errors = await Promise.all(
        Array.from({ length: 14 }, () => refusal(signIn(server, email, 'wrong'))),
      );
      expect(errors.map(({ code }) => code).sort()).toEqual([
        ...Array(4).fill('locked'),
        ...Array(10).fill('wrong_credentials'),
      ]);
    }
  });

  test('holds 15 minutes, and leaves a signed-in device alone', async ({
    server,
    org: { worker },
  }) => {
    const right = await server.choosePassword(worker);
    for (let n = 0; n < 10; n++) await refusal(signIn(server, worker.email, 'wrong'));
    server.clock.advance(14 * MINUTE);
    expect((await refusal(signIn(server, worker.email, right))).code).toBe('locked');
    await worker.call(getPlan, {});
    server.clock.advance(MINUTE);
    expect(await signIn(server, worker.email, right)).toHaveProperty('token');
  });
});

describe('a session', () => {
  test('lasts 30 days from its last renewal', async ({ server, org }) => {
    server.clock.advance(29 * DAY);
    const renewed = server.callWith((await org.worker.call(renewSession, {})).token);
    server.clock.advance(29 * DAY);
    expect((await refusal(org.colleague.call(getPlan, {}))).status).toBe(401);
    await renewed(getPlan, {});
    server.clock.advance(DAY);
    expect((await refusal(renewed(renewSession, {}))).status).toBe(401);
  });

  test('ends at sign-out', async ({ org }) => {
    await org.worker.call(logout, {});
    expect((await refusal(org.worker.call(getPlan, {}))).status).toBe(401);
  });

  test('is not opened by a token of another kind', async ({ server, org }) => {
    const { tokens } = server.services;
    const { sid, sub } = tokens.verify('session', org.worker.token);
    const other = tokens.sign('other', { sid, sub }, '2099-01-01T00:00:00Z');
    expect((await refusal(server.callWith(other)(getPlan, {}))).status).toBe(401);
  });
});
