// A backup taken and restored as docs/operating.md says, under the app's own sync code.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import * as api from '@safety/contract';
import { assetContentOf, DAY } from '@safety/domain';
import { outbox, put } from '@safety/sync';
import { certificateInput, saveCertificate } from '@safety/testing/certificates';
import { makeImage, storedKeys } from '@safety/testing/files';
import { field, publishTemplate, submissionOf, submit } from '@safety/testing/forms';
import { inboxOf } from '@safety/testing/lone-worker';
import { refusal } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { startTestServer } from '@safety/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../../../dev/databases';
import * as assets from '../../../../client/src/features/assets/offline';
import { createAsset, editAsset } from '../../../../client/src/features/assets/writes';
import * as certificates from '../../../../client/src/features/certificates/offline';
import * as lone from '../../../../client/src/features/lone-worker/offline';
import {
  blankDraft,
  drafts,
} from '../../../../client/src/features/submissions/drafts/stored-drafts';
import * as forms from '../../../../client/src/features/submissions/offline';
import { fileUpkeep } from '../../core/files/upkeep';

const run = promisify(execFile);
const features = [
  assets.assetsOffline,
  certificates.certificatesOffline,
  forms.submissionsOffline,
  lone.loneWorkerOffline,
];

async function start(options?) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** Answers a function that puts a server on the restored backup in the first one's place. */
async function backUp(server) {
  const folder = await mkdtemp(join(tmpdir(), 'safety-backup-'));
  const database = await createScratchDatabase();
  onTestFinished(() => Promise.all([database.drop(), rm(folder, { recursive: true })]));
  const [dump, files] = [join(folder, 'safety.dump'), join(folder, 'files')];
  const copyFiles = () => cp(server.env.FILES_DIR, files, { recursive: true });
  await run('pg_dump', ['--format=custom', `--file=${dump}`, server.env.DATABASE_URL]);
  await copyFiles();

  return async ({ withLaterFiles = false } = {}) => {
    await server.stop();
    if (withLaterFiles) await copyFiles();
    const options = ['--no-owner', '--no-privileges', '--single-transaction'];
    await run('pg_restore', [...options, `--dbname=${database.url}`, dump]);
    return start({ environment: { ...server.env, DATABASE_URL: database.url, FILES_DIR: files } });
  };
}

