import { listAlertEvents, listAlerts, sendTestAlert, updateUser } from '@safety/contract';
import { MINUTE } from '@safety/domain';
import {
  acknowledge,
  close,
  deliveriesDone,
  inboxOf,
  loneSession,
} from '@safety/testing/lone-worker';
import { refusal, test } from '@safety/testing/server-test';
import { expect, onTestFinished } from 'vitest';
import { reminderTimer } from './remind';

async function raise(server, person) {
  server.clock.set(server.clock.now());
  return (await loneSession(server, person).help()).alertId;
}

const timeline = async (person, id) =>
  (await person.call(listAlertEvents, { params: { id }, query: {} })).items.toReversed();
const kinds = async (person, id) => (await timeline(person, id)).map(({ kind }) => kind);

async function wait(server, ms) {
  server.clock.advance(ms);
  await reminderTimer.run(server.services);
}

test('after 5 unanswered minutes the admins are alerted, and reminders go on until it is closed', async ({
  server,
  org,
}) => {
  const id = await raise(server, org.worker);
  await deliveriesDone(server, org.id);
  await wait(server, 5 * MINUTE - 1);
  expect(await inboxOf(org.admin)).toEqual([]);

  await wait(server, 1);
  await server.mailbox.next(org.admin.email, /^Unanswered: Alert for Wren Worker/);
  await server.mailbox.next(org.supervisor.email, /^Unanswered/);
  expect(await inboxOf(org.admin)).toMatchObject([{ id }]);
  await deliveriesDone(server, org.id);

  await acknowledge(org.admin, id);
  await wait(server, 5 * MINUTE);
  const { text } = await server.mailbox.next(org.supervisor.email, /^Still open/);
  expect(text).toContain('Ada Admin has acknowledged');
  expect(text).toContain(`${server.url}/alerts?id=${id}`);

  await close(org.admin, id);
  await server.mailbox.next(org.supervisor.email, /^Closed/);
  await wait(server, 60 * MINUTE);
  expect(await kinds(org.admin, id)).toEqual([
    'raised',
    'escalated',
    'acknowledged',
    'reminded',
    'closed',
  ]);
});

test('an acknowledged alert does not go to the admins', async ({ server, org }) => {
  const id = await raise(server, org.worker);
  await acknowledge(org.supervisor, id);
  await wait(server, 5 * MINUTE);
  await expect.poll(() => kinds(org.supervisor, id)).toContain('reminded');
  expect(await inboxOf(org.admin)).toEqual([]);
});

test('an alert that found nobody goes to the first responder there is, never to its subject', async ({
  server,
  org,
}) => {
  const setRole = (role) =>
    org.admin.call(updateUser, { params: { id: org.supervisor.id }, body: { role } });
  await setRole('worker');
  const id = await raise(server, org.admin);
  expect((await refusal(close(org.admin, id))).status).toBe(404);

  await setRole('supervisor');
  await wait(server, 5 * MINUTE);
  await expect.poll(() => inboxOf(org.supervisor)).toMatchObject([{ id }]);
  expect(await inboxOf(org.admin)).toEqual([]);

  await setRole('worker');
  expect(await inboxOf(org.supervisor)).toEqual([]);
});

test('a new call for help goes at once to whoever has taken over', async ({ server, org }) => {
  const id = await raise(server, org.worker);
  await org.admin.call(updateUser, { params: { id: org.supervisor.id }, body: { role: 'worker' } });
  await raise(server, org.worker);
  expect(await inboxOf(org.admin)).toMatchObject([{ id, round: 2 }]);
  await server.mailbox.next(org.admin.email, /^Alert for Wren Worker: Needs help/);
});

test('a long mail outage ends in one mail each, not a flood', async ({ server, org }) => {
  server.mailbox.refusing = true;
  onTestFinished(() => void (server.mailbox.refusing = false));
  const id = await raise(server, org.worker);
  for (let events = 2; events <= 4; events++) {
    await wait(server, 5 * MINUTE);
    await expect.poll(() => kinds(org.supervisor, id)).toHaveLength(events);
  }
  const mails = (await timeline(org.supervisor, id))
    .flatMap(({ deliveries }) => deliveries)
    .filter(({ channel }) => channel === 'email');
  expect(mails).toMatchObject([
    { name: 'Sam Supervisor', result: 'pending' },
    { name: 'Ada Admin', result: 'pending' },
  ]);
});

test('a test alert says that it is one, and which senders are not set up', async ({
  server,
  org,
}) => {
  const { id } = await org.admin.call(sendTestAlert, { body: {} });
  const { text } = await server.mailbox.next(org.supervisor.email, /^Test alert$/);
  expect(text).toContain('This is only a test.');
  await deliveriesDone(server, org.id);
  await wait(server, 10 * MINUTE);
  const [{ deliveries }, ...others] = await timeline(org.admin, id);
  expect(others).toEqual([]);
  expect(deliveries.filter(({ userId }) => userId === org.supervisor.id)).toMatchObject([
    { channel: 'email', result: 'sent' },
    { channel: 'push', result: 'not_set_up' },
    { channel: 'sms', result: 'not_set_up' },
  ]);
});

test('an open alarm heads the inbox, however many newer alerts there are', async ({
  server,
  org,
}) => {
  const id = await raise(server, org.colleague);
  for (let count = 0; count < 26; count++) {
    server.clock.advance(1);
    const newer = await org.admin.call(sendTestAlert, { body: { recipientId: org.admin.id } });
    await close(org.admin, newer.id);
  }
  const first = await org.admin.call(listAlerts, { query: {} });
  const second = await org.admin.call(listAlerts, { query: { cursor: first.nextCursor } });
  expect([first.items[0].id, second.items.length, second.nextCursor]).toEqual([id, 2, null]);
});
