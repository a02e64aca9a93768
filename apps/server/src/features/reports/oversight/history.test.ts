import { randomUUID } from 'node:crypto';
import {
  approveDeletion,
  getFileInfo,
  getHistoryEntry,
  listHistory,
  putTeam,
  requestDeletion,
} from '@safety/contract';
import { saveAsset, takeOutOfService } from '@safety/testing/assets';
import { saveCertificate } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { change, saveSite } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { everyItem } from './pages.test-support';

const entries = (admin, query = {}) => everyItem(admin, listHistory, query);
const details = async (admin, query) =>
  Promise.all(
    (await entries(admin, query)).map((params) => admin.call(getHistoryEntry, { params })),
  );
const changesOf = ({ changes }) =>
  Object.fromEntries(changes.map(({ field, from, to }) => [field, from ? [from, to] : to]));

test('an edit shows what it replaced, and one that lost is not taken for that', async ({ org }) => {
  const { admin, worker } = org;
  const at = (hour) => ({ updatedAt: `2024-01-01T0${hour}:00:00.000Z` });
  const { id } = await saveCertificate(worker, { issuer: 'First', ...at(2) });
  await saveCertificate(worker, { id, issuer: 'Stale', ...at(1) });
  await saveCertificate(worker, { id, issuer: 'Last', expiresOn: '2099-05-01', ...at(3) });

  const [last, stale, first] = await details(admin, { recordId: id });
  expect(last).toMatchObject({
    action: 'changed',
    lost: false,
    actor: { name: 'Wren Worker' },
    record: { name: 'First aid', deleted: false },
  });
  expect(changesOf(last)).toEqual({
    issuer: [['First'], ['Last']],
    expiresOn: [[], ['2099-05-01']],
  });
  expect([stale.lost, changesOf(stale)]).toEqual([true, { issuer: [['First'], ['Stale']] }]);
  expect(changesOf(first)).toEqual({
    name: ['First aid'],
    issuer: ['First'],
    issuedOn: ['2020-01-15'],
  });

  await saveCertificate(worker, { id, deleted: true });
  const [deleted] = await entries(admin, { recordId: id });
  expect(deleted).toMatchObject({
    action: 'deleted',
    record: { name: 'First aid', deleted: true },
  });
});

test("a deleted certificate's scan can still be opened", async ({ org: { admin, worker } }) => {
  const key = await worker.upload(await makeImage());
  const { id } = await saveCertificate(worker, { fileKey: key });
  await saveCertificate(worker, { id, deleted: true });
  expect(changesOf((await details(admin, { recordId: id })).at(-1)).fileKey).toEqual([key]);
  expect(await admin.call(getFileInfo, { params: { key } })).toMatchObject({ key });
});

test('ids become names, and an earlier value is found behind other changes', async ({ org }) => {
  const { admin, worker, colleague, team } = org;
  const [yard, bridge] = await Promise.all(
    ['Yard', 'Bridge'].map((name) => saveSite(admin, { name })),
  );
  await change(admin, worker, { siteId: yard.id });
  await change(admin, worker, { jobTitle: 'Rigger' });
  await change(admin, worker, { siteId: bridge.id });
  const body = { name: team.name, supervisorId: team.supervisorId };
  const memberIds = [colleague.id, admin.id];
  await admin.call(putTeam, { params: team, body: { ...body, memberIds: [admin.id, worker.id] } });
  await admin.call(putTeam, { params: team, body: { ...body, memberIds } });

  const [crew, , moved] = (await details(admin)).map(changesOf);
  expect(moved).toEqual({ siteId: [['Yard'], ['Bridge']] });
  expect(crew).toEqual({ memberIds: [['Wren Worker'], ['Cole Colleague']] });
});

