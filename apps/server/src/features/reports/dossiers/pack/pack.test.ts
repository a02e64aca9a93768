import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { appendFile, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import {
  getAuditPackProgress,
  getTrainingRecordPdf,
  makeAuditPack,
  MB,
  PACK_LIMITS,
  returnAssetToService,
  sizeAuditPack,
} from '@safety/contract';
import { openByHand, reportDone } from '@safety/testing/actions';
import { returnInput, saveAsset, takeOutOfService } from '@safety/testing/assets';
import { saveCertificate } from '@safety/testing/certificates';
import { packOf, readPdf } from '@safety/testing/dossiers';
import { ask, bytesOf, reading } from '@safety/testing/exports';
import { makeImage, makePdf } from '@safety/testing/files';
import { saveDocument, sign } from '@safety/testing/folders';
import { field, publishTemplate, submit } from '@safety/testing/forms';
import { loneSession } from '@safety/testing/lone-worker';
import { change, saveSite } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect, onTestFinished, vi } from 'vitest';
import { Paths } from './names';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const listed = ({ index }, kind, column = 'Reference') =>
  index.filter(({ Kind }) => Kind === kind).map((row) => row[column]);
const progressOf = (person, { id }) => person.call(getAuditPackProgress, { params: { id } });
const on = (at) => ({ createdAt: at, submittedAt: at });

/** Stores more submissions like this one. */
const copy = (server, { id }, count) =>
  server.sql(
    `insert into submissions select copy.* from submissions s, generate_series(1, $2) n,
     jsonb_populate_record(s, jsonb_build_object('id', md5(s.id::text || n)::uuid)) copy where s.id = $1`,
    id,
    count,
  );

async function talkWith(admin, leader, signer, changes) {
  const template = await publishTemplate(admin, {
    title: 'Toolbox talk',
    fields: [field('crew', 'crew')],
  });
  const signature = await leader.upload(await makeImage('png'));
  const crew = [
    {
      userId: signer.id,
      name: signer.name,
      signature,
      collectedBy: leader.id,
      signedAt: changes.createdAt,
    },
  ];
  return submit(leader, template, { crew }, changes);
}

test('a pack holds each kind of record with its files, as counted, and the history vouches for its index', async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker, team } = org;
  const scan = await makePdf('Card');
  await saveCertificate(worker, { name: 'H2S: Alive?', fileKey: await worker.upload(scan) });
  await talkWith(admin, supervisor, worker, on('2024-05-01T18:00:00.000Z'));
  await sign(worker, await saveDocument(admin));
  await loneSession(server, worker).start();
  await reportDone(worker, await openByHand(supervisor, worker), {
    photoKey: await worker.upload(await makeImage()),
  });
  await takeOutOfService(worker, await saveAsset(admin), { at: '2024-05-02T18:00:00.000Z' });
  const body = { of: 'people', teamIds: [team.id] };

  const pack = await packOf(server, supervisor, body);
  const { files, index } = pack;
  const today = index.at(-1).Date;
  expect(
    [...files.keys()].map((path) => path.replace(/(?<=(worker|actions)\/)\S+/, 'DAY')),
  ).toEqual([
    'Training records/Wren Worker.pdf',
    'Training records/Wren Worker/2020-01-15 H2S- Alive-.pdf',
    'Forms/Toolbox talk/2024-05-01 Sam Supervisor.pdf',
    'Forms/Toolbox talk/2024-05-01 Sam Supervisor/Signature of Wren Worker.png',
    'Procedures/Lockout/Revision 1 signatures.pdf',
    'Procedures/Lockout/Revision 1 signatures/Lockout.pdf',
    'Procedures/Lockout/Revision 1 signatures/Signature of Wren Worker.jpg',
    'Lone worker/DAY Wren Worker.pdf',
    'Corrective actions/DAY Repaint the walkway.pdf',
    'Corrective actions/DAY Repaint the walkway/Reported done.jpg',
    'Out of service/2024-05-02 Forklift.pdf',
    'About this pack.pdf',
    'Index.csv',
  ]);
  expect(index.map((row) => [row.File, row['SHA-256'], row.Problem])).toEqual(
    [...files].slice(0, -1).map(([path, bytes]) => [path, sha256(bytes), '']),
  );
  expect(index[1]['SHA-256']).toBe(sha256(scan));
  const textOf = async (kind) => (await readPdf(files.get(listed(pack, kind, 'File')[0]))).text;
  expect(await textOf('Corrective action')).toMatch(/Reported done By Wren Worker .*Painted/);
  expect(await textOf('Signed procedure')).toContain('Wren Worker');
  expect(await textOf('Audit pack')).toContain(
    `${today.slice(0, 4)} Every file was read Whose records Team: North crew`,
  );

  expect(await supervisor.call(sizeAuditPack, { body })).toMatchObject({
    records: 6,
    files: 5,
    over: null,
  });
  expect(await progressOf(supervisor, pack)).toEqual({
    records: 6,
    done: 6,
    problems: 0,
    finished: true,
  });
  expect(
    await server.sql(
      'select action, actor_id, data from history where record_id = $1 order by id',
      pack.id,
    ),
  ).toMatchObject([
    { action: 'started', actor_id: supervisor.id, data: { teamIds: [team.id], records: 6 } },
    { action: 'finished', data: { indexSha256: sha256(files.get('Index.csv')) } },
  ]);

  const french = await packOf(server, reading(supervisor, 'fr'), body);
  expect(french.index[6]).toMatchObject({
    Fichier: 'Procédures/Lockout/Signatures de la révision 1/Signature de Wren Worker.jpg',
    Type: 'Fichier source',
  });
  const spanish = await packOf(server, reading(supervisor, 'es'), body);
  expect([...spanish.files.keys()].filter((path) => files.has(path))).toEqual([]);
});

