import { randomUUID } from 'node:crypto';
import {
  checkAssetOperator,
  getAsset,
  listAlerts,
  listAssetHistory,
  listAssets,
  putAsset,
  putPlan,
  returnAssetToService,
} from '@safety/contract';
import { assetHrefOf } from '@safety/domain';
import { assetInput, returnInput, saveAsset, takeOutOfService } from '@safety/testing/assets';
import { saveCertificate, saveType, verify } from '@safety/testing/certificates';
import { field, publishTemplate, submit } from '@safety/testing/forms';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { lockAssets, storeAssets } from '.';
import { inTransaction } from '../../core/context';

const read = (person, { id }) => person.call(getAsset, { params: { id } });
const historyOf = async (person, { id }) =>
  (await person.call(listAssetHistory, { params: { id }, query: {} })).items.reverse();
const problems = async (call) => (await refusal(call)).fields;
const importing = (server, org, work) =>
  inTransaction(
    { ...server.services, orgId: org.id, actorId: org.admin.id, now: server.clock.now() },
    (tx) => lockAssets(tx).then(() => work(tx)),
  );

test('fields keep their order and type, serials are text, and what is left out stays', async ({
  org: { admin },
}) => {
  const fields = { Zone: 'Hebebühne', 'hour meter': 1200, A: true, snake_case: null };
  const requiredTypeId = (await saveType(admin)).id;
  const { id } = await saveAsset(admin, { tag: 'FL-02', requiredTypeId, retired: true });
  const saved = await saveAsset(admin, { id, fields });
  expect(saved).toMatchObject({ serial: '00042', tag: 'FL-02', requiredTypeId, retired: true });
  expect(Object.entries(saved.fields)).toEqual(Object.entries(fields));
  await saveAsset(admin, { name: 'Twin' });
  await saveAsset(admin, { name: 'Unmarked', serial: undefined });
  const { items } = await admin.call(listAssets, { query: {} });
  expect(items.map(({ serial }) => serial)).toEqual(['00042', '00042', '']);
});

test('the later edit wins, and a repeat changes nothing, even from a fast clock', async ({
  org: { admin },
}) => {
  const fast = assetInput({ name: 'From the future', updatedAt: '2099-01-01T00:00:00Z' });
  const { id } = fast.params;
  await Promise.all(Array.from({ length: 6 }, () => admin.call(putAsset, fast)));
  await saveAsset(admin, { id, name: 'Corrected' });
  expect((await admin.call(putAsset, fast)).name).toBe('Corrected');
  const stale = await saveAsset(admin, { id, name: 'Stale', updatedAt: '2020-01-01T00:00:00Z' });
  expect(stale.name).toBe('Corrected');
  expect(await historyOf(admin, { id })).toMatchObject([
    { kind: 'edited', lost: true, changes: [{ to: 'Stale' }] },
    { kind: 'created' },
    { kind: 'edited', lost: false, changes: [{ from: 'From the future', to: 'Corrected' }] },
  ]);
});

test('a worker adds only sub-assets, and their edit undoes no move', async ({
  org: { admin, worker },
}) => {
  const formTemplateIds = [(await publishTemplate(admin)).id];
  const [first, second] = [await saveAsset(admin), await saveAsset(admin)];
  expect((await refusal(saveAsset(worker))).status).toBe(403);
  const part = await saveAsset(worker, { parentId: first.id, formTemplateIds, retired: true });
  expect(part).toMatchObject({ parentId: first.id, formTemplateIds: [], retired: false });
  await saveAsset(admin, { id: part.id, parentId: second.id, formTemplateIds });
  expect(await saveAsset(worker, { id: part.id, name: 'Forks', parentId: first.id })).toMatchObject(
    {
      name: 'Forks',
      parentId: second.id,
      formTemplateIds,
    },
  );
});

