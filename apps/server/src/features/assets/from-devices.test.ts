// The app's own writes and outbox, without its screens, against the real server.
import { getAsset, listAlerts, listAssetHistory } from '@safety/contract';
import { assetContentOf, HOUR, later, withChanges } from '@safety/domain';
import { outbox } from '@safety/sync';
import { returnInput, saveAsset, stopInput, takeOutOfService } from '@safety/testing/assets';
import { test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { describe, expect, onTestFinished, vi } from 'vitest';
import * as offline from '../../../../client/src/features/assets/offline';
import { buildRegister } from '../../../../client/src/features/assets/register';
import { createAsset, editAsset } from '../../../../client/src/features/assets/writes';

/** A device that has pulled, and then lost its signal. */
async function offlineDevice(server, person) {
  const device = await openDevice(server, person, [offline.assetsOffline]);
  const { sync } = device;
  const rows = (collection) => sync.store.rows(collection);
  await sync.syncNow();
  for (const table of [offline.assets, offline.stops, offline.lostEdits])
    await sync.store.load(table);
  device.network = networks.down;
  const register = () =>
    buildRegister(sync.store.lookup(offline.assets), rows(offline.stops), rows(outbox), person.id);
  return Object.assign(device, {
    rows,
    register,
    edit({ id }, values, at?) {
      if (at) vi.spyOn(sync, 'now').mockReturnValueOnce(at);
      return editAsset(sync, register().get(id), values);
    },
    async reconnect(network = networks.good) {
      device.network = network;
      await sync.syncNow();
      await sync.syncNow();
    },
  });
}

describe.for(['the first', 'the second'])('when %s device reconnects first', (which) => {
  /** Each edit is [0 or 1 for the device, seconds after the asset was made, values]. */
  async function race(server, people, asset, edits) {
    const devices = [
      await offlineDevice(server, people[0]),
      await offlineDevice(server, people[1]),
    ];
    server.clock.advance(HOUR);
    for (const [index, seconds, values] of edits) {
      await devices[index].edit(asset, values, later(asset.updatedAt, seconds * 1000));
    }
    const order = which === 'the first' ? devices : devices.toReversed();
    for (const device of [...order, ...order]) await device.reconnect();
    const [result, other] = devices.map((device) => device.register().get(asset.id));
    expect(other).toEqual(result);
    const told = devices.map(({ rows }) =>
      rows(offline.lostEdits).flatMap(({ changes }) => changes),
    );
    return { devices, result, told };
  }

  test('the later edit stands, and the other is in the history and its author is told', async ({
    server,
    org,
  }) => {
    const asset = await saveAsset(org.admin);
    const { devices, result, told } = await race(server, [org.worker, org.colleague], asset, [
      [0, 1, { fields: { Hours: '10' } }],
      [1, 2, { name: 'Big forklift' }],
    ]);
    const changes = [{ property: 'fields', field: 'Hours', from: null, to: '10' }];
    expect(assetContentOf(result)).toEqual({ ...assetContentOf(asset), name: 'Big forklift' });
    expect(told).toEqual([changes, []]);
    expect(withChanges(result, changes)).toMatchObject({
      name: 'Big forklift',
      fields: { Hours: '10' },
    });

    const [{ id }] = devices[0].rows(offline.lostEdits);
    await devices[0].sync.enqueue(offline.acknowledgeLoss, { params: { id } });
    await devices[0].reconnect();
    expect((await offlineDevice(server, org.worker)).rows(offline.lostEdits)).toEqual([]);
    const { items } = await org.admin.call(listAssetHistory, { params: asset, query: {} });
    expect(items).toMatchObject([
      { userId: org.colleague.id, lost: false, changes: [{ property: 'name' }] },
      { userId: org.worker.id, lost: true, changes },
      { kind: 'created' },
    ]);
  });

  test("one person's edits of the same moment come out the same", async ({ server, org }) => {
    const { result, told } = await race(
      server,
      [org.worker, org.worker],
      await saveAsset(org.admin),
      [
        [0, 1, { name: 'A' }],
        [1, 1, { name: 'B' }],
      ],
    );
    expect(result.name).toBe('B');
    expect(told[0]).toMatchObject([{ to: 'A' }]);
  });

  test("an edit that its own device's later one carries in is not called lost", async ({
    server,
    org,
  }) => {
    const { result, told } = await race(
      server,
      [org.worker, org.colleague],
      await saveAsset(org.admin),
      [
        [0, 1, { name: 'Mine' }],
        [1, 2, { name: 'Theirs' }],
        [0, 3, { tag: 'FL-02' }],
      ],
    );
    expect(result).toMatchObject({ name: 'Mine', tag: 'FL-02' });
    expect(told).toMatchObject([[], [{ to: 'Theirs' }]]);
  });

  test.for(['worker', 'admin'])(
    "a move outlasts the %s's later renaming",
    async (role, { server, org }) => {
      const parentId = (await saveAsset(org.admin)).id;
      const { result, told } = await race(
        server,
        [org.supervisor, org[role]],
        await saveAsset(org.admin),
        [
          [0, 1, { parentId }],
          [1, 2, { name: 'Forks' }],
        ],
      );
      expect(result).toMatchObject({ parentId, name: 'Forks' });
      expect(told).toEqual([[], []]);
    },
  );
});

test('of two offline moves that make a cycle the second is refused, and mending it keeps the rest', async ({
  server,
  org,
}) => {
  const [a, b] = [await saveAsset(org.admin), await saveAsset(org.admin)];
  const device = await offlineDevice(server, org.supervisor);
  await device.edit(a, { parentId: b.id });
  await device.edit(a, { name: 'Renamed' });
  await saveAsset(org.admin, { id: b.id, parentId: a.id });
  await device.reconnect();
  expect(device.register().get(a.id).entries[0].failure.fields.parentId).toMatch(/part of itself/);
  expect(device.register().lineOf(a.id)).toHaveLength(2);

  await device.edit(a, { parentId: null });
  await device.reconnect();
  expect(device.rows(outbox)).toEqual([]);
  expect(device.register().get(a.id)).toMatchObject({ name: 'Renamed', parentId: null });
});

test('an edit made after the clock was set to 1970 follows the creation, and wins', async ({
  server,
  org,
}) => {
  const device = await offlineDevice(server, org.supervisor);
  const id = await createAsset(device.sync, { name: 'Created' });
  vi.useFakeTimers({ toFake: ['Date'], now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  await device.edit({ id }, { name: 'Edited' });
  vi.useRealTimers();

  const sent = [];
  await device.reconnect((url, init) => {
    if (init.method === 'PUT') sent.push(JSON.parse(init.body).name);
    return networks.good(url, init);
  });
  expect(sent).toEqual(['Created', 'Edited']);
  expect((await org.worker.call(getAsset, { params: { id } })).name).toBe('Edited');
});

test("a stop shows at once, and alerts while the asset's own creation is held up", async ({
  server,
  org,
}) => {
  const parentId = (await saveAsset(org.admin)).id;
  const device = await offlineDevice(server, org.worker);
  const id = await createAsset(device.sync, { name: 'Sling', parentId });
  await device.sync.enqueue(offline.stopAsset, stopInput({ id }));
  expect(device.register().stoppedBelow(parentId)).toMatchObject([{ name: 'Sling' }]);

  await device.reconnect((url, init) =>
    init.method === 'PUT' ? networks.down() : fetch(url, init),
  );
  expect(device.rows(outbox)).toMatchObject([{ command: 'saveAsset' }]);
  expect(device.register().stopsOf(id)).toHaveLength(1);
  expect((await org.supervisor.call(listAlerts, { query: {} })).items).toHaveLength(1);
  await device.reconnect();
  expect((await org.admin.call(getAsset, { params: { id } })).outOfService).toBe(true);
});

test('a return made offline leaves standing the stop that it never saw', async ({
  server,
  org,
}) => {
  const asset = await saveAsset(org.admin);
  const seen = await takeOutOfService(org.worker, asset);
  const device = await offlineDevice(server, org.supervisor);
  await takeOutOfService(org.worker, asset, { reason: 'Cracked fork' });
  await device.sync.enqueue(offline.returnAsset, returnInput(seen));
  expect(device.register().stopsOf(asset.id)).toEqual([]);
  await device.reconnect();
  expect(device.register().stopsOf(asset.id)).toMatchObject([{ reason: 'Cracked fork' }]);
});
