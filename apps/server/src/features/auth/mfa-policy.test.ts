import { randomUUID } from 'node:crypto';
import * as api from '@safety/contract';
import { command, outbox } from '@safety/sync';
import { atOnce, join, outcome, withAuthenticator, withMailCodes } from '@safety/testing/accounts';
import { test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect } from 'vitest';

const setPolicy = ({ admin }, required) => admin.call(api.putMfaPolicy, { body: { required } });
const pull = ({ call }) => outcome(call(api.getChanges, { query: {} }));

test('an admin who has MFA can require it, and nobody without it gets records', async ({
  server,
  org,
}) => {
  const rival = await server.createOrg();
  expect(await outcome(setPolicy(org, true))).toBe('conflict');
  await withAuthenticator(server, org.admin);
  await Promise.all([setPolicy(org, true), setPolicy(org, true)]);
  expect(await org.admin.call(api.getMfaPolicy, {})).toEqual({ required: true, peopleWithout: 3 });

  const fresh = { call: server.callWith((await (await join(server, org.worker)).signIn()).token) };
  expect(await Promise.all([org.worker, fresh, org.admin, rival.worker].map(pull))).toEqual([
    'mfa_required',
    'mfa_required',
    'ok',
    'ok',
  ]);

  const { call, password } = await withMailCodes(server, org.worker);
  expect(await pull(org.worker)).toBe('ok');
  expect(await outcome(call(api.disableMfa, { body: { password } }))).toBe('conflict');
  await setPolicy(org, false);
  expect(await pull(org.colleague)).toBe('ok');
});

test('work that was queued offline before MFA became required still arrives', async ({
  server,
  org,
}) => {
  const save = command({
    name: 'save',
    version: 1,
    endpoint: api.putCertificate,
    record: ({ params }) => params.id,
    files: ({ body }) => [body.fileKey],
  });
  const device = await openDevice(server, org.worker, [{ commands: [save] }], {
    network: networks.down,
  });
  const { sync } = device;
  const { key } = await sync.files.add(Buffer.from('%PDF-1.7 ticket'), 'application/pdf', api.MB);
  await sync.enqueue(save, {
    params: { id: randomUUID() },
    body: {
      name: 'First aid',
      issuer: 'School',
      issuedOn: '2024-05-01',
      fileKey: key,
      updatedAt: sync.now(),
    },
  });
  await withAuthenticator(server, org.admin);
  await setPolicy(org, true);

  device.network = networks.good;
  await sync.syncNow();
  await expect.poll(() => sync.store.rows(outbox)).toEqual([]);
  expect([sync.status.pullFailed, device.tokenRefused]).toEqual([true, false]);
  const { items } = await org.admin.call(api.listCertificates, { query: {} });
  expect(items).toMatchObject([{ name: 'First aid', fileKey: key }]);
});

test('neither the requirement nor the lock stops a check-in or a call for help', async ({
  server,
  org,
}) => {
  const { call, signIn } = await join(server, org.worker);
  const session = await call(api.startLoneSession, { body: { id: randomUUID(), intervalMin: 15 } });
  await withAuthenticator(server, org.admin);
  await setPolicy(org, true);
  expect(await atOnce(11, () => signIn('wrong'))).toContain('locked');

  const tap = () => ({ body: { id: randomUUID(), sessionId: session.id, at: server.clock.now() } });
  expect((await call(api.checkIn, tap())).lastCheckIn).toBe(server.clock.now());
  expect((await call(api.callForHelp, tap())).state).toBe('alert');
});