test('a pack follows its period and site, and holds only what its maker may read', async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker, colleague } = org;
  const { id: siteId } = await saveSite(admin, { name: 'Quarry' });
  // The evening of 31 May in Vancouver.
  const outside = await talkWith(admin, colleague, worker, {
    ...on('2024-06-01T06:59:00.000Z'),
    siteId,
  });
  const within = await talkWith(admin, worker, supervisor, on('2024-06-01T07:00:00.000Z'));
  await loneSession(server, worker).start();
  const forms = async (person, body) =>
    listed(await packOf(server, person, body), 'Submitted form');
  const ofWorker = { of: 'people', userIds: [worker.id] };

  expect(await forms(admin, ofWorker)).toEqual([outside.id, within.id]);
  expect(await forms(supervisor, ofWorker)).toEqual([within.id]);
  expect(await forms(admin, { of: 'all', from: '2024-06-01' })).toEqual([within.id]);
  const may = await packOf(server, admin, { ...ofWorker, to: '2024-05-31' });
  expect(may.index.map(({ Reference }) => Reference)).toEqual([
    worker.id,
    outside.id,
    outside.id,
    may.id,
  ]);

  const site = await packOf(server, admin, { of: 'site', siteId });
  expect(listed(site, 'Submitted form')).toEqual([outside.id]);
  expect(listed(site, 'Training record')).toEqual([colleague.id, worker.id]);

  const own = await packOf(server, supervisor, { of: 'me' });
  expect(own.index.map(({ Reference }) => Reference)).toEqual([supervisor.id, own.id]);
  expect(listed(await packOf(server, worker, { of: 'all' }), 'Training record')).toEqual([
    worker.id,
  ]);
  const prying = worker.call(sizeAuditPack, { body: { of: 'people', teamIds: [org.team.id] } });
  expect((await refusal(prying)).fields).toHaveProperty('teamIds');
});

test('the index names each file that is lost, damaged or not for its maker', async ({
  server,
  org: { id: orgId, admin, worker },
}) => {
  const template = await publishTemplate(admin, {
    fields: [field('lost', 'photo'), field('altered', 'photo')],
  });
  const values = {
    lost: await worker.upload(await makeImage()),
    altered: await worker.upload(await makeImage()),
  };
  await submit(worker, template, values);
  await sign(worker, await saveDocument(admin));
  await server.sql('update documents set archived = true where org_id = $1', orgId);
  const pathOf = async (key) =>
    server.services.files.pathOf({
      orgId,
      ...(await server.sql('select key, sha256 from files where key = $1', key))[0],
    });
  await rm(await pathOf(values.lost));
  await appendFile(await pathOf(values.altered), 'x');

  const pack = await packOf(server, worker, { of: 'me' });
  const problems = pack.index.filter(({ Problem }) => Problem);
  expect(problems.map(({ File, Problem }) => [pack.files.has(File), Problem])).toEqual([
    [true, 'It cannot show 2 missing or damaged images.'],
    [false, 'Not in this pack. The server could not read the file.'],
    [true, 'Damaged: it differs from the file that was uploaded.'],
    [false, expect.stringContaining('archived')],
  ]);
  expect((await readPdf(pack.files.get('About this pack.pdf'))).text).toContain(
    '4 files missing or damaged',
  );
  expect(await progressOf(worker, pack)).toMatchObject({ problems: 4, finished: true });
});