test('cycles, depth and what belongs to another organization are refused', async ({
  server,
  org: { admin },
}) => {
  const chain = [await saveAsset(admin)];
  while (chain.length < 20) chain.push(await saveAsset(admin, { parentId: chain.at(-1).id }));
  const [a, b] = [await saveAsset(admin), await saveAsset(admin)];
  const moves = await Promise.allSettled([
    saveAsset(admin, { id: a.id, parentId: b.id }),
    saveAsset(admin, { id: b.id, parentId: a.id }),
  ]);
  expect(moves.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const twoHigh = moves.find(({ value }) => value).value.parentId;

  const rival = (await server.createOrg()).admin;
  for (const [changes, property, reason] of [
    [{ id: chain[0].id, parentId: chain[5].id }, 'parentId', /part of itself/],
    [{ id: chain[0].id, parentId: chain[0].id }, 'parentId', /part of itself/],
    [{ parentId: chain[19].id }, 'parentId', /20 deep/],
    [{ id: twoHigh, parentId: chain[18].id }, 'parentId', /20 deep/],
    [{ parentId: (await saveAsset(rival)).id }, 'parentId', /this organization/],
    [{ assignedUserId: rival.id }, 'assignedUserId', /this organization/],
    [
      { id: chain[0].id, formTemplateIds: [(await publishTemplate(rival)).id] },
      'formTemplateIds',
      /this organization/,
    ],
    [{ requiredTypeId: (await saveType(rival)).id }, 'requiredTypeId', /this organization/],
    [{ fields: { Make: 'a\0b' } }, 'fields.Make', /cannot be stored/],
  ]) {
    expect((await problems(saveAsset(admin, changes)))[property]).toMatch(reason);
  }
});

test('only a return that names a stop clears it, on any plan', async ({
  server,
  org: { admin, supervisor, worker, colleague },
}) => {
  const asset = await saveAsset(admin, { tag: 'FL-02' });
  const alertsOf = async (person) => (await person.call(listAlerts, { query: {} })).items;
  const isStopped = async () => (await read(worker, asset)).outOfService;
  const same = { id: randomUUID() };
  const [seen] = await Promise.all([1, 2, 3].map(() => takeOutOfService(worker, asset, same)));
  const unseen = await takeOutOfService(colleague, asset, { reason: 'Cracked fork' });
  expect(
    (await server.mailbox.next(supervisor.email, /FL-02\) taken out of service/)).text,
  ).toContain('brakes are soft');
  expect(await alertsOf(admin)).toMatchObject([{ recordId: unseen.id, state: 'open' }]);

  await saveAsset(admin, { id: asset.id, outOfService: false });
  await supervisor.call(returnAssetToService, returnInput(seen));
  expect(await isStopped()).toBe(true);
  await admin.call(putPlan, { body: { plan: 'free', planActive: true } });
  await supervisor.call(returnAssetToService, returnInput(unseen));
  await admin.call(putPlan, { body: { plan: 'pro', planActive: true } });
  await supervisor.call(returnAssetToService, returnInput(seen, unseen));
  await takeOutOfService(worker, asset, same);
  expect(await isStopped()).toBe(false);
  expect(await alertsOf(supervisor)).toMatchObject([{ kind: 'asset_stop', state: 'closed' }]);
  const kinds = (await historyOf(colleague, asset)).map(({ kind }) => kind);
  expect(kinds).toEqual(['created', 'stopped', 'stopped', 'returned', 'returned']);
});

test('everyone sees how inspections came out, and no answers; on the free plan they are still taken', async ({
  org: { admin, worker, colleague },
}) => {
  const asset = await saveAsset(admin);
  const template = await publishTemplate(admin, { fields: [field('brakes', 'check')] });
  await admin.call(putPlan, { body: { plan: 'free', planActive: true } });
  for (const brakes of [
    { result: 'fail', note: 'Private words' },
    { result: 'pass' },
    { result: 'na' },
  ]) {
    await submit(worker, template, { brakes }, { assetId: asset.id });
  }
  await admin.call(putPlan, { body: { plan: 'pro', planActive: true } });
  const history = await historyOf(colleague, asset);
  expect(history.slice(1)).toMatchObject([
    { outcome: 'failed', failedCount: 1, userId: worker.id, submissionId: null },
    { outcome: 'passed' },
    { outcome: 'completed' },
  ]);
  expect(JSON.stringify(history)).not.toContain('Private');
  expect((await historyOf(worker, asset))[1].submissionId).not.toBeNull();
});

test('an operator is qualified only by a verified certificate', async ({
  org: { admin, worker, colleague },
}) => {
  const { id } = await saveAsset(admin, { requiredTypeId: (await saveType(admin)).id });
  const check = () => colleague.call(checkAssetOperator, { params: { id, userId: worker.id } });
  const certificate = await saveCertificate(worker);
  expect((await check()).qualified).toBe(false);
  await verify(admin, certificate);
  expect((await check()).qualified).toBe(true);
});

test('a batch is stored with its history, and again changes only what differs', async ({
  server,
  org,
}) => {
  const crane = { id: randomUUID(), name: 'Crane', tag: 'C-1' };
  const hook = { id: randomUUID(), name: 'Hook', parentId: crane.id, fields: { Z: '1', A: '2' } };
  await importing(server, org, (tx) => storeAssets(tx, [crane, hook]));
  await importing(server, org, (tx) =>
    storeAssets(tx, [hook, { ...crane, tag: undefined, serial: '007' }]),
  );
  expect(await read(org.worker, hook)).toMatchObject({ ...hook, rowVersion: 1 });
  expect(await historyOf(org.worker, crane)).toMatchObject([
    { kind: 'created', userId: org.admin.id },
    { kind: 'edited', changes: [{ property: 'serial', from: '', to: '007' }] },
  ]);
});

test('during an import a stop goes through, and an edit is told to come back', async ({
  server,
  org,
}) => {
  const { id } = await saveAsset(org.admin);
  await importing(server, org, async (tx) => {
    await storeAssets(tx, [{ id, name: 'Renamed' }]);
    expect((await takeOutOfService(org.worker, { id })).returnedAt).toBeNull();
    expect((await refusal(saveAsset(org.worker, { id }))).status).toBe(503);
  });
});

test('a scanned code leads only to an asset of the app', () => {
  const id = randomUUID();
  expect(assetHrefOf(`HTTPS://OLD.EXAMPLE.COM/EQUIPMENT/${id.toUpperCase()}`)).toBe(
    `/equipment/${id}`,
  );
  for (const code of [
    id,
    'https://example.com/equipment/new',
    `https://example.com/equipment/${id}/edit`,
  ]) {
    expect(assetHrefOf(code)).toBeUndefined();
  }
});
