// The app's own drafts and outbox, without its screens, against the real server.
import {
  assignAction,
  closeAction,
  getAction,
  getAsset,
  getFileInfo,
  listActionEvents,
  listAlerts,
  MB,
  putPlan,
  returnAssetToService,
} from '@safety/contract';
import { deviceFiles, NotSaved, outbox } from '@safety/sync';
import { actionsOf, CHECKS, completionOf, fail, openByHand } from '@safety/testing/actions';
import { returnInput, saveAsset } from '@safety/testing/assets';
import { makeImage } from '@safety/testing/files';
import { publishTemplate, submissionOf } from '@safety/testing/forms';
import { test as base } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect } from 'vitest';
import {
  actions,
  actionsOffline,
  lateCompletions,
  reportDone,
} from '../../../../client/src/features/actions/offline';
import { assetsOffline } from '../../../../client/src/features/assets/offline';
import { createAsset } from '../../../../client/src/features/assets/writes';
import { queueForm } from '../../../../client/src/features/submissions/drafts/queue-form';
import {
  drafts,
  reopenAsDraft,
} from '../../../../client/src/features/submissions/drafts/stored-drafts';
import { submissionsOffline } from '../../../../client/src/features/submissions/offline';
import { inLanguage } from '../../core/language';

const addPhoto = async (sync) => (await sync.files.add(await makeImage(), 'image/jpeg', MB)).key;
const queued = (sync) => sync.store.rows(outbox).map(({ command }) => command);

const test = base.extend({
  /** A device that has pulled, and then lost its signal. */
  open: ({ server }, use) =>
    use(async (person) => {
      const features = [submissionsOffline, assetsOffline, actionsOffline];
      const device = await openDevice(server, person, features);
      await device.sync.syncNow();
      await device.sync.fetchKeptFiles();
      async function reconnect() {
        device.network = networks.good;
        await device.sync.syncNow();
        await device.sync.pull();
      }
      return Object.assign(device, { network: networks.down, reconnect });
    }),
  async failBrakes({ org }, use) {
    const template = await publishTemplate(org.admin, { fields: CHECKS });
    await use(async (sync, assetId, photo, refusedId) => {
      const body = submissionOf(template, { brakes: fail('Soft', photo) }, { assetId });
      await queueForm(
        sync,
        template,
        { body, title: '', images: photo ? [photo] : [] },
        inLanguage.en,
        [],
        refusedId,
      );
      return body;
    });
  },
});

test('the stop is saved with the form, arrives while its photo hangs, and is made once', async ({
  org: { admin, supervisor, worker },
  open,
  failBrakes,
}) => {
  const params = await saveAsset(admin);
  const isStopped = async () => (await admin.call(getAsset, { params })).outOfService;
  const device = await open(worker);
  const { sync, storage } = device;
  const photo = await addPhoto(sync);
  storage.full = true;
  await expect(failBrakes(sync, params.id, photo)).rejects.toThrow(NotSaved);
  expect(queued(sync)).toEqual([]);
  storage.full = false;
  const form = await failBrakes(sync, params.id, photo);
  expect(queued(sync)).toEqual(['stopAsset', 'submitForm']);

  let letPhotoGo;
  const photoHeld = new Promise((resolve) => (letPhotoGo = resolve));
  device.network = async (url, init) => {
    if (init.method === 'PUT') await photoHeld;
    return networks.good(url, init);
  };
  const synced = sync.syncNow();
  await expect.poll(isStopped).toBe(true);
  expect(await actionsOf(supervisor)).toEqual([]);
  await supervisor.call(returnAssetToService, returnInput(form));

  letPhotoGo();
  await synced;
  expect([queued(sync), await isStopped()]).toEqual([[], false]);
  expect(await actionsOf(supervisor)).toMatchObject([{ photoKey: photo }]);
  expect((await supervisor.call(listAlerts, { query: {} })).items).toHaveLength(1);
});

