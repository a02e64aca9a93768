import * as api from '@safety/contract';
import { MINUTE } from '@safety/domain';
import {
  atOnce,
  authenticator,
  join,
  outcome,
  STEP,
  withAuthenticator,
  withMailCodes,
} from '@safety/testing/accounts';
import { refusal, test } from '@safety/testing/server-test';
import { describe, expect, onTestFinished } from 'vitest';

describe('an authenticator', () => {
  test('is on only once it is confirmed, and the confirming code is spent', async ({
    server,
    org,
  }) => {
    server.clock.set(server.clock.now());
    const { call, password, signIn, verify } = await join(server, org.worker);
    const code = authenticator(server, (await call(api.setUpMfa, { body: { password } })).uri);
    expect(await refusal(call(api.confirmMfa, { body: { code: code(5) } }))).toMatchObject({
      status: 422,
      code: 'wrong_code',
    });
    expect(await signIn()).toHaveProperty('token');

    const { recoveryCodes } = await call(api.confirmMfa, { body: { code: code() } });
    expect(new Set(recoveryCodes).size).toBe(10);
    expect(await signIn()).toEqual({ mfaToken: expect.any(String) });
    expect((await refusal(verify(code()))).message).toContain('wait for the next one');
    server.clock.advance(STEP);
    expect((await verify(code())).user).toMatchObject({ id: org.worker.id, mfaEnabled: true });
  });

  test("takes the previous step's code and one with leading zeros, but not one three steps old", async ({
    server,
    org,
  }) => {
    const { code, verify } = await withAuthenticator(server, org.worker);
    expect((await refusal(verify(code(-3)))).message).toContain('clock');
    expect(await verify(code(-1))).toHaveProperty('token');
    while (!code().startsWith('00')) server.clock.advance(STEP);
    expect(await verify(`${code().slice(0, 3)} ${code().slice(3)}`)).toHaveProperty('token');
  });

  test('stays in force until its replacement is confirmed', async ({ server, org }) => {
    const { call, password, code, verify, recoveryCodes } = await withAuthenticator(
      server,
      org.worker,
    );
    const next = authenticator(server, (await call(api.setUpMfa, { body: { password } })).uri);
    expect(await outcome(verify(next()))).toBe('wrong_code');
    expect(await outcome(verify(code()))).toBe('ok');
    expect(await atOnce(2, () => call(api.confirmMfa, { body: { code: next() } }))).toEqual([
      'mfa_step_ended',
      'ok',
    ]);
    for (const old of [code(1), recoveryCodes[0]])
      expect(await outcome(verify(old))).toBe('wrong_code');
    expect(await outcome(verify(next(1)))).toBe('ok');
  });
});

describe('works once, also at the same moment:', () => {
  test('an authenticator code, and a recovery code', async ({ server, org }) => {
    const { call, code, signIn, verify, recoveryCodes } = await withAuthenticator(
      server,
      org.worker,
    );
    for (const given of [code(), recoveryCodes[3].toUpperCase().replaceAll('-', ' ')]) {
      const steps = await Promise.all([signIn(), signIn(), signIn()]);
      expect(await atOnce(3, (n) => verify(given, steps[n]))).toEqual([
        'ok',
        'wrong_code',
        'wrong_code',
      ]);
    }
    expect((await call(api.getMfa, {})).recoveryCodesLeft).toBe(9);
    await server.mailbox.next(org.worker.email, /recovery code was used/);
  });

  test('a code step', async ({ server, org }) => {
    const { signIn, verify, recoveryCodes } = await withAuthenticator(server, org.worker);
    const step = await signIn();
    expect(await atOnce(2, (n) => verify(recoveryCodes[n], step))).toEqual([
      'mfa_step_ended',
      'ok',
    ]);
  });

  test('a mailed code', async ({ server, org }) => {
    const { signIn, verify, mailedCode } = await withMailCodes(server, org.worker);
    const [step, code] = [await signIn(), await mailedCode()];
    expect(await atOnce(2, () => verify(code, step))).toEqual(['mfa_step_ended', 'ok']);
    expect(await outcome(verify(code))).toBe('wrong_code');
  });
});

