import { randomUUID } from 'node:crypto';
import { logout, MB } from '@safety/contract';
import { certificateInput } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect, onTestFinished, vi } from 'vitest';
import { NotSaved, outbox } from '..';
import { arrived, namesOn, open, save, waiting } from '../fixtures.test-support';
import { Backoff } from './backoff';

const offline = { network: networks.down };
const queue = (device, name, changes = {}, command = save) =>
  device.sync.enqueue(command, certificateInput({ name, ...changes }));
const addPhoto = async ({ sync }) =>
  (await sync.files.add(await makeImage(), 'image/jpeg', MB)).key;
const hang = () => new Promise(() => undefined);
const reconnect = (device, network = networks.good) =>
  Object.assign(device, { network }).sync.syncNow();

test('a write whose answer is lost arrives once', async ({ server, org: { worker } }) => {
  const device = await open(server, worker, { network: networks.losesAnswers });
  await queue(device, 'A');
  await device.sync.syncNow();
  expect([await arrived(server, worker), waiting(device)]).toEqual([['A'], [['A', 'queued']]]);
  await reconnect(device);
  expect([await arrived(server, worker), waiting(device)]).toEqual([['A'], []]);
});

test('an entry that was being sent when the app was killed is queued at the next start', async ({
  server,
  org: { worker },
}) => {
  const device = await open(server, worker, { network: hang });
  await queue(device, 'A');
  await expect.poll(() => device.sync.status.sending.records).toBeDefined();
  await device.kill();

  const again = await open(server, worker, { storage: device.storage });
  expect([waiting(again), again.sync.status.sending]).toEqual([[['A', 'queued']], {}]);
  await again.sync.syncNow();
  expect(await arrived(server, worker)).toEqual(['A']);
});

test.for([200, 302, 401, 403])(
  "a portal's page with status %i is no connection",
  async (status, { server, org }) => {
    const device = await open(server, org.worker, { network: networks.portal(status) });
    await queue(device, 'A');
    await queue(device, 'B', { fileKey: await addPhoto(device) });
    await device.sync.syncNow();
    expect(waiting(device)).toEqual([
      ['A', 'queued'],
      ['B', 'queued'],
    ]);
    expect([device.tokenRefused, device.sync.status.connection]).toEqual([false, 'offline']);
  },
);

test.for([408, 429, 500, 503])(
  'after a %i the entry is tried again by itself',
  async (status, { server, org }) => {
    const quick = { ...save, lane: { ...save.lane, firstWaitMs: 100 } };
    const device = await openDevice(server, org.worker, [{ commands: [quick] }], {
      network: networks.refuses(status),
    });
    await queue(device, 'A', {}, quick);
    await device.sync.syncNow();
    expect(waiting(device)).toEqual([['A', 'queued']]);
    device.network = networks.good;
    await expect.poll(() => waiting(device)).toEqual([]);
  },
);

test('the wait doubles from 2 seconds to 5 minutes', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const backoff = new Backoff(save.lane, () => undefined);
  const waits = Array.from({ length: 10 }, () => {
    const start = Date.now();
    backoff.start();
    vi.runAllTimers();
    return (Date.now() - start) / 1000;
  });
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a refused token signs out and keeps the queue', async ({ server, org: { worker } }) => {
  const device = await open(server, worker);
  await worker.call(logout, {});
  await queue(device, 'A');
  await expect.poll(() => device.tokenRefused).toBe(true);
  expect(waiting(device)).toEqual([['A', 'queued']]);
});

test('an entry that is refused, or has lost its file, holds back only its own record', async ({
  server,
  org: { worker },
}) => {
  const device = await open(server, worker, offline);
  const [id, fileKey] = [randomUUID(), await addPhoto(device)];
  await queue(device, 'A');
  await queue(device, 'Bad', { id, issuer: '' });
  await queue(device, 'Bad, edited', { id });
  await queue(device, 'Lost file', { fileKey });
  await queue(device, 'C');
  device.storage.files.delete(fileKey);
  await reconnect(device);

  expect(await arrived(server, worker)).toEqual(['A', 'C']);
  expect(waiting(device)).toEqual([
    ['Bad', 'invalid'],
    ['Bad, edited', 'queued'],
    ['Lost file', 'file_lost'],
  ]);
  await queue(device, 'Mended', { id });
  await device.sync.syncNow();
  expect(await arrived(server, worker)).toEqual(['A', 'C', 'Mended']);
});

