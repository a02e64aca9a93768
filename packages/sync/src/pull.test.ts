import { NoConnection, putTeam } from '@safety/contract';
import { HOUR, MINUTE } from '@safety/domain';
import { certificateInput, saveCertificate } from '@safety/testing/certificates';
import { makePdf } from '@safety/testing/files';
import { test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect } from 'vitest';
import { namesOn, open, save, waiting } from './fixtures.test-support';

const INSERT = `insert into certificates (org_id, id, user_id, name, issuer, issued_on, updated_at, deleted)
  select $1, gen_random_uuid(), $2, $3, 'School', '2020-01-01', now(), false from generate_series(1, $4::int)`;

async function pulled(device) {
  await device.sync.pull();
  return namesOn(device);
}

test('changes and deletions reach another device', async ({
  server,
  org: { worker, colleague },
}) => {
  const device = await open(server, worker);
  const [a, b] = [
    await saveCertificate(worker, { name: 'A' }),
    await saveCertificate(worker, { name: 'B' }),
  ];
  await saveCertificate(colleague, { name: 'Not mine' });
  expect(await pulled(device)).toEqual(['A', 'B']);
  await saveCertificate(worker, { id: a.id, name: 'A, renamed' });
  await saveCertificate(worker, { id: b.id, deleted: true });
  expect(await pulled(device)).toEqual(['A, renamed']);
});

test('a slow transaction that commits after a pull is not missed', async ({ server, org }) => {
  const device = await open(server, org.worker);
  const slow = await server.services.pool.connect();
  await slow.query('begin');
  await slow.query(INSERT, [org.id, org.worker.id, 'Slow', 1]);
  await saveCertificate(org.worker, { name: 'Quick' });
  const before = await pulled(device);
  await slow.query('commit');
  slow.release();
  expect([before, await pulled(device)]).toEqual([['Quick'], ['Quick', 'Slow']]);
});

test('one large transaction comes in pages, and a broken pull goes on where it stopped', async ({
  server,
  org,
}) => {
  await server.sql(INSERT, org.id, org.worker.id, 'Imported', 1200);
  let answers = 2;
  const device = await open(server, org.worker, {
    network: (url, init) => (answers-- === 0 ? networks.down() : fetch(url, init)),
  });
  await device.sync.pull();
  expect(device.sync.status).toMatchObject({ connection: 'offline', pullFailed: true });
  expect(await pulled(device)).toHaveLength(1200);
  expect(device.requests).toHaveLength(4);
});

test("a team's records leave a demoted supervisor's device, and the outbox stays", async ({
  server,
  org,
}) => {
  await saveCertificate(org.worker, { name: "Worker's" });
  await saveCertificate(org.supervisor, { name: 'Own' });
  const device = await open(server, org.supervisor, {
    network: (url, init) => (init.method === 'PUT' ? networks.down() : fetch(url, init)),
  });
  await device.sync.enqueue(save, certificateInput({ name: 'Unsent' }));
  expect(await pulled(device)).toEqual(['Own', "Worker's"]);
  await server.sql(`update users set role = 'worker' where id = $1`, org.supervisor.id);
  expect([await pulled(device), waiting(device)]).toEqual([['Own'], [['Unsent', 'queued']]]);
});

test("a change of team brings the newcomer's old records and takes the leaver's", async ({
  server,
  org,
}) => {
  await saveCertificate(org.worker, { name: "Leaver's" });
  await saveCertificate(org.colleague, { name: "Newcomer's" });
  const device = await open(server, org.supervisor);
  expect(await pulled(device)).toEqual(["Leaver's"]);
  await org.admin.call(putTeam, {
    params: { id: org.team.id },
    body: { ...org.team, memberIds: [org.colleague.id] },
  });
  expect(await pulled(device)).toEqual(["Newcomer's"]);
});

test('an answer that arrives late does not replace a newer row', async ({
  server,
  org: { worker },
}) => {
  const input = certificateInput({ name: 'Old' });
  const device = await open(server, worker, {
    async network(url, init) {
      const answer = await fetch(url, init);
      if (init.method === 'PUT') {
        await saveCertificate(worker, { id: input.params.id, name: 'New' });
        await device.sync.pull();
        device.network = networks.down;
      }
      return answer;
    },
  });
  await device.sync.enqueue(save, input);
  await expect.poll(() => waiting(device)).toEqual([]);
  expect(await namesOn(device)).toEqual(['New']);
});

test("the device's time follows the server's clock", async ({ server, org }) => {
  const device = await open(server, org.worker);
  server.clock.advance(-2 * HOUR);
  await device.sync.pull();
  expect(Math.abs(Date.parse(device.sync.now()) - Date.parse(server.clock.now()))).toBeLessThan(
    MINUTE,
  );
});

test("kept files are downloaded after a pull, and a portal's page is never kept as one", async ({
  server,
  org: { worker },
}) => {
  const pdf = await makePdf('Procedure');
  const key = await worker.upload(pdf);
  const device = await openDevice(server, worker, [{ keptFiles: async () => [key] }], {
    network: networks.portal(200),
  });
  await expect(device.sync.files.fetch(key)).rejects.toThrow(NoConnection);
  expect(device.storage.files.size).toBe(0);
  device.network = networks.good;
  await device.sync.pull();
  await expect.poll(() => device.storage.files.get(key)).toEqual(new Uint8Array(pdf));
});

test('a file that is asked for twice at once is downloaded once', async ({ server, org }) => {
  const key = await org.worker.upload(await makePdf('Procedure'));
  const { sync, requests } = await open(server, org.worker);
  await Promise.all([sync.files.fetch(key), sync.files.fetch(key)]);
  expect(requests).toEqual([`GET /files/${key}/info`, `GET /files/${key}`]);
});
