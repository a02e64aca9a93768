import { putPushToken } from '@safety/contract';
import { DAY, MINUTE } from '@safety/domain';
import { deliveriesDone, loneSession } from '@safety/testing/lone-worker';
import { pushError, startExpo } from '@safety/testing/providers/expo';
import { startTestServer } from '@safety/testing/test-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { actAs } from '../../dev/act-as';
import { failureOf, loadWith } from './load.test-support';

// Where the SDK would go by itself. It has another key, so a request that came here would fail its test.
const sdkDefault = await startExpo();
afterAll(sdkDefault.close);

async function load(changes = {}) {
  const expo = await startExpo();
  const settings = { EXPO_BASE_URL: sdkDefault.url, ...changes };
  const { push } = await loadWith(expo, settings, () => import('./expo-push'));
  const content = { title: 'Needs help', body: 'Open', data: { alertId: 'a' } };
  const send = (name, urgent = true) =>
    push.send({ ...content, token: `ExponentPushToken[${name}]`, urgent });
  return { expo, push, send };
}

test('an urgent message goes as an alarm at high priority, and any other as a notice', async () => {
  const { expo, send } = await load();
  expect([await send('a'), await send('b', false)]).toEqual(
    expo.taken.map(({ id }) => ({ ticket: id })),
  );
  expect(expo.taken).toMatchObject([
    { priority: 'high', channelId: 'alarms', sound: 'alarm.wav', data: { alertId: 'a' } },
    { channelId: 'notices', sound: 'default', title: 'Needs help', body: 'Open' },
  ]);
});

test('messages go a hundred at a time, and each gets its own ticket', async () => {
  const { expo, send } = await load();
  const results = await Promise.all(
    Array.from({ length: 250 }, (_, n) => send(n === 120 ? 'gone' : n)),
  );
  expect(expo.requests.map(({ body }) => body.length).sort()).toEqual([100, 100, 50]);
  const { id } = expo.taken.find(({ to }) => to.endsWith('[121]'));
  expect(results.slice(120, 122)).toEqual(['dead_token', { ticket: id }]);
});

test('a token of another project or service holds up no other', async () => {
  const { expo, push, send } = await load();
  const results = await Promise.all([push.send({ token: 'fcm:1' }), send('foreign'), send('ours')]);
  expect(results[0]).toBe('dead_token');
  expect(expo.taken.map(({ to }) => to)).toContain('ExponentPushToken[ours]');
});

test.each([
  ['no failure', [429, { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Slow down.' }] }]],
  ['502', [502, '<h1>Bad gateway</h1>']],
  ['200', [200, '<h1>Sign in to the proxy</h1>']],
  ['MessageRateExceeded', [200, { data: [pushError('MessageRateExceeded')] }]],
  ['MessageTooBig for good', [200, { data: [pushError('MessageTooBig')] }]],
  ['UND_ERR_SOCKET', 'cut'],
])('%s comes of the answer %j', async (failure, fault) => {
  const { expo, send } = await load();
  expo.faults.push(fault);
  expect(await failureOf(send('a'))).toBe(failure);
});

test('a service that never answers is given up', async () => {
  const { expo, send } = await load({ EXPO_TIMEOUT_MS: '100' });
  expo.faults.push('hang');
  expect(await failureOf(send('a'))).toMatch(/_TIMEOUT$/);
});

test('a wrong key is refused, and a missing one stops the start by name', async () => {
  const { send } = await load({ EXPO_ACCESS_TOKEN: 'wrong' });
  expect(await failureOf(send('a'))).toBe('UNAUTHORIZED');
  await expect(load({ EXPO_ACCESS_TOKEN: '' })).rejects.toThrow('EXPO_ACCESS_TOKEN is missing');
});

test('the server reads receipts: it forgets dead tokens, shows failures and sends again', async () => {
  const { expo, push } = await load();
  const server = await startTestServer({ senders: { push } });
  onTestFinished(() => server.close());
  server.clock.set(server.clock.now());
  const org = await server.createOrg();
  const fates = {
    fine: { status: 'ok' },
    uninstalled: pushError('DeviceNotRegistered'),
    reinstalled: pushError('DeviceNotRegistered'),
    revoked: pushError('InvalidCredentials'),
    busy: pushError('MessageRateExceeded'),
    silent: undefined,
  };
  const register = {};
  for (const name of Object.keys(fates)) {
    const { call } = await actAs(server.services, org.supervisor);
    register[name] = () => call(putPushToken, { body: { token: `ExponentPushToken[${name}]` } });
    await register[name]();
  }
  await loneSession(server, org.worker).help();
  await deliveriesDone(server, org.id);
  await server.sql('update alerts set remind_at = null');
  const nameIn = (token) => /\[(.+)]/.exec(token)[1];
  for (const { id, to } of expo.taken) expo.receipts[id] = fates[nameIn(to)];
  await register.reinstalled();
  const column = async (query) => (await server.sql(query)).flatMap(Object.values).sort();

  expo.faults.push([503, 'Down']);
  server.clock.advance(MINUTE);
  await expect.poll(() => server.logLines.join()).toContain('push receipts not read');
  server.clock.advance(15 * MINUTE);
  await expect.poll(() => column('select ticket from push_tickets')).toHaveLength(1);
  expect(
    await column(
      `select concat_ws(' ', result, error) from alert_deliveries where channel = 'push'`,
    ),
  ).toEqual([
    'failed InvalidCredentials',
    'no_address',
    'no_address',
    'pending MessageRateExceeded',
    'sent',
    'sent',
  ]);
  const kept = (await column('select token from push_tokens')).map(nameIn);
  expect(kept).toEqual(['busy', 'fine', 'reinstalled', 'revoked', 'silent']);

  server.clock.advance(DAY);
  await expect
    .poll(() => column('select token from push_tickets'))
    .toEqual(['ExponentPushToken[busy]']);
});