test('a pack waits for its reader without a connection, lets other work by, and stops when they leave', async ({
  server,
  org: { admin, worker },
}) => {
  const attachments = [
    await worker.upload(Buffer.concat([await makePdf('Plans'), randomBytes(16 * MB)])),
  ];
  await copy(server, await submit(worker, await publishTemplate(admin), {}, { attachments }), 100);
  const leaving = new AbortController();
  const start = (params, signal?) =>
    ask(server, worker, makeAuditPack, { params, body: { of: 'me' } }, signal);
  const packs = [{ id: randomUUID() }, { id: randomUUID() }];
  const unread = await Promise.all(packs.map((pack) => start(pack, leaving.signal)));

  await bytesOf(ask(server, worker, getTrainingRecordPdf, { params: { id: worker.id } }));
  expect(await loneSession(server, worker).start()).toMatchObject({ state: 'active' });
  const { pool } = server.services;
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  expect((await start({ id: randomUUID() })).status).toBe(409);
  expect(unread.map(({ status }) => status)).toEqual([200, 200]);

  leaving.abort();
  await vi.waitFor(() => packOf(server, worker, { of: 'me', to: '2000-01-01' }), 20_000);
  for (const pack of packs) {
    const { done, finished } = await progressOf(worker, pack);
    expect(done).toBeLessThan(10);
    expect(finished).toBe(false);
  }
});

test('a pack that fails half-way breaks off, and is not recorded as finished', async ({
  server,
  org: { worker },
}) => {
  await saveCertificate(worker, { fileKey: await worker.upload(await makeImage()) });
  const { files } = server.services;
  const { read } = files;
  const disk = new Readable({ read: () => undefined });
  const spy = vi.spyOn(files, 'read').mockImplementationOnce(read).mockResolvedValueOnce(disk);
  onTestFinished(() => spy.mockRestore());
  const params = { id: randomUUID() };

  const response = await ask(server, worker, makeAuditPack, { params, body: { of: 'me' } });
  const arriving = refusal(response.arrayBuffer());
  await expect.poll(() => disk.readableFlowing).toBe(true);
  disk.destroy(new Error('The disk failed.'));
  expect((await arriving).message).toBe('terminated');
  expect(await progressOf(worker, params)).toMatchObject({ finished: false });
});

test('past the limit a pack is refused before anything is made', async ({
  server,
  org: { admin },
}) => {
  await copy(server, await submit(admin, await publishTemplate(admin)), PACK_LIMITS.records);
  const input = { params: { id: randomUUID() }, body: { of: 'all' } };
  expect(await admin.call(sizeAuditPack, input)).toMatchObject({ over: 'records' });
  await expect(bytesOf(ask(server, admin, makeAuditPack, input))).rejects.toThrow(
    'at most 25,000 records',
  );
  expect((await refusal(progressOf(admin, input.params))).status).toBe(404);
});

test("a site's pack has a visitor's sessions around their forms there, and says so", async ({
  server,
}) => {
  server.clock.set('2025-01-06T08:00:00Z');
  const { admin, supervisor, worker, colleague } = await server.createOrg();
  const { id: siteId } = await saveSite(admin, { name: 'Quarry' });
  await change(admin, supervisor, { siteId });
  async function sessionOf(person, at) {
    server.clock.set(at);
    const session = loneSession(server, person);
    await session.start();
    await session.end();
    return session.id;
  }
  const based = await sessionOf(supervisor, '2025-01-06T09:00:00Z');
  await sessionOf(worker, '2025-01-06T23:59:00Z');
  const signers = await sessionOf(worker, '2025-01-07T00:01:00Z');
  await sessionOf(admin, '2025-01-07T12:00:00Z');
  await talkWith(admin, colleague, worker, { ...on('2025-01-07T12:00:00.000Z'), siteId });
  const submitters = await sessionOf(colleague, '2025-01-07T23:59:00Z');
  await sessionOf(colleague, '2025-01-08T00:01:00Z');

  const body = { of: 'site', siteId };
  const pack = await packOf(server, admin, body);
  expect(listed(pack, 'Lone-worker session')).toEqual([based, signers, submitters]);
  expect((await readPdf(pack.files.get('About this pack.pdf'))).text).toContain(
    'a visitor’s within 12 hours of a form',
  );
  // The form is another team's, so it shows the supervisor no visit.
  expect(listed(await packOf(server, supervisor, body), 'Lone-worker session')).toEqual([based]);
});

const june = (day) => `2024-06-${day}T15:00:00.000Z`;

