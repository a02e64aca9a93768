import { logout, putPushToken, updateProfile } from '@safety/contract';
import { SECOND } from '@safety/domain';
import { deliveriesDone, inboxOf, loneSession } from '@safety/testing/lone-worker';
import { startTestServer } from '@safety/testing/test-server';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { actAs } from '../../../../../dev/act-as';
import { localPushSender } from '../../../../../dev/senders';

const push = { send: vi.fn() };
const sms = { send: vi.fn() };
let server, org;

beforeAll(async () => {
  server = await startTestServer({ senders: { push, sms } });
  server.clock.set(server.clock.now());
});
afterAll(() => server.close());
beforeEach(async () => {
  org = await server.createOrg();
  push.send.mockReset().mockResolvedValue('sent');
  sms.send.mockReset();
});

/** A new sign-in of this person's, on a phone with this token. */
async function phoneOf(person, token) {
  const phone = await actAs(server.services, person);
  await phone.call(putPushToken, { body: { token } });
  return phone;
}

const help = () => loneSession(server, org.worker).help();
const pushedTo = () => push.send.mock.calls.map(([{ token }]) => token).sort();

test('a person may have several tokens; a token has one owner and goes at sign-out', async () => {
  await phoneOf(org.supervisor, 'own phone');
  await (
    await phoneOf(org.supervisor, 'before')
  ).call(putPushToken, { body: { token: 'changed' } });
  await (await phoneOf(org.supervisor, 'signed out')).call(logout, {});
  await phoneOf(org.supervisor, 'shared tablet');
  await phoneOf(org.colleague, 'shared tablet');

  const { alertId } = await help();
  await deliveriesDone(server, org.id);
  expect(pushedTo()).toEqual(['changed', 'own phone']);
  expect(push.send.mock.calls[0][0]).toMatchObject({ urgent: true, data: { alertId } });
});

test('a token that the provider calls dead is forgotten', async () => {
  await phoneOf(org.supervisor, 'dead');
  push.send.mockResolvedValue('dead_token');
  await help();
  await deliveriesDone(server, org.id);
  expect(await server.sql(`select from push_tokens where token = 'dead'`)).toEqual([]);
});

test('the local push sender leaves one alert in the inbox', async () => {
  const print = vi.fn();
  push.send.mockImplementation(localPushSender(server.services.pool, print).send);
  await Promise.all([phoneOf(org.supervisor, 'one'), phoneOf(org.supervisor, 'two')]);
  await help();
  await deliveriesDone(server, org.id);
  expect([print.mock.calls.length, (await inboxOf(org.supervisor)).length]).toEqual([2, 1]);
});

test('no text goes to a number with an extension, and none is called sent', async () => {
  await org.supervisor.call(updateProfile, { body: { phone: '604-555-0102 ext. 12' } });
  await help();
  await deliveriesDone(server, org.id);
  expect(sms.send).not.toHaveBeenCalled();
  const texts = `select result from alert_deliveries where org_id = $1 and channel = 'sms'`;
  expect(await server.sql(texts, org.id)).toEqual([{ result: 'no_address' }]);
});

test('each channel and each device is retried apart from the others', async () => {
  await org.supervisor.call(updateProfile, { body: { phone: '+1 604 555 0100' } });
  await Promise.all([phoneOf(org.supervisor, 'hangs'), phoneOf(org.supervisor, 'works')]);
  push.send.mockImplementation(async ({ token }) =>
    token === 'hangs' ? new Promise(() => undefined) : 'sent',
  );
  sms.send.mockRejectedValueOnce(Object.assign(new Error('Key abc is over quota'), { code: 429 }));
  const results = async () =>
    (
      await server.sql(
        `select concat_ws(' ', channel, result, error) as line from alert_deliveries
         where org_id = $1 order by 1`,
        org.id,
      )
    ).map(({ line }) => line);

  await help();
  await expect
    .poll(results)
    .toEqual(['email sent', 'push pending', 'push sent', 'sms pending 429']);
  server.clock.advance(2 * SECOND);
  await expect.poll(results).toContain('sms sent');
  expect(pushedTo()).toEqual(['hangs', 'works']);
  expect(sms.send.mock.lastCall[0]).toEqual({
    to: '+1 604 555 0100',
    text: expect.stringContaining('Wren Worker: Needs help'),
  });
});
