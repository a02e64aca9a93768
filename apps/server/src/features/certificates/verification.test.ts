import { randomUUID } from 'node:crypto';
import {
  getCertificate,
  listCertificates,
  listCertificatesToVerify,
  listUntypedNames,
  rejectCertificate,
} from '@safety/contract';
import { addDays, dateIn, DAY } from '@safety/domain';
import { saveCertificate, saveType, verify } from '@safety/testing/certificates';
import { refusal, test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';
import { inTransaction } from '../../core/context';
import { startRenewals } from './renewals';
import { storeCertificates } from './store-many';

const read = ({ admin }, { id }) => admin.call(getCertificate, { params: { id } });
const renewalOf = async (org, certificate) => (await read(org, certificate)).supersededBy;
const edit = (person, certificate, changes) =>
  saveCertificate(person, { ...certificate, updatedAt: new Date().toISOString(), ...changes });
const reject = (person, { id, revision }, reason = 'Blurred') =>
  person.call(rejectCertificate, { params: { id }, body: { revision, reason } });
const queueOf = async (person) =>
  (await person.call(listCertificatesToVerify, { query: {} })).items.map(({ name }) => name);
const actionsOf = async (server, { id }) =>
  (await server.sql('select action from history where record_id = $1 order by id', id)).map(
    ({ action }) => action,
  );
const years = (from, to) => ({ issuedOn: `${from}-01-01`, expiresOn: to && `${to}-01-01` });

describe('types', () => {
  test('a name gets its type however it is spelled, and whichever came first', async ({ org }) => {
    const { admin, worker } = org;
    const earlier = await saveCertificate(worker, { name: 'secourisme general' });
    const type = await saveType(admin, { name: 'First aid' });
    expect((await saveCertificate(worker, { name: 'FIRST-AID.' })).typeId).toBe(type.id);
    expect((await saveCertificate(worker, { name: 'First aid 2' })).typeId).toBeNull();
    await saveType(admin, { ...type, spellings: ['Secourisme (général)'] });
    expect((await read(org, earlier)).typeId).toBe(type.id);
    await saveType(admin, type);
    expect((await read(org, earlier)).typeId).toBeNull();
  });

  test('a spelling belongs to one type, and a former name in use stays one', async ({ org }) => {
    const { admin, worker } = org;
    const type = await saveType(admin, { spellings: ['OFA 1', 'ofa-1', 'first aid'] });
    expect(type.spellings).toEqual(['OFA 1']);
    expect(
      (await refusal(saveType(admin, { name: 'CPR', spellings: ['O.F.A. 1'] }))).fields,
    ).toEqual({
      spellings: '“O.F.A. 1” already belongs to the type “First aid”.',
    });
    expect((await refusal(saveType(admin, { name: '???' }))).fields).toHaveProperty('name');
    const rivals = await Promise.allSettled([1, 2, 3].map(() => saveType(admin, { name: 'H2S' })));
    expect(rivals.filter(({ value }) => value)).toHaveLength(1);

    const held = await saveCertificate(worker);
    await saveType(admin, { ...type, name: 'Basic first aid' });
    expect((await read(org, held)).typeId).toBe(type.id);
  });
});

describe('verdicts', () => {
  test("one names a revision, and is never the holder's own", async ({ server, org }) => {
    const { admin, supervisor, worker, colleague } = org;
    const own = await saveCertificate(supervisor, { name: 'Own' });
    const seen = await saveCertificate(worker, { name: 'Seen' });
    await saveCertificate(colleague, { name: 'Other team' });
    expect(await queueOf(supervisor)).toEqual(['Seen']);
    expect(await queueOf(admin)).toEqual(['Own', 'Seen', 'Other team']);
    expect((await refusal(verify(supervisor, own))).status).toBe(403);
    expect((await edit(supervisor, own)).verifiedAt).toBeNull();

    const changed = await edit(worker, seen, { expiresOn: '2099-01-01' });
    expect((await refusal(verify(supervisor, seen))).status).toBe(409);
    expect((await refusal(reject(supervisor, seen))).status).toBe(409);
    await Promise.all([1, 2].map(() => verify(supervisor, changed)));
    expect(await actionsOf(server, seen)).toEqual(['created', 'changed', 'verified']);
    expect((await edit(worker, changed)).verifiedBy).toBe(supervisor.id);
    expect((await edit(worker, changed, { issuer: 'Another' })).verifiedAt).toBeNull();
  });

  test('a rejection has a reason, is not overruled unread, and ends with a correction', async ({
    org: { admin, supervisor, worker },
  }) => {
    const entered = await saveCertificate(worker);
    expect((await refusal(reject(supervisor, entered, ' '))).fields).toHaveProperty('reason');
    await reject(supervisor, entered);
    expect(await reject(supervisor, entered)).toMatchObject({
      rejectedBy: supervisor.id,
      rejectionReason: 'Blurred',
    });
    expect((await refusal(verify(admin, entered))).status).toBe(409);
    expect(await queueOf(supervisor)).toEqual([]);
    expect((await edit(worker, entered, { name: 'Mended' })).rejectedAt).toBeNull();
    expect(await queueOf(supervisor)).toEqual(['Mended']);
  });

  test('a supervisor writes, and so verifies, only for their own people', async ({
    org: { supervisor, worker, colleague },
  }) => {
    const entered = await saveCertificate(supervisor, { userId: worker.id });
    expect(entered).toMatchObject({ userId: worker.id, verifiedBy: supervisor.id });
    expect((await refusal(saveCertificate(supervisor, { userId: colleague.id }))).status).toBe(403);
    expect((await refusal(saveCertificate(worker, { userId: supervisor.id }))).status).toBe(403);
    expect((await refusal(edit(supervisor, entered, { userId: supervisor.id }))).status).toBe(422);
    await edit(supervisor, entered, { deleted: true });
    expect(await edit(worker, entered)).toMatchObject({ deleted: false, verifiedAt: null });
  });

  test('an edit verifies only if it says so, and is safe to repeat or follow up', async ({
    org: { admin, supervisor, worker },
  }) => {
    const seen = await edit(supervisor, await saveCertificate(worker), { issuer: 'Plain' });
    expect(seen.verifiedAt).toBeNull();
    const verifies = seen.revision;
    expect((await edit(worker, seen, { verifies })).verifiedAt).toBeNull();

    await edit(supervisor, seen, { verifies, issuer: 'First' });
    const second = { verifies, issuer: 'Second', updatedAt: new Date().toISOString() };
    const saved = await edit(supervisor, seen, second);
    expect(saved).toMatchObject({ issuer: 'Second', verifiedBy: supervisor.id });
    await reject(admin, saved);
    expect(await edit(supervisor, seen, second)).toMatchObject({ rejectedBy: admin.id });
  });

  test('an edit cannot verify over a rejection, change or deletion that it did not see', async ({
    org,
  }) => {
    const { admin, supervisor, worker } = org;
    for (const meanwhile of [
      (seen) => reject(admin, seen),
      (seen) => edit(worker, seen, { expiresOn: '2021-01-01' }),
      (seen) => edit(admin, seen, { deleted: true }),
    ]) {
      const seen = await verify(supervisor, await saveCertificate(worker));
      const stands = await meanwhile(seen);
      const late = edit(supervisor, seen, { issuer: 'Late', verifies: seen.revision });
      expect((await refusal(late)).status).toBe(409);
      expect(await read(org, seen)).toEqual(stands);
    }
  });
});

describe('renewals', () => {
  test('one supersedes only while it is verified', async ({ server, org }) => {
    const { admin, supervisor, worker } = org;
    await saveType(admin, { spellings: ['OFA'] });
    const old = await saveCertificate(worker, { name: 'OFA', ...years(2018, 2021) });
    let renewal = await saveCertificate(worker, years(2021, 2090));
    expect(await renewalOf(org, old)).toBeNull();
    for (const undo of [{ issuer: 'Another' }, { deleted: true }]) {
      await verify(supervisor, renewal);
      expect((await verify(supervisor, old)).supersededBy).toBe(renewal.id);
      expect(await renewalOf(org, renewal)).toBeNull();
      renewal = await edit(worker, renewal, undo);
      expect(await renewalOf(org, old)).toBeNull();
    }
    expect((await actionsOf(server, old)).slice(-2)).toEqual(['superseded', 'reinstated']);
  });

  test('a new spelling joins an old certificate to its renewal', async ({ org }) => {
    const userId = org.worker.id;
    const old = await saveCertificate(org.admin, { userId, name: 'OFA', ...years(2018, 2021) });
    const renewal = await saveCertificate(org.admin, { userId, ...years(2021, null) });
    const type = await saveType(org.admin, { spellings: ['OFA'] });
    expect(await renewalOf(org, old)).toBe(renewal.id);
    await saveType(org.admin, { ...type, spellings: [] });
    expect(await renewalOf(org, old)).toBeNull();
  });

  test('of many entered at once the latest stands, and so does one that outlasts it', async ({
    org: { admin, worker },
  }) => {
    const spans = [years(2001, 2095), ...[2010, 2012, 2014, 2016].map((n) => years(n, n + 70))];
    await Promise.all(spans.map((span) => saveCertificate(admin, { userId: worker.id, ...span })));
    const { items } = await worker.call(listCertificates, { query: { only: 'current' } });
    expect(items.map(({ issuedOn }) => issuedOn).sort()).toEqual(['2001-01-01', '2016-01-01']);
  });

  test('one that is issued later takes over on that day', async ({ server, org }) => {
    const userId = org.worker.id;
    const issuedOn = addDays(dateIn(org.timeZone, server.clock.now()), 3);
    const old = await saveCertificate(org.admin, { userId, ...years(2020, 2090) });
    const renewal = await saveCertificate(org.admin, { userId, issuedOn });
    await startRenewals.run(server.services);
    expect(await renewalOf(org, old)).toBeNull();
    server.clock.advance(4 * DAY);
    await startRenewals.run(server.services);
    expect(await renewalOf(org, old)).toBe(renewal.id);
  });
});

test('names are listed, commonest first, until a type takes them', async ({ org: { admin } }) => {
  for (const name of ['First aid', 'H2S Alive', 'H2S ALIVE', 'H2S Alive']) {
    await saveCertificate(admin, { name });
  }
  const untyped = async () => (await admin.call(listUntypedNames, {})).items;
  const gas = { name: 'H2S Alive', count: 3 };
  expect(await untyped()).toEqual([gas, { name: 'First aid', count: 1 }]);
  await saveType(admin);
  expect(await untyped()).toEqual([gas]);
});

test('a batch is stored with types, renewals and history, and may leave blanks', async ({
  server,
  org,
}) => {
  const { admin, worker } = org;
  const store = (rows, verified) =>
    inTransaction(
      {
        ...server.services,
        orgId: org.id,
        actorId: admin.id,
        now: server.clock.now(),
      },
      (context) => storeCertificates(context, rows, { verified, today: '2026-01-01' }),
    );
  const row = (userId, expiresOn) => ({
    id: randomUUID(),
    userId,
    name: 'first-aid',
    issuer: '',
    issuedOn: null,
    expiresOn,
  });
  const type = await saveType(admin);
  const rows = [row(worker.id, '2020-01-01'), row(worker.id, '2090-01-01'), row(admin.id, null)];
  const [old, renewal, own] = rows;
  await store(rows, true);
  await store(rows, false);
  expect(await read(org, old)).toMatchObject({
    typeId: type.id,
    supersededBy: renewal.id,
    verifiedBy: admin.id,
  });
  expect((await read(org, own)).verifiedAt).toBeNull();
  for (const verified of [false, true]) await store([{ ...renewal, name: 'Rigging' }], verified);
  expect(await actionsOf(server, renewal)).toEqual(['created', 'changed', 'verified']);
  expect(await actionsOf(server, old)).toEqual(['created', 'superseded', 'reinstated']);

  expect((await edit(worker, old, { expiresOn: '2021-01-01' })).issuedOn).toBeNull();
  expect((await refusal(saveCertificate(worker, row(worker.id, null)))).fields).toEqual({
    issuer: 'This is required.',
    issuedOn: 'This is required.',
  });
});