async function bytesOf(server, { token }, key) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}/api/files/${key}`, { headers });
  return Buffer.from(await response.arrayBuffer());
}

/** Every row that the device holds of the server's, after a pull. */
async function pulled({ sync, storage }) {
  await sync.syncNow();
  await sync.pull();
  expect(sync.status.pullFailed).toBe(false);
  return new Map([...storage.tables].filter(([name, rows]) => /^feed/.test(name) && rows.size));
}

const queueForm = ({ sync }, ...parts) =>
  sync.enqueue(forms.submitForm, { body: submissionOf(...parts) });

test('a restored backup serves the same records and files, and devices carry on', async () => {
  const server = await start();
  const { admin, worker, supervisor } = await server.createOrg();
  const password = await server.choosePassword(worker);
  const [card, photo, unsent] = await Promise.all([makeImage(), makeImage(), makeImage()]);
  const template = await publishTemplate(admin);
  const { fileKey } = await saveCertificate(worker, { fileKey: await worker.upload(card) });
  const attachments = [await worker.upload(photo)];
  const params = await submit(worker, template, { notes: 'Before' }, { attachments });
  const records = async () => [
    await pulled(await openDevice(server, supervisor, [])),
    await admin.call(api.getSubmission, { params }),
  ];
  const before = await records();
  const history = await server.sql('select * from history order by id');

  const phone = await openDevice(server, worker, features);
  const tablet = await openDevice(server, supervisor, features);
  await Promise.all([pulled(phone), pulled(tablet)]);
  const restore = await backUp(server);

  // The photo reaches the old server after the backup, and its form does not.
  const { sync } = phone;
  phone.network = (url, init) => (url.includes('/files/') ? fetch(url, init) : networks.down());
  const { key } = await sync.files.add(unsent, 'image/jpeg', api.MB);
  await queueForm(phone, template, { notes: 'Queued' }, { attachments: [key] });
  await sync.enqueue(certificates.saveCertificate, certificateInput({ name: 'Rigging' }));
  await sync.syncNow();
  expect(await storedKeys(server)).toContain(key);
  const given = { id: randomUUID(), assetId: null, decimalMark: '.' };
  const draft = { ...(await blankDraft(sync, template, given)), values: { notes: 'Half done' } };
  await sync.store.write([put(drafts, draft)]);

  const restored = await restore();
  expect(await restored.sql('select * from history order by id')).toEqual(history);
  expect(await records()).toEqual(before);
  expect(await bytesOf(restored, admin, fileKey)).toEqual(card);
  expect(await bytesOf(restored, admin, attachments[0])).toEqual(photo);
  const body = { email: worker.email, password };
  expect(await restored.stranger(api.login, { body })).toHaveProperty('token');

  phone.network = networks.good;
  await pulled(phone);
  expect([sync.store.rows(outbox), await sync.store.read(drafts)]).toEqual([[], [draft]]);
  expect((await admin.call(api.listSubmissions, { query: {} })).items).toHaveLength(2);
  expect(await bytesOf(restored, admin, key)).toEqual(unsent);
  await pulled(tablet);
  const held = await tablet.sync.store.read(certificates.certificates);
  expect(held.map(({ name }) => name).sort()).toEqual(['First aid', 'Rigging']);
});

test('a device sends again what it synced after the backup, and a lone worker is watched again', async () => {
  const server = await start();
  const { admin, worker, supervisor } = await server.createOrg();
  const template = await publishTemplate(admin);
  const phone = await openDevice(server, worker, features);
  const { sync } = phone;
  await pulled(phone);
  await queueForm(phone, template, { notes: 'Before' });
  await pulled(phone);
  const restore = await backUp(server);

  const photo = await makeImage();
  const { key } = await sync.files.add(photo, 'image/jpeg', api.MB);
  await queueForm(phone, template, { notes: 'After' }, { attachments: [key] });
  await sync.enqueue(certificates.saveCertificate, certificateInput({ name: 'Rigging' }));
  const [ended, running] = [randomUUID(), randomUUID()];
  const tap = (sessionId) => ({ body: { id: randomUUID(), sessionId, at: sync.now() } });
  await sync.enqueue(lone.commands.start, { body: { id: ended, intervalMin: 60 } });
  await sync.enqueue(lone.commands.end, tap(ended));
  await sync.enqueue(lone.commands.start, { body: { id: running, intervalMin: 30 } });
  await pulled(phone);
  await sync.enqueue(lone.commands.help, tap(running));
  await pulled(phone);

  const restored = await restore();
  expect(await inboxOf(supervisor)).toEqual([]);
  await pulled(phone);
  await pulled(phone);
  expect(sync.store.rows(outbox)).toEqual([]);
  const notes = `select answers ->> 'notes' as notes from submissions order by 1`;
  expect(await restored.sql(notes)).toEqual([{ notes: 'After' }, { notes: 'Before' }]);
  expect(await sync.store.read(forms.submissions)).toHaveLength(2);
  expect(await bytesOf(restored, admin, key)).toEqual(photo);
  expect(await restored.sql('select name from certificates')).toEqual([{ name: 'Rigging' }]);
  expect(await restored.sql('select id, interval_min, state from lone_sessions')).toEqual([
    { id: running, interval_min: 30, state: 'alert' },
  ]);
  expect(await inboxOf(supervisor)).toMatchObject([{ sessionId: running }]);
});

test('every edit of an asset is sent again, ahead of what depends on it', async () => {
  const server = await start();
  const { admin, supervisor } = await server.createOrg();
  const template = await publishTemplate(admin);
  const tablet = await openDevice(server, supervisor, features);
  const { sync } = tablet;
  const held = async () => (await pulled(tablet)) && sync.store.read(assets.assets);
  const edit = async (id, changes) =>
    editAsset(
      sync,
      (await held()).find((asset) => asset.id === id),
      changes,
    );
  const truck = await createAsset(sync, { name: 'Truck' });
  await held();
  const restore = await backUp(server);

  await edit(truck, { formTemplateIds: [template.id] });
  await edit(truck, { tag: 'T-1' });
  const crane = await createAsset(sync, { name: 'Crane' });
  await createAsset(sync, { name: 'Hook', parentId: crane });
  await queueForm(tablet, template, { notes: 'Fine' }, { assetId: crane });
  await edit(crane, { tag: 'C-1' });
  const contents = async () => new Map((await held()).map((one) => [one.id, assetContentOf(one)]));
  const before = await contents();

  await restore();
  await pulled(tablet);
  expect(await contents()).toEqual(before);
  expect(sync.store.rows(outbox)).toEqual([]);
  expect(await sync.store.read(forms.submissions)).toHaveLength(1);
});

test('what no device can send again is lost, but its files are never removed', async () => {
  const server = await start();
  const org = await server.createOrg();
  const { admin, worker } = org;
  const template = await publishTemplate(admin);
  const { id } = await saveCertificate(worker, { name: 'As backed up' });
  const uploadedBefore = await worker.upload(await makeImage());
  const restore = await backUp(server);

  const attachments = [uploadedBefore, await worker.upload(await makeImage())];
  const phone = await openDevice(server, worker, features);
  const { sync } = phone;
  await submit(worker, template, { notes: 'After' }, { attachments });
  await worker.call(api.putCertificate, certificateInput({ id, name: 'Renamed' }));
  const second = await publishTemplate(admin, { ...template, fields: [field('rungs', 'text')] });
  const newcomer = await org.addPerson('worker', 'Nell Newcomer');
  await pulled(phone);
  expect(await sync.store.read(forms.submissions)).toHaveLength(1);
  phone.network = networks.down;
  await queueForm(phone, second, { rungs: 'Twelve' });

  const restored = await restore({ withLaterFiles: true });
  phone.network = networks.good;
  expect(await pulled(phone)).toEqual(await pulled(await openDevice(restored, worker, [])));
  expect(await sync.store.read(forms.submissions)).toEqual([]);
  expect(await sync.store.read(certificates.certificates)).toMatchObject([
    { name: 'As backed up' },
  ]);
  expect(sync.store.rows(outbox)).toMatchObject([
    { input: { body: { values: { rungs: 'Twelve' } } }, failure: { code: 'invalid' } },
  ]);
  expect(await refusal(newcomer.call(api.getPlan, {}))).toMatchObject({ status: 401 });

  restored.clock.advance(400 * DAY);
  await fileUpkeep.run(restored.services);
  expect(await storedKeys(restored)).toEqual(attachments.sort());
});
