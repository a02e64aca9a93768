import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer as listen } from 'node:net';
import { getHealth, getPlan, listAlertEvents, login } from '@safety/contract';
import { later, MINUTE, SECOND } from '@safety/domain';
import {
  acknowledge,
  close,
  deliveriesDone,
  inboxOf,
  loneSession,
} from '@safety/testing/lone-worker';
import { startTestServer } from '@safety/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { createLog, createServer, parseSettings, sweep } from '../..';
import { startMailServer } from '../../../../../dev/mail-server';
import { freePort } from '../../../../../dev/free-port';

/** A server of the test's own, with a session whose alert is due at `alertAt`. */
async function watching(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  const org = await server.createOrg();
  server.clock.set(server.clock.now());
  await loneSession(server, org.worker).start();
  return { server, org, alertAt: later(server.clock.now(), 35 * MINUTE) };
}

/** Answers a function that kills the process without warning. */
async function startProcess(env, now) {
  const child = fork('testing/server-process.ts', [now], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...env },
  });
  const gone = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), gone);
  onTestFinished(kill);
  await once(child, 'message');
  return kill;
}

/** A mail server that takes connections and never says a word. */
async function hangingSmtp() {
  const sockets = [];
  const listener = listen((socket) => sockets.push(socket.on('error', () => undefined)));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    listener.close();
  });
  return { url: `smtp://127.0.0.1:${listener.address().port}`, sockets };
}

const alertMails = (mails) => mails.filter(({ subject }) => /^Alert for/.test(subject));

test(
  'servers killed before the deadline and while sending leave one alert, and its mail follows',
  { timeout: 180_000 },
  async () => {
    const { server, org, alertAt } = await watching();
    await expect
      .poll(() => server.sql('select from graphile_worker.jobs where run_at <= now()'))
      .toEqual([]);
    await server.stop();

    const killFirst = await startProcess(server.env, later(alertAt, -SECOND));
    expect(await inboxOf(org.supervisor)).toEqual([]);
    await killFirst();

    const smtp = await hangingSmtp();
    const killSecond = await startProcess(
      { ...server.env, SMTP_URL: smtp.url },
      later(alertAt, MINUTE),
    );
    await expect.poll(() => smtp.sockets).toHaveLength(1);
    expect(await inboxOf(org.supervisor)).toHaveLength(1);
    expect(await server.stranger(getHealth, {})).toEqual({ ok: true });
    await killSecond();

    await startProcess(server.env, later(alertAt, 2 * MINUTE));
    await expect.poll(() => alertMails(server.mailbox.unread)).toHaveLength(1);
    expect(await inboxOf(org.supervisor)).toMatchObject([{ raisedAt: later(alertAt, MINUTE) }]);
  },
);

test('two servers raise and mail each alert once', async () => {
  const { server, org, alertAt } = await watching();
  const ports = { PORT: await freePort(), COURSE_PORT: await freePort() };
  const second = await createServer({
    settings: parseSettings({ ...server.env, ...ports }),
    log: createLog('error'),
    clock: server.clock.now,
  });
  onTestFinished(() => second.close());
  for (let index = 1; index < 20; index++) {
    await loneSession(server, await org.addPerson('worker', `Worker ${index}`, null)).start();
  }

  server.clock.set(alertAt);
  await Promise.all([server, second, server, second].map(({ services }) => sweep(services)));
  await expect.poll(() => server.sql('select from alerts')).toHaveLength(20);
  await deliveriesDone(server, org.id);
  expect(alertMails(server.mailbox.unread)).toHaveLength(20);
  expect(await server.sql(`select from lone_events where kind = 'missed'`)).toHaveLength(20);
});

test('with SMTP down the inbox has the alert, the timeline says so, and the mail follows', async () => {
  const port = await freePort();
  const { server, org, alertAt } = await watching();
  await expect
    .poll(() => server.sql('select from graphile_worker.jobs where run_at <= now()'))
    .toEqual([]);
  await server.stop();
  const cutOff = await createServer({
    settings: parseSettings({ ...server.env, SMTP_URL: `smtp://127.0.0.1:${port}` }),
    log: createLog('error'),
    clock: server.clock.now,
  });
  onTestFinished(() => cutOff.close());

  server.clock.set(alertAt);
  await expect.poll(() => inboxOf(org.supervisor)).toHaveLength(1);
  const [{ id }] = await inboxOf(org.supervisor);
  const mailResult = async () =>
    (await org.supervisor.call(listAlertEvents, { params: { id }, query: {} })).items[0]
      .deliveries[0];
  await expect.poll(mailResult).toMatchObject({ result: 'pending', error: expect.any(String) });

  const mails = [];
  const smtp = await startMailServer((mail) => mails.push(mail), port);
  onTestFinished(() => smtp.close());
  server.clock.advance(2 * SECOND);
  await expect.poll(mailResult).toMatchObject({ channel: 'email', result: 'sent', error: null });
  expect([alertMails(mails).length, (await inboxOf(org.supervisor)).length]).toEqual([1, 1]);
});

test('a sweep that fails halfway changes nothing, shows in /health, and recovers', async () => {
  const { server, org, alertAt } = await watching();
  const health = () => server.stranger(getHealth, {}).catch(({ message }) => message);
  await server.sql('alter table alert_recipients add constraint broken check (false)');
  server.clock.set(alertAt);
  await expect.poll(health).toBe('The lone-worker sweep is not running.');
  expect(await server.sql('select state from lone_sessions')).toEqual([{ state: 'active' }]);

  await server.sql('alter table alert_recipients drop constraint broken');
  await expect.poll(health).toEqual({ ok: true });
  expect(await inboxOf(org.supervisor)).toHaveLength(1);
});

test('a rate limit, a sign-in lock and an MFA requirement stop neither worker nor responder', async () => {
  const { server, org } = await watching({ environment: { RATE_LIMIT_PER_MIN: '10' } });
  const [{ id }] = await server.sql('select id from lone_sessions');
  const session = loneSession(server, org.worker, id);
  await server.sql('insert into mfa_policies values ($1)', org.id);
  const codeOf = (call) => call.catch(({ code }) => code);
  for (const { email, call } of [org.worker, org.supervisor]) {
    const codes = [];
    for (let count = 0; count < 22; count++) {
      codes.push(await codeOf(server.stranger(login, { body: { email, password: 'mistyped' } })));
      codes.push(await codeOf(call(getPlan, {})));
    }
    expect(codes).toEqual(expect.arrayContaining(['locked', 'mfa_required', 'rate_limited']));
  }

  await session.checkIn();
  const { alertId } = await session.help();
  expect(await inboxOf(org.supervisor)).toMatchObject([{ id: alertId }]);
  await acknowledge(org.supervisor, alertId);
  expect((await session.read()).acknowledgedByName).toBe('Sam Supervisor');
  await close(org.supervisor, alertId, { resume: true });
  expect((await session.end()).state).toBe('ended');
});
