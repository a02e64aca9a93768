import {
  accountFeed,
  createUser,
  directoryFeed,
  getFileInfo,
  getPlan,
  listCertificates,
  listUsers,
  membersFeed,
  updateProfile,
} from '@safety/contract';
import { saveCertificate } from '@safety/testing/certificates';
import { makeImage, makePdf } from '@safety/testing/files';
import { change, openPuller, saveSite } from '@safety/testing/people';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

const add = ({ admin }, details) =>
  admin.call(createUser, { body: { name: 'New Hire', role: 'worker', ...details } });

test('an address or employee number is taken whatever its letter case', async ({ org }) => {
  const email = ` ${org.worker.email.toUpperCase()} `;
  const taken = { status: 409, fields: { email: 'Someone already has this e-mail address.' } };
  expect(await refusal(add(org, { email }))).toMatchObject(taken);
  expect(await refusal(change(org.admin, org.colleague, { email }))).toMatchObject(taken);

  const twins = await Promise.allSettled(
    ['a-007', 'A-007'].map((employeeNumber) => add(org, { employeeNumber })),
  );
  expect(twins.flatMap(({ reason }) => reason?.fields ?? [])).toEqual([
    { employeeNumber: 'Someone already has this employee number.' },
  ]);
});

test('blank details are none, and bad ones are named', async ({ server, org }) => {
  const blank = { email: '', phone: ' ', jobTitle: '', employeeNumber: '' };
  await add(org, blank);
  expect(await add(org, blank)).toMatchObject({
    email: null,
    phone: null,
    jobTitle: null,
    employeeNumber: null,
  });

  const foreign = await saveSite((await server.createOrg()).admin, { name: 'Theirs' });
  for (const [field, value] of [
    ['phone', 'ask Sam'],
    ['phone', '12'],
    ['email', 'wren@'],
    ['name', ' '],
    ['jobTitle', 'a\0'],
    ['siteId', foreign.id],
  ]) {
    const { fields } = await refusal(change(org.admin, org.worker, { [field]: value }));
    expect(Object.keys(fields)).toEqual([field]);
  }
});

test('changes made at once keep each other, and each is in the history', async ({
  server,
  org,
}) => {
  const edits = [
    { phone: '+1 (604) 555-0100' },
    { jobTitle: 'Rigger' },
    { employeeNumber: '0042' },
  ];
  await Promise.all(edits.map((edit) => change(org.admin, org.worker, edit)));
  expect(await change(org.admin, org.worker, edits[0])).toMatchObject(
    Object.assign({ email: org.worker.email }, ...edits),
  );
  const history = await server.sql(
    `select data from history where record_id = $1 and actor_id = $2 and action = 'changed'`,
    org.worker.id,
    org.admin.id,
  );
  expect(history).toHaveLength(3);
  expect(history.map(({ data }) => data)).toEqual(expect.arrayContaining(edits));
});

test('deactivation ends sign-ins for good and keeps the records', async ({ org }) => {
  const { admin, worker } = org;
  await saveCertificate(worker);
  await change(admin, worker, { active: false });
  expect((await refusal(worker.call(getPlan, {}))).status).toBe(401);
  expect((await admin.call(listCertificates, { query: { userId: worker.id } })).items).toHaveLength(
    1,
  );
  await change(admin, worker, { active: true });
  expect((await refusal(worker.call(getPlan, {}))).status).toBe(401);
});

test('a person sets their own phone and photo, and nothing else', async ({ server, org }) => {
  const { worker, colleague } = org;
  const save = (body) => worker.call(updateProfile, { body });
  const bytes = await makeImage();
  const photoKey = await worker.upload(bytes);
  expect((await refusal(colleague.call(getFileInfo, { params: { key: photoKey } }))).status).toBe(
    404,
  );

  const saved = await save({ photoKey, phone: '604 555 0101', role: 'admin', name: 'Boss' });
  expect(saved).toMatchObject({ phone: '604 555 0101', role: 'worker', name: worker.name });
  const photo = await fetch(server.url + saved.photoUrl, {
    headers: { authorization: `Bearer ${colleague.token}` },
  });
  expect(Buffer.from(await photo.arrayBuffer())).toEqual(bytes);

  const pdf = await worker.upload(await makePdf('Not a photo', []));
  expect((await refusal(save({ photoKey: pdf }))).code).toBe('file_type');
  expect((await refusal(save({ photoKey: await colleague.upload(bytes) }))).code).toBe(
    'file_missing',
  );
});

test("a worker's device holds nobody else's contact details", async ({ server, org }) => {
  const pull = await openPuller(server, org.worker);
  const { id, name } = org.colleague;
  await change(org.admin, org.colleague, { phone: '604 555 0102', jobTitle: 'Rigger' });
  expect(await pull(directoryFeed)).toContainEqual({
    id,
    name,
    jobTitle: 'Rigger',
    photoKey: null,
    active: true,
  });
  expect(await pull(membersFeed)).toMatchObject([{ id: org.worker.id }]);
  const sent = await fetch(`${server.url}/api/changes`, {
    headers: { authorization: `Bearer ${org.worker.token}` },
  });
  expect(await sent.text()).not.toMatch(new RegExp(`555 0102|${org.colleague.email}`));
});

test('a device learns that MFA was turned on or off', async ({ server, org }) => {
  const pull = await openPuller(server, org.worker);
  expect(await pull(accountFeed)).toMatchObject([{ mfaEnabled: false }]);
  await server.sql(
    `insert into mfa_factors (org_id, user_id, method, last_step) values ($1, $2, 'mail', 0)`,
    org.id,
    org.worker.id,
  );
  expect(await pull(accountFeed)).toMatchObject([{ mfaEnabled: true }]);
  await server.sql('delete from mfa_factors where user_id = $1', org.worker.id);
  expect(await pull(accountFeed)).toMatchObject([{ mfaEnabled: false }]);
});

test('a search ignores case, accents and word order, and has no wildcards', async ({ org }) => {
  const site = await saveSite(org.admin, { name: 'Quarry' });
  const person = await add(org, {
    name: 'José Álvarez',
    employeeNumber: 'N-0042',
    siteId: site.id,
  });
  await change(org.admin, person, { jobTitle: 'Crane operator', active: false });
  const names = async (query) =>
    (await org.admin.call(listUsers, { query })).items.map(({ name }) => name);

  for (const search of ['ALVAREZ jose', 'n-0042', ' crane ']) {
    expect(await names({ search })).toEqual([person.name]);
  }
  expect(await names({ search: org.worker.email })).toEqual([org.worker.name]);
  expect(await names({ search: '%' })).toEqual([]);
  expect(await names({ search: 'jose', status: 'active' })).toEqual([]);
  expect(await names({ status: 'deactivated' })).toEqual([person.name]);
  expect(await names({ siteId: site.id })).toEqual([person.name]);
  expect(await names({ role: 'admin' })).toEqual([org.admin.name]);
});

test('pages skip and repeat nobody among equal names', async ({ org }) => {
  await Promise.all(Array.from({ length: 30 }, () => add(org, { name: 'Émile Roy' })));
  const first = await org.admin.call(listUsers, { query: {} });
  const second = await org.admin.call(listUsers, { query: { cursor: first.nextCursor } });
  const all = [...first.items, ...second.items];
  expect([first.items.length, new Set(all.map(({ id }) => id)).size, second.nextCursor]).toEqual([
    25,
    34,
    null,
  ]);
  expect([...new Set(all.map(({ name }) => name[0]))]).toEqual(['A', 'C', 'É', 'S', 'W']);
});
