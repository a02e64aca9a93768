import { fileDocument, NoConnection } from '@safety/contract';
import { makeImage, makePdf } from '@safety/testing/files';
import { askFor, revise, saveDocument, saveFolder } from '@safety/testing/folders';
import { test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect, vi } from 'vitest';
import { keepOffline, stopKeeping } from './keeping';
import { documentsOffline, keptFiles, newestCopy, sendSignature, signOffs } from './offline';

// The rest of that index needs React Native, which Node cannot load.
vi.mock('../folders', () => import('../folders/data'));

async function arrange(server, { admin, worker }) {
  const top = await saveFolder(admin);
  const inner = await saveFolder(admin, { parentId: top.id });
  const upper = await saveDocument(admin, { folderId: top.id });
  const lower = await saveDocument(admin, { folderId: inner.id });
  await saveDocument(admin, { title: 'In another folder' });
  const device = await openDevice(server, worker, [documentsOffline]);
  const { sync, storage } = device;
  async function refresh() {
    await sync.syncNow();
    await sync.fetchKeptFiles();
  }
  const expectFilesOf = (...documents) =>
    expect(new Set(storage.files.keys())).toEqual(new Set(documents.map(({ fileKey }) => fileKey)));
  await refresh();
  return { top, inner, upper, lower, device, sync, refresh, expectFilesOf };
}

const failing = (key, network) => (url, init) =>
  (url.endsWith(key) ? network : networks.good)(url, init);

test('a kept folder covers its subfolders and later documents, but not one that was removed', async ({
  server,
  org,
}) => {
  const { top, inner, upper, lower, sync, refresh, expectFilesOf } = await arrange(server, org);
  expectFilesOf();
  await keepOffline(sync, top.id);
  expectFilesOf(upper, lower);

  await stopKeeping(sync, lower.id);
  const later = await saveDocument(org.admin, { folderId: inner.id });
  await refresh();
  expectFilesOf(upper, later);

  await keepOffline(sync, lower.id);
  await stopKeeping(sync, top.id);
  await refresh();
  expectFilesOf();
});

test('a replaced file stays until its successor has arrived', async ({ server, org }) => {
  const { upper, device, sync, refresh } = await arrange(server, org);
  await keepOffline(sync, upper.id);
  const fileKey = await org.admin.upload(await makePdf('Second edition'));
  const replaced = await saveDocument(org.admin, { ...upper, fileKey });

  device.network = failing(fileKey, networks.portal(200));
  await refresh();
  await sync.files.tidy(await keptFiles(sync.store), 0);
  expect(newestCopy(sync.store, replaced)).toBe(upper.fileKey);

  device.network = networks.good;
  await refresh();
  expect(newestCopy(sync.store, replaced)).toBe(fileKey);
  expect(await keptFiles(sync.store)).toEqual([fileKey]);
});

test('a choice made offline is carried out when the connection returns', async ({
  server,
  org,
}) => {
  const { upper, device, sync, refresh, expectFilesOf } = await arrange(server, org);
  device.network = networks.down;
  await expect(keepOffline(sync, upper.id)).rejects.toThrow(NoConnection);
  device.network = networks.good;
  await refresh();
  expectFilesOf(upper);
});

test.for(['upper', 'lower'])(
  'a refused %s file does not hold back the other',
  async (which, { server, org }) => {
    const { top, upper, lower, device, sync, expectFilesOf } = await arrange(server, org);
    const [refused, other] = which === 'upper' ? [upper, lower] : [lower, upper];
    device.network = failing(`${refused.fileKey}/info`, networks.refuses(500));
    await expect(keepOffline(sync, top.id)).rejects.toThrow('Refused with 500');
    expectFilesOf(other);
  },
);

test('a file that two documents share stays while either is kept', async ({ server, org }) => {
  const { upper, sync, refresh, expectFilesOf } = await arrange(server, org);
  const twin = await saveDocument(org.admin, { fileKey: upper.fileKey });
  await refresh();
  await keepOffline(sync, upper.id);
  await keepOffline(sync, twin.id);
  await stopKeeping(sync, upper.id);
  expectFilesOf(twin);
});

test('what has to be signed is fetched ahead, until it is signed or archived', async ({
  server,
  org,
}) => {
  const { upper, device, sync, refresh, expectFilesOf } = await arrange(server, org);
  const params = { id: upper.id };
  await askFor(org.admin, upper, { teamIds: [org.team.id] });
  await refresh();
  expectFilesOf(upper);

  device.network = networks.down;
  const { key: fileKey } = await sync.files.add(await makeImage(), 'image/png', Infinity);
  await sync.enqueue(sendSignature, {
    params,
    body: { revision: 1, fileKey, signedAt: sync.now() },
  });
  await refresh();
  device.network = networks.good;
  await refresh();
  expect(await sync.store.read(signOffs)).toMatchObject([{ signedRevision: 1 }]);
  expect(await keptFiles(sync.store)).toEqual([]);

  const second = await revise(org.admin, upper);
  await refresh();
  expect(newestCopy(sync.store, second)).toBe(second.fileKey);
  await org.admin.call(fileDocument, { params, body: { archived: true } });
  await refresh();
  expect(await keptFiles(sync.store)).toEqual([]);
});
