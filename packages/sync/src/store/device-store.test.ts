import { MB } from '@safety/contract';
import { certificateInput, saveCertificate } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { test } from '@safety/testing/server-test';
import { createStorage, networks } from '@safety/testing/test-device';
import { expect } from 'vitest';
import { z } from 'zod';
import { cachedCollection, FileTooLarge, ownCollection, put, setAside } from '..';
import { arrived, namesOn, open, save } from '../fixtures.test-support';

const drafts = ownCollection('drafts', z.object({ id: z.string(), photo: z.string().optional() }));

test('a corrupt draft is set aside, and the others open', async ({ server, org }) => {
  const storage = createStorage();
  storage.tables.set(
    drafts.table,
    new Map([
      ['good', '{"id":"good"}'],
      ['torn', '{"id":"to'],
    ]),
  );
  const { store } = (await open(server, org.worker, { storage })).sync;
  expect(await store.read(drafts)).toEqual([{ id: 'good' }]);
  expect(await store.read(setAside)).toEqual([
    { id: 'own/drafts/torn', json: '{"id":"to', acknowledged: false },
  ]);
});

test('a lookup parses only the rows asked for, and is renewed by a change', async ({
  server,
  org,
}) => {
  const parsed: string[] = [];
  const schema = z.object({ id: z.string(), parentId: z.string().optional() });
  const parts = cachedCollection(
    'parts',
    schema.refine(({ id }) => parsed.push(id)),
  );
  const { store } = (await open(server, org.worker)).sync;
  const hook = { id: 'hook', parentId: 'crane' };
  await store.write([{ id: 'crane' }, hook, { id: 'truck' }].map((row) => put(parts, row)));
  expect(store.lookup(parts)).toBeUndefined();
  await store.load(parts);

  const lookup = store.lookup(parts);
  expect(lookup?.get('hook')).toEqual(hook);
  expect(lookup?.mentioning('crane')).toEqual([{ id: 'crane' }, hook]);
  expect(parsed).toEqual(['hook', 'crane']);
  expect(store.lookup(parts)).toBe(lookup);

  await store.write([put(parts, { ...hook, parentId: 'truck' })]);
  expect(store.lookup(parts)).not.toBe(lookup);
  expect(store.lookup(parts)?.mentioning('crane')).toEqual([{ id: 'crane' }]);
});

test('a store written by a later release is left untouched', async ({ server, org }) => {
  const storage = createStorage();
  storage.tables.set('own/format', new Map([['format', '{"id":"format","version":99}']]));
  await expect(open(server, org.worker, { storage })).rejects.toThrow('newer version');
});

test('a file over its limit is not kept', async ({ server, org }) => {
  const { sync, storage } = await open(server, org.worker);
  await expect(sync.files.add(new Uint8Array(11), 'image/png', 10)).rejects.toThrow(FileTooLarge);
  expect(storage.files.size).toBe(0);
});

test('sign-out keeps drafts, unsent work and their files, and clears the rest', async ({
  server,
  org: { worker },
}) => {
  const device = await open(server, worker);
  const { sync, storage } = device;
  const addPhoto = async () => (await sync.files.add(await makeImage(), 'image/jpeg', MB)).key;
  const { fileKey } = await saveCertificate(worker, {
    name: 'Synced',
    fileKey: await worker.upload(await makeImage()),
  });
  await sync.pull();
  await sync.files.fetch(fileKey);
  device.network = networks.down;
  const [inDraft, inOutbox] = [await addPhoto(), await addPhoto()];
  await sync.store.write([put(drafts, { id: 'draft', photo: inDraft })]);
  await sync.enqueue(save, certificateInput({ name: 'Unsent', fileKey: inOutbox }));
  await sync.close('own work');

  const again = await open(server, worker, { storage });
  expect([...storage.files.keys()]).toEqual([inDraft, inOutbox]);
  expect([await namesOn(again), await again.sync.store.read(drafts)]).toEqual([
    [],
    [{ id: 'draft', photo: inDraft }],
  ]);
  await again.sync.syncNow();
  expect(await arrived(server, worker)).toEqual(['Synced', 'Unsent']);
});
