import { randomUUID } from 'node:crypto';
import {
  acceptInvitation,
  approveDeletion,
  getQr,
  listScans,
  logUncheckedScan,
  qrClaimsOf,
  requestDeletion,
  verifyMfa,
  verifyQr,
} from '@safety/contract';
import { DAY, HOUR, later, SECOND } from '@safety/domain';
import { saveCertificate, saveType, verify } from '@safety/testing/certificates';
import { change, saveSite } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const UNRECOGNISED = {
  status: 422,
  code: 'unrecognised',
  message: 'Not a recognised qualification code',
  fields: undefined,
};

const codeOf = async (person) => (await person.call(getQr, {})).code;
const scan = (scanner, code, siteId?) => scanner.call(verifyQr, { body: { code, siteId } });
const logOf = async (person, query = {}) => (await person.call(listScans, { query })).items;
const addSite = ({ admin }, name) => saveSite(admin, { name });

test("a code shows any supervisor the person's current certificates, and no more", async ({
  server,
  org,
}) => {
  const { admin, supervisor, colleague } = org;
  server.clock.set(server.clock.now());
  const day = (await scan(supervisor, await codeOf(colleague))).readiness.date;
  await saveType(admin, { name: 'First aid' });
  await verify(admin, await saveCertificate(colleague, { expiresOn: '2021-01-15' }));
  await verify(admin, await saveCertificate(colleague, { issuedOn: '2021-01-01' }));
  await saveCertificate(colleague, { name: 'Rigging', expiresOn: day });
  await saveCertificate(colleague, { name: 'Welding', expiresOn: '2020-06-01' });
  await saveCertificate(colleague, { name: 'Mistake', deleted: true });

  const response = await fetch(`${server.url}/api/qr/verify`, {
    method: 'POST',
    headers: { authorization: `Bearer ${supervisor.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ code: await codeOf(colleague) }),
  });
  const text = await response.text();
  expect(JSON.parse(text)).toMatchObject({
    user: { id: colleague.id, name: 'Cole Colleague' },
    certificates: [
      { name: 'First aid', status: 'valid', verifiedAt: expect.any(String) },
      { name: 'Rigging', status: 'expiring', verifiedAt: null },
      { name: 'Welding', status: 'expired', verifiedAt: null },
    ],
    readiness: { status: 'unset' },
    checkedAt: server.clock.now(),
  });
  expect(text).not.toMatch(/fileKey|email|phone|rejectionReason/);
});

test('a code is short, names its holder, and lives 24 hours', async ({ server, org }) => {
  const start = `${server.clock.now().slice(0, 19)}.000Z`;
  server.clock.set(start);
  const { code, expiresAt } = await org.worker.call(getQr, {});
  expect(code).toMatch(/^[0-9A-Z.]{81}$/);
  expect(expiresAt).toBe(later(start, DAY));
  expect(qrClaimsOf(code)).toEqual({
    userId: org.worker.id,
    expiry: Date.parse(expiresAt) / SECOND,
  });

  server.clock.advance(DAY - 1);
  expect((await scan(org.supervisor, code)).user.id).toBe(org.worker.id);
  server.clock.advance(1);
  expect(await refusal(scan(org.supervisor, code))).toMatchObject({ status: 422, code: 'expired' });
  server.clock.advance(1);
  await change(org.admin, org.worker, { active: false });
  expect(await refusal(scan(org.supervisor, code))).toMatchObject({ code: 'deactivated' });
  expect(await logOf(org.supervisor)).toMatchObject(
    ['deactivated', 'expired', 'unset'].map((outcome) => ({ outcome, userId: org.worker.id })),
  );
});

test('a code with any one character changed, or junk, is not recognised and names nobody', async ({
  server,
  org,
}) => {
  const code = await codeOf(org.worker);
  const [prefix, user, expiry, signature] = code.split('.');
  const bad = [
    ...[...code].map((one, at) => code.slice(0, at) + (one === '1' ? 2 : 1) + code.slice(at + 1)),
    [prefix, (await codeOf(org.colleague)).split('.')[1], expiry, signature].join('.'),
    [prefix, user, `0${expiry}`, signature].join('.'),
    ...[code.toLowerCase(), `${code}\n`, code.slice(0, -1), org.worker.token],
    ...['', '\0', '\ud83d', 'WIFI:S:Yard;P:secret;;', 'A'.repeat(500_000)],
  ];
  for (const one of bad) {
    expect(await refusal(scan(org.supervisor, one))).toMatchObject(UNRECOGNISED);
  }
  expect(
    await server.sql(
      'select outcome, user_id, count(*)::int from qr_scans where org_id = $1 group by 1, 2',
      org.id,
    ),
  ).toEqual([{ outcome: 'unrecognised', user_id: null, count: bad.length }]);
});

test('a foreign code reveals nothing, also when it is expired or deactivated', async ({
  server,
  org,
}) => {
  const rival = await server.createOrg({ name: 'Rival' });
  const code = await codeOf(rival.worker);
  expect(await refusal(scan(org.admin, code))).toMatchObject(UNRECOGNISED);
  server.clock.advance(2 * DAY);
  expect(await refusal(scan(org.admin, code))).toMatchObject(UNRECOGNISED);
  await change(rival.admin, rival.worker, { active: false });
  expect(await refusal(scan(org.admin, code))).toMatchObject(UNRECOGNISED);
  expect((await logOf(org.admin)).map(({ userId }) => userId)).toEqual([null, null, null]);
  expect(await logOf(rival.admin)).toEqual([]);
});

test('a code opens no other door', async ({ server, org }) => {
  const code = await codeOf(org.admin);
  const attempts = [
    server.callWith(code)(getQr, {}),
    server.stranger(verifyMfa, { body: { mfaToken: code, code: '123456' } }),
    server.stranger(acceptInvitation, { body: { token: code, password: randomUUID() } }),
  ];
  for (const { status } of await Promise.all(attempts.map(refusal))) {
    expect(String(status)).toMatch(/^4/);
  }
});

test("readiness is for the site that is named, else the person's own", async ({ server, org }) => {
  const [yard, bridge] = [await addSite(org, 'Yard'), await addSite(org, 'Bridge')];
  await change(org.admin, org.worker, { siteId: yard.id });
  const code = await codeOf(org.worker);
  expect((await scan(org.supervisor, code)).readiness.siteId).toBe(yard.id);
  server.clock.advance(SECOND);
  expect((await scan(org.supervisor, code, bridge.id)).readiness.siteId).toBe(bridge.id);
  expect(await logOf(org.supervisor)).toMatchObject([{ siteId: bridge.id }, { siteId: yard.id }]);

  const foreign = await addSite(await server.createOrg(), 'Quarry');
  expect((await refusal(scan(org.supervisor, code, foreign.id))).fields).toHaveProperty('siteId');
});

test("a supervisor reads their own scans, and an admin everyone's, in pages", async ({ org }) => {
  const code = await codeOf(org.worker);
  await Promise.all(Array.from({ length: 26 }, () => scan(org.admin, code)));
  await scan(org.supervisor, await codeOf(org.colleague));

  const theirs = [{ scannerId: org.supervisor.id, userId: org.colleague.id }];
  expect(await logOf(org.supervisor)).toMatchObject(theirs);
  expect(await logOf(org.admin, { userId: org.colleague.id })).toMatchObject(theirs);
  const { items, nextCursor } = await org.admin.call(listScans, { query: {} });
  const all = [...items, ...(await logOf(org.admin, { cursor: nextCursor }))];
  expect(new Set(all.map(({ id }) => id)).size).toBe(27);
});

test('a scan made offline is logged once, at its own time, naming only a true holder', async ({
  server,
  org,
}) => {
  server.clock.set(server.clock.now());
  const now = server.clock.now();
  const code = await codeOf(org.worker);
  const send = (id, changes) =>
    org.supervisor.call(logUncheckedScan, {
      params: { id },
      body: { outcome: 'unanswered', code, siteId: null, at: later(now, -HOUR), ...changes },
    });
  const id = randomUUID();
  await Promise.all([send(id), send(id), send(id)]);
  const forged = code.slice(0, -32) + '0'.repeat(32);
  await send(randomUUID(), { code: forged, siteId: randomUUID(), at: later(now, DAY) });
  expect((await refusal(send(randomUUID(), { outcome: 'ready' }))).status).toBe(422);

  expect(await logOf(org.supervisor)).toMatchObject([
    { outcome: 'unanswered', at: now, userId: null, siteId: null },
    { outcome: 'unanswered', at: later(now, -HOUR), userId: org.worker.id },
  ]);
  expect(await server.sql('select from history where record_id = $1', id)).toHaveLength(1);
});

test('an anonymous erasure takes the site off the scans of and by that person alone', async ({
  org,
}) => {
  const { admin, worker, colleague } = org;
  const { id: siteId } = await addSite(org, 'Yard');
  const [theirs, other] = [await codeOf(worker), await codeOf(colleague)];
  for (const code of [theirs, other]) await scan(admin, code, siteId);
  await worker.call(logUncheckedScan, {
    params: { id: randomUUID() },
    body: { outcome: 'notAllowed', code: other, siteId, at: '2020-01-01T00:00:00.000Z' },
  });
  const { id } = await worker.call(requestDeletion, { body: {} });
  await admin.call(approveDeletion, { params: { id }, body: { records: 'anonymous' } });

  expect(await logOf(admin, { userId: worker.id })).toMatchObject([{ siteId: null }]);
  expect(await logOf(admin, { userId: colleague.id })).toMatchObject([
    { scannerId: admin.id, siteId },
    { scannerId: worker.id, siteId: null },
  ]);
  expect(await refusal(scan(admin, theirs))).toMatchObject({ code: 'deactivated' });
});
