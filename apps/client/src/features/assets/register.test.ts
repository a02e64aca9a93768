import { outbox } from '@safety/sync';
import { saveAsset } from '@safety/testing/assets';
import { test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect } from 'vitest';
import { assets, assetsOffline } from './offline';
import { buildRegister } from './register';
import { createAsset, editAsset } from './writes';

test('sub-assets follow the moves and additions that are still queued', async ({
  server,
  org: { admin },
}) => {
  const crane = await saveAsset(admin, { name: 'Crane' });
  const truck = await saveAsset(admin, { name: 'Truck', fields: { Tows: crane.id } });
  const hook = await saveAsset(admin, { name: 'Hook', parentId: crane.id });
  await saveAsset(admin, { name: 'Boom', parentId: crane.id });
  const device = await openDevice(server, admin, [assetsOffline]);
  const { sync } = device;
  await sync.pull();
  device.network = networks.down;
  await editAsset(sync, hook, { parentId: truck.id });
  await createAsset(sync, { name: 'Sling', parentId: crane.id });

  const register = buildRegister(sync.store.lookup(assets), [], sync.store.rows(outbox), admin.id);
  const names = (rows) => rows.map(({ name }) => name).sort();
  expect(names(register.subAssetsOf(crane.id))).toEqual(['Boom', 'Sling']);
  expect(names(register.subAssetsOf(truck.id))).toEqual(['Hook']);
  expect(names(register.all)).toEqual(['Boom', 'Crane', 'Hook', 'Sling', 'Truck']);
});
