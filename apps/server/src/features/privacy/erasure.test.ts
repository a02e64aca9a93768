import { randomInt, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import {
  approveDeletion,
  getCertificate,
  getFileInfo,
  getPlan,
  getUser,
  listActionEvents,
  login,
  requestDeletion,
  updateProfile,
} from '@safety/contract';
import { openByHand, reportDone } from '@safety/testing/actions';
import { saveCertificate } from '@safety/testing/certificates';
import { makeImage } from '@safety/testing/files';
import { change } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { inTransaction } from '../../core/context';
import { erasePerson } from './erasure';

const settled = (read) => expect.poll(read, { timeout: 20_000 });

/** Gives the worker a past: details that have changed, photos, a certificate and a request. */
async function withPast(server, { admin, worker }) {
  const upload = async (by = worker) => by.upload(await makeImage());
  const password = await server.choosePassword(worker);
  const identity = {
    name: `Wren ${randomUUID()}`,
    jobTitle: randomUUID(),
    employeeNumber: randomUUID(),
  };
  const phones = [1, 2].map((last) => `(${randomInt(1e6)}) 555 010${last}`);
  const photos = [await upload(admin), await upload()];
  const email = `${randomUUID()}@example.com`;
  await change(admin, worker, { ...identity, email, phone: phones[0], photoKey: photos[0] });
  await worker.call(updateProfile, { body: { phone: phones[1], photoKey: photos[1] } });
  const cards = [await upload(), await upload()];
  const { id } = await saveCertificate(worker, { fileKey: cards[0] });
  const certificate = await saveCertificate(worker, { id, fileKey: cards[1] });
  const request = await worker.call(requestDeletion, { body: { reason: randomUUID() } });
  return {
    credentials: { email, password },
    certificate,
    contact: [worker.email, email, ...phones, ...photos, await upload(), request.reason],
    identity: [...Object.values(identity), ...cards],
    approve: (records) =>
      admin.call(approveDeletion, { params: { id: request.id }, body: { records } }),
  };
}

/** Those of the texts that are in any row, queued job, file name or line of the log. */
async function traces(server, texts) {
  const tables = await server.sql(
    `select schemaname || '.' || tablename as name from pg_tables
     where schemaname in ('public', 'graphile_worker')`,
  );
  const rows = await server.sql(
    tables.map(({ name }) => `select t::text from ${name} t`).join(' union all '),
  );
  const files = await readdir(server.env.FILES_DIR, { recursive: true });
  const everything = JSON.stringify([rows, files, server.logLines]);
  return texts.filter((text) => everything.includes(text));
}

test('every table that refers to people has exactly one erasure rule', async ({ server }) => {
  const tables = await server.sql(
    `select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
     union select table_name from information_schema.columns
     where table_schema = 'public' and column_name ~ '(user|actor|subject|person|member|signer)_ids?$|_by$|^email$|^phone$'`,
  );
  const personal = tables.map(({ name }) =>
    name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
  );
  const ruled = server.services.features.flatMap(({ erase = {} }) => Object.keys(erase));
  expect(personal).toEqual(expect.arrayContaining(['users', 'history', 'teamMembers']));
  expect(personal.filter((table) => !ruled.includes(table))).toEqual([]);
  expect(ruled).toEqual([...new Set(ruled)]);
});

test('approval erases contact details, photos and credentials everywhere, and keeps named records', async ({
  server,
  org,
}) => {
  const { contact, identity, credentials, certificate, approve } = await withPast(server, org);
  expect(await traces(server, contact)).toEqual(contact);
  await approve('named');

  const { text } = await server.mailbox.next(credentials.email, /approved/);
  expect(text).toMatch(/Erased.*phone number[^]*Kept under your name/);
  await settled(() => traces(server, contact)).toEqual([]);
  expect(await traces(server, identity)).toEqual(identity);
  expect(await server.sql('select from credentials where user_id = $1', org.worker.id)).toEqual([]);
  expect((await refusal(org.worker.call(getPlan, {}))).status).toBe(401);
  expect((await refusal(server.stranger(login, { body: credentials }))).status).toBe(401);
  expect(await org.admin.call(getCertificate, { params: { id: certificate.id } })).toEqual(
    certificate,
  );
  expect((await org.admin.call(getFileInfo, { params: { key: certificate.fileKey } })).type).toBe(
    'image/jpeg',
  );
});

test('anonymous records lose the name and the files that bear it, for good', async ({
  server,
  org,
}) => {
  const { contact, identity, credentials, certificate, approve } = await withPast(server, org);
  const bystander = await withPast(server, { ...org, worker: org.colleague });
  expect(await approve('anonymous')).toMatchObject({ name: 'Former employee', email: null });

  expect((await server.mailbox.next(credentials.email, /approved/)).text).toContain(
    'Also erased: your name',
  );
  await settled(() => traces(server, [...contact, ...identity])).toEqual([]);
  expect(await org.admin.call(getCertificate, { params: { id: certificate.id } })).toMatchObject({
    name: certificate.name,
    fileKey: null,
  });
  expect((await refusal(change(org.admin, org.worker, { name: 'Wren' }))).status).toBe(409);

  const theirs = [...bystander.contact, ...bystander.identity];
  expect(await traces(server, theirs)).toEqual(theirs);
  expect((await refusal(server.sql('update history set data = null'))).message).toContain(
    'append-only',
  );
});

test('a photo that is also the file of a kept certificate stays only as that', async ({ org }) => {
  const { admin, worker, colleague } = org;
  const key = await worker.upload(await makeImage());
  await worker.call(updateProfile, { body: { photoKey: key } });
  await saveCertificate(worker, { fileKey: key });
  const { id } = await worker.call(requestDeletion, { body: {} });
  await admin.call(approveDeletion, { params: { id }, body: { records: 'named' } });
  expect(await admin.call(getFileInfo, { params: { key } })).toMatchObject({ key });
  expect((await refusal(colleague.call(getFileInfo, { params: { key } }))).status).toBe(404);
});

test("the photo of someone's finished work stays in the action's timeline", async ({ org }) => {
  const { admin, worker } = org;
  const action = await openByHand(admin, worker);
  const photoKey = await worker.upload(await makeImage());
  await reportDone(worker, action, { photoKey });
  const { id } = await worker.call(requestDeletion, { body: {} });
  await admin.call(approveDeletion, { params: { id }, body: { records: 'named' } });
  const { items } = await admin.call(listActionEvents, { params: { id: action.id }, query: {} });
  expect(items.find(({ kind }) => kind === 'completed')).toMatchObject({ photoKey });
});

test('if one rule fails, nothing is erased', async ({ server, org }) => {
  const { contact, identity } = await withPast(server, org);
  const faulty = { erase: { sites: () => Promise.reject(new Error('Rule failed')) } };
  const context = {
    ...server.services,
    features: [faulty, ...server.services.features],
    orgId: org.id,
    actorId: org.admin.id,
    now: server.clock.now(),
  };
  const erasure = { userId: org.worker.id, records: 'anonymous' };
  await expect(inTransaction(context, (tx) => erasePerson(tx, erasure))).rejects.toThrow(
    'Rule failed',
  );
  expect(await traces(server, [...contact, ...identity])).toEqual([...contact, ...identity]);
  expect((await org.admin.call(getUser, { params: { id: org.worker.id } })).active).toBe(true);
});