test("an asset's own fields are compared one by one, and a reason replaces none", async ({
  org,
}) => {
  const { admin } = org;
  const serial = randomUUID();
  const asset = await saveAsset(admin, { tag: 'F-7', fields: { Hours: 0, Fuel: 'LPG', Mast: 3 } });
  await saveAsset(admin, {
    id: asset.id,
    serial,
    fields: { Hours: 12, Mast: 3, 'Fuel token': 'B' },
  });
  await takeOutOfService(admin, asset, { reason: 'Horn' });
  await takeOutOfService(admin, asset, { reason: 'Brakes' });

  const [stop, , edit] = await details(admin, { kind: 'asset' });
  expect([stop.record.name, changesOf(stop)]).toEqual(['Forklift (F-7)', { reason: ['Brakes'] }]);
  expect(changesOf(edit)).toEqual({
    serial: [['00042'], [serial]],
    Hours: [[0], [12]],
    Fuel: [['LPG'], []],
    'Fuel token': [[], ['B']],
  });
});

test('an unknown kind shows its values, without secrets, keys or ids', async ({ org, server }) => {
  const data = {
    name: 'Hot work',
    resetToken: 'hunter2',
    scanKey: randomUUID(),
    batchId: randomUUID(),
    terms: { teamId: org.team.id, passwordHash: 'hunter2' },
  };
  await server.sql(
    `insert into history (org_id, kind, record_id, action, at, data)
      values ($1, 'permit', gen_random_uuid(), 'issued', now(), $2)`,
    org.id,
    data,
  );
  const [permit] = await details(org.admin, { kind: 'permit' });
  expect(permit).toMatchObject({ actor: null, record: { name: 'Hot work' } });
  expect(changesOf(permit)).toEqual({
    name: ['Hot work'],
    scanKey: [true],
    teamId: ['North crew'],
  });
});

test('each filter pages through exactly its entries, newest first', async ({ org, server }) => {
  const { admin, worker, supervisor } = org;
  // Vancouver's 30 June ends at 07:00 UTC. Every entry of one day shares its moment.
  for (const moment of ['2025-07-01T06:59:59.999Z', '2025-07-01T07:00:00.000Z']) {
    server.clock.set(moment);
    for (let n = 0; n < 9; n++) {
      await saveCertificate(supervisor, { name: `Own ${n}` });
      await saveCertificate(supervisor, { name: `${moment} ${n}`, userId: worker.id });
    }
    await saveCertificate(worker);
    await saveAsset(supervisor);
  }
  server.clock.reset();

  const all = await entries(admin);
  const stored = await server.sql(
    'select id::text as key from history where org_id = $1 order by at desc, id desc',
    org.id,
  );
  expect(all.map(({ id }) => id)).toEqual(stored.map(({ key }) => key));
  for (const [query, wanted] of [
    [{ actorId: supervisor.id }, ({ actor }) => actor?.id === supervisor.id],
    [{ subjectId: worker.id }, ({ subject }) => subject?.id === worker.id],
    [{ actorId: worker.id, subjectId: worker.id }, ({ actor }) => actor?.id === worker.id],
    [{ kind: 'certificate' }, ({ kind }) => kind === 'certificate'],
    [{ to: '2025-06-30' }, ({ at }) => at.startsWith('2025-07-01T06')],
    [{ from: '2025-07-01', to: '2025-07-01' }, ({ at }) => at.startsWith('2025-07-01T07')],
  ]) {
    expect(all.filter(wanted)).not.toEqual([]);
    expect(await entries(admin, query), JSON.stringify(query)).toEqual(all.filter(wanted));
  }

  for (const query of [{ from: '2025-07-02', to: '2025-07-01' }, { cursor: btoa('["x","y"]') }]) {
    expect((await refusal(admin.call(listHistory, { query }))).status).toBeLessThan(500);
  }
});

test('what was erased shows nowhere', async ({ org }) => {
  const { admin, worker } = org;
  await change(admin, worker, { phone: '+1 604 555 0142', jobTitle: 'Rigger' });
  await saveCertificate(worker);
  await saveAsset(admin, { assignedUserId: worker.id });
  const traces = new RegExp(`Wren|555 0142|Rigger|${worker.email}`, 'g');
  expect(new Set(JSON.stringify(await details(admin)).match(traces)).size).toBe(4);

  const request = await worker.call(requestDeletion, { body: {} });
  await admin.call(approveDeletion, { params: request, body: { records: 'anonymous' } });
  const after = await details(admin);
  expect(JSON.stringify(after).match(traces)).toBeNull();
  expect(after.findLast(({ record }) => record.id === worker.id)).toMatchObject({
    erased: true,
    record: { name: 'Former employee' },
  });
});