test('a form and its stop arrive although a lapsed plan refuses the asset that was made offline', async ({
  org: { admin, supervisor },
  open,
  failBrakes,
}) => {
  const { sync, reconnect } = await open(supervisor);
  const id = await createAsset(sync, { name: 'Hired lift' });
  await failBrakes(sync, id);
  await admin.call(putPlan, { body: { plan: 'pro', planActive: false } });
  await reconnect();
  expect(queued(sync)).toEqual(['saveAsset']);
  expect(await actionsOf(admin)).toMatchObject([{ assetId: id, assetLabel: null }]);
  expect((await admin.call(listAlerts, { query: {} })).items).toHaveLength(1);

  await admin.call(putPlan, { body: { plan: 'pro', planActive: true } });
  await sync.retry(sync.store.rows(outbox)[0].id);
  await reconnect();
  expect(await admin.call(getAsset, { params: { id } })).toMatchObject({ outOfService: true });
  expect(await actionsOf(admin)).toMatchObject([{ assetLabel: { name: 'Hired lift' } }]);
});

test.for([
  ['makes no second stop while its first stands', false, 1],
  ['stops the asset again if its first stop was cleared', true, 2],
])(
  'a refused form that is reopened %s',
  async ([, cleared, count], { org: { supervisor, worker }, server, open, failBrakes }) => {
    const params = await saveAsset(supervisor);
    const { sync, storage, reconnect } = await open(worker);
    const photo = await addPhoto(sync);
    const first = await failBrakes(sync, params.id, photo);
    storage.files.delete(photo);
    const waiting = () => reconnect().then(() => sync.store.rows(outbox));
    await expect.poll(waiting).toMatchObject([{ failure: { code: 'file_lost' } }]);
    if (cleared) await supervisor.call(returnAssetToService, returnInput(first));

    await reopenAsDraft(sync, (await waiting())[0], '.');
    const [{ refusedId }] = await sync.store.read(drafts);
    await failBrakes(sync, params.id, undefined, refusedId);
    await expect.poll(waiting).toEqual([]);
    expect(await actionsOf(supervisor)).toHaveLength(1);
    expect(await supervisor.call(getAsset, { params })).toMatchObject({ outOfService: true });
    const stops = await server.sql('select id from asset_stops where asset_id = $1', params.id);
    expect(stops).toHaveLength(count);
  },
);

test.for([
  ['reassigned', assignAction, 'open'],
  ['closed', closeAction, 'closed'],
])(
  'a completion that arrives after the action was %s is kept, its author is told, and the action leaves the device',
  async ([, endpoint, state], { org: { supervisor, worker, colleague }, open }) => {
    const found = await supervisor.upload(await makeImage());
    const params = await openByHand(supervisor, colleague, { photoKey: found });
    const { sync, reconnect } = await open(colleague);
    expect(await sync.store.read(actions)).toEqual([params]);
    expect(sync.store.get(deviceFiles, found)).toBeDefined();

    const key = await addPhoto(sync);
    await sync.enqueue(reportDone, { ...completionOf(params, { photoKey: key }), action: params });
    await supervisor.call(endpoint, { params, body: { ownerId: worker.id, note: 'Not needed' } });
    await reconnect();
    expect([queued(sync), await sync.store.read(actions)]).toEqual([[], []]);
    expect(await sync.store.read(lateCompletions)).toEqual([
      { id: params.id, title: params.title, note: 'Painted' },
    ]);
    expect(await supervisor.call(getAction, { params })).toMatchObject({
      state,
      completedBy: null,
    });
    const { items } = await supervisor.call(listActionEvents, { params, query: {} });
    expect(items[0]).toMatchObject({ kind: 'overtaken', note: 'Painted', photoKey: key });
    await supervisor.call(getFileInfo, { params: { key } });
  },
);

test('a completion whose answer was lost still counts when it is sent again', async ({
  org: { supervisor, colleague },
  open,
}) => {
  const action = await openByHand(supervisor, colleague);
  const device = await open(colleague);
  const { sync } = device;
  device.network = networks.losesAnswers;
  await sync.enqueue(reportDone, { ...completionOf(action), action });
  await expect.poll(() => actionsOf(supervisor)).toMatchObject([{ state: 'completed' }]);
  await expect.poll(() => device.reconnect().then(() => queued(sync))).toEqual([]);
  expect(await sync.store.read(lateCompletions)).toEqual([]);
});