test('an entry that keeps getting a 500 holds back what depends on it, and nothing else', async ({
  server,
  org: { worker },
}) => {
  const id = randomUUID();
  const dependent = { ...save, name: 'dependent', needs: () => [id] };
  const device = await openDevice(server, worker, [{ commands: [save, dependent] }], offline);
  await queue(device, 'Parent', { id });
  await queue(device, 'Child', {}, dependent);
  await queue(device, 'Other');
  await reconnect(device, (url, init) =>
    url.includes(id) ? networks.refuses(500)() : fetch(url, init),
  );
  expect(await arrived(server, worker)).toEqual(['Other']);
  await reconnect(device);
  expect(await arrived(server, worker)).toEqual(['Other', 'Parent', 'Child']);
});

test('a failed entry waits for the person to retry it', async ({ server, org: { worker } }) => {
  const device = await open(server, worker, { network: networks.refuses(403) });
  await queue(device, 'A');
  await device.sync.syncNow();
  await reconnect(device);
  const [entry] = device.sync.store.rows(outbox);
  expect(entry.failure.message).toBe('Refused with 403');
  await device.sync.retry(entry.id);
  await expect.poll(() => namesOn(device)).toEqual(['A']);
});

test('order is kept when the clock is set to 1970', async ({ server, org: { worker } }) => {
  const device = await open(server, worker, offline);
  await queue(device, 'First');
  const clock = vi.spyOn(Date, 'now').mockReturnValue(0);
  const second = queue(device, 'Second');
  clock.mockRestore();
  await second;
  await device.kill();
  await (await open(server, worker, { storage: device.storage })).sync.syncNow();
  expect(await arrived(server, worker)).toEqual(['First', 'Second']);
});

test('a lane does not wait for an upload in another, and can be told never to give up', async ({
  server,
  org: { worker },
}) => {
  const lane = {
    name: 'urgent',
    firstWaitMs: 20,
    longestWaitMs: 20,
    timeoutMs: 5000,
    neverFails: true,
  };
  const urgent = { ...save, name: 'urgent', lane };
  let refusals = 3;
  const device = await openDevice(server, worker, [{ commands: [save, urgent] }], {
    network: (url, init) => {
      if (url.includes('/files/')) return hang();
      return init.method === 'PUT' && refusals-- > 0 ? networks.refuses(422)() : fetch(url, init);
    },
  });
  await queue(device, 'With photo', { fileKey: await addPhoto(device) });
  await queue(device, 'Urgent', {}, urgent);
  await expect.poll(() => arrived(server, worker)).toEqual(['Urgent']);
});

test('a file goes up once, and again if the server has lost it', async ({
  server,
  org: { worker },
}) => {
  const device = await open(server, worker, {
    network: (url, init) => (url.includes('/certificates/') ? networks.down() : fetch(url, init)),
  });
  const fileKey = await addPhoto(device);
  const uploads = () =>
    device.requests.filter((request) => request === `PUT /files/${fileKey}`).length;
  await queue(device, 'A', { fileKey });
  await device.sync.syncNow();
  await device.sync.syncNow();
  expect(uploads()).toBe(1);

  await server.sql('delete from files where key = $1', fileKey);
  await reconnect(device);
  expect([uploads(), await arrived(server, worker)]).toEqual([2, ['A']]);
});

test('on a full disk nothing claims to be queued, and what was queued still leaves', async ({
  server,
  org: { worker },
}) => {
  const device = await open(server, worker, offline);
  await queue(device, 'A', { fileKey: await addPhoto(device) });
  device.storage.full = true;
  await expect(queue(device, 'B')).rejects.toThrow(NotSaved);
  expect(waiting(device)).toEqual([['A', 'queued']]);
  await reconnect(device);
  expect(await arrived(server, worker)).toEqual(['A']);
});

test('the same id queued twice at once is one entry', async ({ server, org }) => {
  const device = await open(server, org.worker, offline);
  const [input, id] = [certificateInput(), randomUUID()];
  await Promise.all([
    device.sync.enqueue(save, input, { id }),
    device.sync.enqueue(save, input, { id }),
  ]);
  expect(waiting(device)).toHaveLength(1);
});