function returnOn(at, person, stop) {
  const { params, body } = returnInput(stop);
  return person.call(returnAssetToService, { params, body: { ...body, at } });
}

test('a time out of service says who, when and why, and claims no return while another fault stood', async ({
  server,
  org: { admin, supervisor, worker, colleague },
}) => {
  const asset = await saveAsset(admin);
  const brakes = await takeOutOfService(worker, asset, { at: june(10) });
  const fork = await takeOutOfService(colleague, asset, { at: june(11), reason: 'Cracked fork' });
  await returnOn(june(12), supervisor, brakes);
  await returnOn(june(14), supervisor, fork);
  await takeOutOfService(worker, { id: randomUUID() }, { at: june(20) });

  const pack = await packOf(server, admin, { of: 'all' });
  const textOf = async (path) => (await readPdf(pack.files.get(path))).text;
  const [first, second, third] = await Promise.all(
    listed(pack, 'Time out of service', 'File').map(textOf),
  );
  expect(first).toContain('Cleared, but another fault kept it out of service By Sam Supervisor');
  expect(first).not.toContain('Returned to service');
  expect(second).toContain(
    '11 Jun 2024 08:00:00 PDT Taken out of service By Cole Colleague Reason: Cracked fork ' +
      '14 Jun 2024 08:00:00 PDT Returned to service By Sam Supervisor Reason: New pads fitted',
  );
  expect(third).toMatch(/not reached the server.*Still out of service/);
  expect(await textOf('About this pack.pdf')).toContain('Out of service 3');
});

test("times out of service follow a pack's period, people and site, and its maker's rights", async ({
  server,
  org: { admin, supervisor, worker, colleague, team },
}) => {
  const [quarry, yard] = await Promise.all(
    ['Quarry', 'Yard'].map((name) => saveSite(admin, { name })),
  );
  await change(admin, worker, { siteId: yard.id });
  await change(admin, colleague, { siteId: yard.id });
  const [forklift, ladder] = [await saveAsset(admin), await saveAsset(admin, { name: 'Ladder' })];
  const place = { ...on(june(10)), siteId: quarry.id, assetId: forklift.id };
  const form = await submit(colleague, await publishTemplate(admin), {}, place);
  const failed = await takeOutOfService(colleague, forklift, {
    at: june(10),
    submissionId: form.id,
  });
  await returnOn(june(12), supervisor, failed);
  const byHand = await takeOutOfService(admin, forklift, { at: june(15) });
  const bent = await takeOutOfService(worker, ladder, { at: june(20) });

  for (const [maker, body, stops] of [
    [admin, { of: 'all', from: '2024-06-12', to: '2024-06-14' }, [failed]],
    [admin, { of: 'all', from: '2024-06-21' }, [byHand, bent]],
    [admin, { of: 'people', teamIds: [team.id] }, [bent]],
    [admin, { of: 'people', userIds: [supervisor.id] }, [failed]],
    [admin, { of: 'site', siteId: quarry.id }, [failed, byHand]],
    [admin, { of: 'site', siteId: quarry.id, from: '2024-06-11' }, [failed]],
    [admin, { of: 'site', siteId: yard.id }, [bent]],
    [supervisor, { of: 'site', siteId: quarry.id }, []],
    [worker, { of: 'all' }, [bent]],
  ]) {
    const found = listed(await packOf(server, maker, body), 'Time out of service');
    expect(found, JSON.stringify(body)).toEqual(stops.map(({ id }) => id));
  }

  async function failedFor(maker) {
    const { files } = await packOf(server, maker, { of: 'me' });
    return (await readPdf(files.get('Out of service/2024-06-10 Forklift.pdf'))).text;
  }
  expect(await failedFor(colleague)).toContain('Quarry');
  expect(await failedFor(supervisor)).not.toContain('Quarry');
});

test('names are readable, safe on Windows, and never the same twice', () => {
  const paths = new Paths('Unnamed');
  const cases = [
    ['Zoë Ørsted', 'Zoë Ørsted'],
    ['zoe\u0308 ørsted. ', 'zoë ørsted (2)'],
    ['Zoë Ørsted (2)', 'Zoë Ørsted (2) (2)'],
    ['../..\\a:b*?"<>|', '-..-a-b------'],
    ['nul.txt', '_nul.txt'],
    ['..', 'Unnamed'],
    ['a\nb\u202egpj.exe', 'a bgpj.exe'],
    ['Unnamed.pdf', 'Unnamed pdf'],
    [`x${'👷'.repeat(99)}`, `x${'👷'.repeat(23)}`],
  ];
  expect(cases.map(([name]) => [name, paths.claim([name])])).toEqual(cases);
});
