import * as api from '@safety/contract';
import { DAY, HOUR } from '@safety/domain';
import { atOnce, join, outcome, withAuthenticator } from '@safety/testing/accounts';
import { refusal, test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';

const password = 'gravel pit at dawn';
const accept = (server, { token }, chosen = password) =>
  server.stranger(api.acceptInvitation, { body: { token, password: chosen } });
const reset = (server, { token }) =>
  server.stranger(api.resetPassword, { body: { token, password } });
const forgot = (server, email) => server.stranger(api.forgotPassword, { body: { email } });
const resetLink = (server, { email }) =>
  forgot(server, email).then(() => server.mailbox.next(email, /Reset/));
const stateOf = async ({ admin }, { id }) =>
  (await admin.call(api.getAccountAccess, { params: { id } })).state;

describe('an invitation', () => {
  test('leads to a sign-in, and leaves no secret in the log or the database', async ({
    server,
    org,
  }) => {
    const mail = await server.mailbox.next(org.worker.email);
    expect(mail.link).toBe(`${server.url}/invitation#token=${mail.token}`);
    const links = await server.sql('select l::text from password_links l');
    await accept(server, mail);
    const session = await server.stranger(api.login, {
      body: { email: org.worker.email.toUpperCase(), password },
    });
    expect(session.user).toMatchObject({ id: org.worker.id, role: 'worker' });
    await server.callWith(session.token)(api.getPlan, {});

    const rows = await server.sql(
      `select h::text from history h union all select c::text from credentials c`,
    );
    const kept = JSON.stringify([server.logLines, links, rows]);
    for (const secret of [mail.token, password, session.token]) expect(kept).not.toContain(secret);
  });

  test('works once, and only on an account with no password', async ({ server, org }) => {
    const { id, email } = org.worker;
    await org.admin.call(api.resendInvitation, { params: { id } });
    const mails = [await server.mailbox.next(email), await server.mailbox.next(email)];
    expect(await outcome(reset(server, mails[0]))).toBe('link_spent');
    expect(await atOnce(4, (n) => accept(server, mails[n % 2]))).toEqual([
      ...Array(3).fill('link_spent'),
      'ok',
    ]);
    expect(await stateOf(org, org.worker)).toBe('joined');
    expect(await outcome(org.admin.call(api.resendInvitation, { params: { id } }))).toBe(
      'conflict',
    );
  });

  test('expires after seven days, and can be sent again a few times', async ({ server, org }) => {
    const mail = await server.mailbox.next(org.worker.email);
    server.clock.advance(7 * DAY);
    expect(await outcome(accept(server, mail))).toBe('link_spent');
    expect(await stateOf(org, org.worker)).toBe('expired');
    const resend = () => org.admin.call(api.resendInvitation, { params: { id: org.worker.id } });
    expect(await atOnce(6, resend)).toEqual(['mail_throttled', ...Array(5).fill('ok')]);
    expect(await stateOf(org, org.worker)).toBe('invited');
  });

  test('outlasts a short or common password', async ({ server, org }) => {
    const mail = await server.mailbox.next(org.worker.email);
    for (const weak of ['elevenchars', '1Qaz2wsx3edc', 'passwordpassword', 'aaaaaaaaaaaa']) {
      expect((await refusal(accept(server, mail, weak))).fields).toHaveProperty('password');
    }
    expect(await accept(server, mail)).toEqual({ email: org.worker.email });
  });

  test('is mailed once the mail server is back, and is not called sent before', async ({
    server,
    org,
  }) => {
    server.mailbox.refusing = true;
    const hire = await org.addPerson('worker', 'New\r\nBcc: other@example.com');
    const failed = `select id from graphile_worker.jobs where last_error is not null and locked_at is null`;
    await expect
      .poll(() => server.sql(`select id from graphile_worker.jobs except ${failed}`))
      .toEqual([]);
    await expect.poll(() => stateOf(org, hire)).toBe('unsent');
    server.mailbox.refusing = false;
    await server.sql(`select graphile_worker.reschedule_jobs(array(${failed}), run_at := now())`);
    expect((await server.mailbox.next(hire.email)).token).toBeDefined();
    expect(server.mailbox.unread.map(({ to }) => to)).not.toContain('other@example.com');
  });
});

describe('a forgotten password', () => {
  test('gets the same answer for any address, and three mails an hour at most', async ({
    server,
    org,
  }) => {
    const { email } = await join(server, org.worker);
    await server.mailbox.next(org.colleague.email);
    const addresses = [email, org.colleague.email, 'nobody@example.com'];
    expect(await atOnce(18, (n) => forgot(server, addresses[n % 3]))).toEqual(Array(18).fill('ok'));
    await expect.poll(() => server.sql('select from graphile_worker.jobs')).toEqual([]);
    const subjects = (address) =>
      server.mailbox.unread.filter(({ to }) => to === address).map(({ subject }) => subject);
    expect(addresses.map(subjects)).toEqual([
      Array(3).fill('Reset your password'),
      Array(3).fill('Your invitation to Ridgeline'),
      [],
    ]);
  });

  test('is reset once, within the hour, which ends every sign-in and lifts the lock', async ({
    server,
    org,
  }) => {
    const worker = await join(server, org.worker);
    const stale = await resetLink(server, worker);
    server.clock.advance(HOUR);
    expect(await outcome(reset(server, stale))).toBe('link_spent');

    const links = [await resetLink(server, worker), await resetLink(server, worker)];
    await atOnce(10, () => worker.signIn('wrong'));
    expect(await outcome(accept(server, links[0]))).toBe('link_spent');
    expect(await atOnce(3, (n) => reset(server, links[n % 2]))).toEqual([
      'link_spent',
      'link_spent',
      'ok',
    ]);
    expect(await outcome(worker.call(api.getPlan, {}))).toBe('signed_out');
    expect(await outcome(worker.signIn())).toBe('wrong_credentials');
    expect(await worker.signIn(password)).toHaveProperty('token');
  });

  test('does not skip MFA, nor buy more guesses at the code', async ({ server, org }) => {
    const { code, signIn, verify } = await withAuthenticator(server, org.worker);
    const earlier = await signIn();
    await atOnce(9, () => verify(code(9), earlier));
    await reset(server, await resetLink(server, org.worker));
    expect(await outcome(verify(code(), earlier))).toBe('mfa_step_ended');
    const step = await signIn(password);
    expect(step).not.toHaveProperty('token');
    expect(await atOnce(2, () => verify(code(9), step))).toEqual(['locked', 'wrong_code']);
  });

  test('leaves no session to the old password, even to sign-ins under way', async ({
    server,
    org,
  }) => {
    const worker = await join(server, org.worker);
    const link = await resetLink(server, worker);
    await atOnce(9, (n) => (n === 3 ? reset(server, link) : worker.signIn()));
    expect(await server.sql('select from sessions where user_id = $1', worker.id)).toEqual([]);
  });
});

describe('a change of password', () => {
  test('needs the old one and a good new one', async ({ server, org }) => {
    const worker = await join(server, org.worker);
    const faults = async (body) =>
      Object.keys((await refusal(worker.call(api.changePassword, { body }))).fields);
    expect(await faults({ password: 'wrong', newPassword: password })).toEqual(['password']);
    expect(await faults({ password: worker.password, newPassword: 'passwordpassword' })).toEqual([
      'newPassword',
    ]);
  });

  test('ends the other sign-ins and links, and of two at once one wins', async ({
    server,
    org,
  }) => {
    const worker = await join(server, org.worker);
    const link = await resetLink(server, worker);
    const devices = [worker.call, server.callWith((await worker.signIn()).token)];
    const changes = await Promise.all(
      devices.map((call, n) =>
        outcome(
          call(api.changePassword, {
            body: { password: worker.password, newPassword: password + n },
          }),
        ),
      ),
    );
    const winner = changes.indexOf('ok');
    expect(changes[1 - winner]).not.toBe('ok');
    expect(await outcome(devices[winner](api.getPlan, {}))).toBe('ok');
    expect(await outcome(devices[1 - winner](api.getPlan, {}))).toBe('signed_out');
    expect(await outcome(reset(server, link))).toBe('link_spent');
    expect(await worker.signIn(password + winner)).toHaveProperty('token');
    await server.mailbox.next(worker.email, /password was changed/);
  });
});
