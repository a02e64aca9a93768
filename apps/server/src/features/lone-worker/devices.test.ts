// The app's own commands and the real outbox, against the real server.
import { randomUUID } from 'node:crypto';
import { MB } from '@safety/contract';
import { outbox } from '@safety/sync';
import { certificateInput } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { close, inboxOf, loneSession } from '@safety/testing/lone-worker';
import { test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect } from 'vitest';
import { saveCertificate } from '../../../../client/src/features/certificates/offline';
import {
  commands,
  loneWorkerOffline,
  sessions,
} from '../../../../client/src/features/lone-worker/offline';

async function phoneOf(server, person, network = networks.down) {
  const features = [loneWorkerOffline, { commands: [saveCertificate] }];
  const device = await openDevice(server, person, features, { network });
  const sessionId = randomUUID();
  const { sync } = device;
  return Object.assign(device, {
    start: () => sync.enqueue(commands.start, { body: { id: sessionId, intervalMin: 30 } }),
    tap: (kind) =>
      sync.enqueue(commands[kind], { body: { id: randomUUID(), sessionId, at: sync.now() } }),
    waiting: () => sync.store.rows(outbox).map(({ command, failure }) => [command, failure]),
  });
}

test('help arrives first, behind 100 records with photos and a check-in that hangs', async ({
  server,
  org,
}) => {
  const phone = await phoneOf(server, org.worker, (url, init) =>
    url.endsWith('/lone/help') ? fetch(url, init) : new Promise(() => undefined),
  );
  const image = await makeImage();
  for (let count = 0; count < 100; count++) {
    const { key: fileKey } = await phone.sync.files.add(image, 'image/jpeg', MB);
    await phone.sync.enqueue(saveCertificate, certificateInput({ fileKey }));
  }
  await phone.start();
  await phone.tap('checkIn');
  await phone.tap('help');

  await expect.poll(() => inboxOf(org.supervisor)).toMatchObject([{ title: 'Needs help' }]);
  await expect.poll(phone.waiting).toHaveLength(102);
});

test('help is never marked failed, and goes by itself when it can', async ({ server, org }) => {
  const phone = await phoneOf(server, org.worker, networks.refuses(403));
  await phone.tap('help');
  await phone.sync.syncNow();
  expect(phone.waiting()).toEqual([['callForHelp', null]]);

  phone.network = networks.good;
  await expect.poll(phone.waiting).toEqual([]);
  expect(await phone.sync.store.read(sessions)).toMatchObject([{ state: 'alert' }]);
});

test('help whose answer is lost sounds once', async ({ server, org }) => {
  const phone = await phoneOf(server, org.worker, networks.losesAnswers);
  await phone.tap('help');
  await phone.sync.syncNow();
  phone.network = networks.good;
  await phone.sync.syncNow();
  expect([phone.waiting(), await inboxOf(org.supervisor)]).toMatchObject([[], [{ round: 1 }]]);
});

test('a whole shift with no signal raises no alarm when it arrives', async ({ server, org }) => {
  const phone = await phoneOf(server, org.worker);
  await phone.start();
  await phone.tap('checkIn');
  await phone.tap('end');
  server.clock.advance(8 * 3_600_000);
  phone.network = networks.good;
  await phone.sync.syncNow();
  expect(await phone.sync.store.read(sessions)).toMatchObject([{ state: 'ended' }]);
  expect(await inboxOf(org.supervisor)).toEqual([]);
});

test('the session reaches the worker’s other devices, and nobody else’s', async ({
  server,
  org,
}) => {
  const states = async ({ sync }) => {
    await sync.pull();
    return (await sync.store.read(sessions)).map(({ state }) => state);
  };
  const tablet = await phoneOf(server, org.worker, networks.good);
  const { alertId } = await loneSession(server, org.worker).help();
  expect(await states(tablet)).toEqual(['alert']);
  expect(await states(await phoneOf(server, org.colleague, networks.good))).toEqual([]);
  await close(org.supervisor, alertId);
  expect(await states(tablet)).toEqual(['ended']);
});