describe('a mailed code', () => {
  const resend = (server, { mfaToken }) =>
    server.stranger(api.resendMfaCode, { body: { mfaToken } });

  test('lasts ten minutes, and gives way to a new one', async ({ server, org }) => {
    const { signIn, verify, mailedCode } = await withMailCodes(server, org.worker);
    server.clock.set(server.clock.now());
    const [late, lateCode] = [await signIn(), await mailedCode()];
    const [step, first] = [await signIn(), await mailedCode()];
    server.clock.advance(MINUTE);
    await resend(server, step);
    server.clock.advance(9 * MINUTE);
    expect(await outcome(verify(lateCode, late))).toBe('mfa_step_ended');
    expect(await outcome(verify(first, step))).toBe('wrong_code');
    expect(await outcome(verify(await mailedCode(), step))).toBe('ok');
  });

  test('is throttled', async ({ server, org }) => {
    const { signIn } = await withMailCodes(server, org.worker);
    const step = await signIn();
    expect(await atOnce(5, () => resend(server, step))).toEqual([
      'mail_throttled',
      ...Array(4).fill('ok'),
    ]);
    expect((await signIn()).codeMailed).toBe(false);
    server.clock.advance(15 * MINUTE);
    expect((await signIn()).codeMailed).toBe(true);
  });

  test('that cannot be sent is reported, and a recovery code still works', async ({
    server,
    org,
  }) => {
    const { signIn, verify, recoveryCodes } = await withMailCodes(server, org.worker);
    server.mailbox.refusing = true;
    onTestFinished(() => void (server.mailbox.refusing = false));
    const step = await signIn();
    expect(step.codeMailed).toBe(false);
    expect(await outcome(resend(server, step))).toBe('mail_not_sent');
    expect(await outcome(verify(recoveryCodes[0], step))).toBe('ok');
  });
});

test('new codes and turning off ask for the password, and a wrong one is not a sign-out', async ({
  server,
  org,
}) => {
  const { call, password, signIn, verify, recoveryCodes } = await withAuthenticator(
    server,
    org.worker,
  );
  for (const endpoint of [api.setUpMfa, api.setUpMailMfa, api.renewRecoveryCodes, api.disableMfa]) {
    const error = await refusal(call(endpoint, { body: { password: 'wrong' } }));
    expect(error).toMatchObject({ status: 422, fields: { password: 'Wrong password.' } });
  }
  const renewed = await call(api.renewRecoveryCodes, { body: { password } });
  expect(await outcome(verify(recoveryCodes[0]))).toBe('wrong_code');
  expect(await outcome(verify(renewed.recoveryCodes[0]))).toBe('ok');
  await call(api.disableMfa, { body: { password } });
  expect(await signIn()).toHaveProperty('token');
  expect(await call(api.getMfa, {})).toEqual({
    method: null,
    required: false,
    recoveryCodesLeft: 0,
  });
});

test("an admin's reset ends the person's sign-ins and code steps, but is not for their own", async ({
  server,
  org,
}) => {
  const { id, email, call, code, signIn, verify } = await withAuthenticator(server, org.worker);
  const [step, racing] = [await signIn(), await signIn()];
  await Promise.all([
    outcome(verify(code(), racing)),
    org.admin.call(api.resetMfa, { params: { id } }),
  ]);
  expect(await outcome(call(api.getPlan, {}))).toBe('signed_out');
  expect(await outcome(verify(code(1), step))).toBe('mfa_step_ended');
  expect(await server.sql('select from sessions where user_id = $1', id)).toEqual([]);
  expect((await signIn()).user.mfaEnabled).toBe(false);
  await server.mailbox.next(email, /An admin removed/);
  expect(
    await server.sql(
      `select actor_id from history where action = 'mfa reset' and record_id = $1`,
      id,
    ),
  ).toEqual([{ actor_id: org.admin.id }]);
  expect(await outcome(org.admin.call(api.resetMfa, { params: { id: org.admin.id } }))).toBe(
    'conflict',
  );
});

test("a change reaches the person's devices at their next pull", async ({ server, org }) => {
  const version = () => server.sql('select xid::text from users where id = $1', org.worker.id);
  const before = await version();
  const { call, password } = await withAuthenticator(server, org.worker);
  const on = await version();
  await call(api.disableMfa, { body: { password } });
  expect(new Set([before, on, await version()].map(([{ xid }]) => xid)).size).toBe(3);
});

test('a code step and a session each open only their own door', async ({ server, org }) => {
  const { token, code, signIn, verify } = await withAuthenticator(server, org.worker);
  const { mfaToken } = await signIn();
  expect(await outcome(server.callWith(mfaToken)(api.getPlan, {}))).toBe('signed_out');
  expect(await outcome(verify(code(), { mfaToken: token }))).toBe('mfa_step_ended');
});

test('no secret or code is left in the database or the log', async ({ server, org }) => {
  const { call, password, secret, recoveryCodes } = await withAuthenticator(server, org.worker);
  const pending = await call(api.setUpMfa, { body: { password } });
  const tables = ['mfa_factors', 'mfa_challenges', 'recovery_codes', 'history'];
  const rows = await server.sql(
    tables.map((name) => `select t::text from ${name} t`).join(' union all '),
  );
  const kept = JSON.stringify([rows, server.logLines]).replaceAll('-', '');
  for (const text of [secret, pending.secret, password, ...recoveryCodes])
    expect(kept).not.toContain(text.replaceAll('-', ''));
});
