import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import * as api from '@safety/contract';
import { DAY, HOUR, later, MINUTE } from '@safety/domain';
import { outbox } from '@safety/sync';
import { certificateInput, saveCertificate } from '@safety/testing/certificates';
import { makeImage, storedKeys } from '@safety/testing/files';
import { publishTemplate, submit } from '@safety/testing/forms';
import { deliveriesDone, loneSession } from '@safety/testing/lone-worker';
import { test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { startTestServer } from '@safety/testing/test-server';
import { describe, expect, onTestFinished } from 'vitest';
import * as offline from '../../../../client/src/features/certificates/offline';
import { inTransaction } from '../../core/context';
import { attachFiles } from '../../core/files/attachments';
import { createApp } from '../../core/http/listen';
import { parseSettings } from '../../core/settings';
import { readSweep } from './queries';

/** Runs every upkeep job as it would run after so long. */
async function upkeep({ services }, afterMs, changes = {}) {
  const clock = () => later(services.clock(), afterMs);
  for (const job of services.features.flatMap(({ jobs = [] }) => jobs)) {
    if (job.recurs && job.name.endsWith('-upkeep'))
      await job.run({ ...services, clock, ...changes });
  }
}

const statusOf = ({ admin }) => admin.call(api.getSystemStatus, {});

describe('status', () => {
  test('shows an organization its own failures, also once they are over', async ({
    server,
    org,
  }) => {
    const other = await server.createOrg();
    server.mailbox.refusing = true;
    onTestFinished(() => void (server.mailbox.refusing = false));
    await loneSession(server, org.worker).help();
    const email = async () => (await statusOf(org)).channels[0];
    await expect.poll(email).toMatchObject({
      waiting: { count: 1, stuck: true },
      lastFailure: { name: 'Sam Supervisor', result: 'pending', error: expect.any(String) },
    });
    const quiet = { waiting: null, lastFailure: null };
    expect((await statusOf(other)).channels).toEqual([
      { id: 'email', setUp: true, ...quiet },
      { id: 'push', setUp: false, ...quiet },
      { id: 'sms', setUp: false, ...quiet },
    ]);

    server.mailbox.refusing = false;
    server.clock.advance(MINUTE);
    await deliveriesDone(server, org.id);
    expect(await email()).toMatchObject({ waiting: null, lastFailure: { result: 'sent' } });
  });

  test('calls the sweep running only while it finishes', async ({ server, org }) => {
    const state = async () => (await statusOf(org)).sweep.state;
    await expect.poll(state).toBe('running');
    const behind = { ...server.services, clock: () => later(server.clock.now(), -HOUR) };
    expect(await readSweep(behind)).toEqual({ state: 'unknown', at: null });

    await server.sql('alter table lone_sessions rename to broken');
    await expect.poll(() => server.logLines.join()).toContain('lone-worker sweep failed');
    server.clock.advance(MINUTE);
    expect(await state()).toBe('stopped');
    await server.sql('update last_sweep set at = null');
    expect(await state()).toBe('unknown');
    await server.sql('alter table broken rename to lone_sessions');
    await expect.poll(state).toBe('running');
  });
});

describe('upkeep of files', () => {
  const store = ({ services }, orgId) =>
    services.files.write(
      { orgId, key: randomUUID() },
      { stream: Readable.from([Buffer.from('bytes')]), declaredSize: NaN },
      api.MB,
    );

  test('removes only what has gone unused for 90 days, on two servers at once', async ({
    server,
    org,
  }) => {
    const { admin, worker } = org;
    const upload = async () => worker.upload(await makeImage());
    const used = await Promise.all([upload(), upload(), upload(), upload()]);
    const [replaced, deleted, overtaken, attached] = used;
    const { id } = await saveCertificate(worker, { fileKey: replaced });
    await saveCertificate(worker, { id, fileKey: deleted, deleted: true });
    await saveCertificate(worker, { id, fileKey: overtaken, updatedAt: '2020-01-01T00:00:00Z' });
    await submit(worker, await publishTemplate(admin), {}, { attachments: [attached] });
    await expect(worker.upload(await makeImage(), attached)).rejects.toThrow('another file');
    const unused = await upload();
    // As a server leaves them that is killed before it has written their row.
    await store(server, org.id);
    await server.sql(
      `insert into uploads select $1, gen_random_uuid(), 'abc', now() - interval '1 hour', database_identity()
       from generate_series(1, 450)`,
      org.id,
    );

    await upkeep(server, 89 * DAY);
    expect(await storedKeys(server, org.id)).toHaveLength(6);
    await Promise.all([upkeep(server, 91 * DAY), upkeep(server, 91 * DAY)]);
    expect(await storedKeys(server, org.id)).toEqual(used.sort());
    expect(await server.sql('select from files where key = $1', unused)).toEqual([]);
    expect(await server.sql('select from uploads')).toEqual([]);
  });

  test('spares a file that is being attached', async ({ server, org }) => {
    const key = await org.worker.upload(await makeImage());
    await inTransaction({ ...server.services, orgId: org.id, caller: org.worker }, async (tx) => {
      await attachFiles(tx, { kind: 'user', maxBytes: api.MB }, org.worker.id, [key]);
      await upkeep(server, 91 * DAY);
    });
    await upkeep(server, 91 * DAY);
    expect(await storedKeys(server, org.id)).toEqual([key]);
  });

  test('keeps a file that is uploaded again while it is being removed', async ({ server, org }) => {
    await server.sql(`update sessions set expires_at = '2999-01-01' where org_id = $1`, org.id);
    const bytes = await makeImage();
    const key = await org.worker.upload(bytes);
    const { files } = server.services;
    const blocked = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    let again;
    async function remove(file) {
      again = org.worker.upload(bytes, key);
      await expect.poll(() => server.sql(blocked)).toHaveLength(1);
      await files.remove(file);
    }
    await upkeep(server, 91 * DAY, { files: { ...files, remove } });
    expect(await again).toBe(key);
    await saveCertificate(org.worker, { fileKey: key });
    expect(await storedKeys(server, org.id)).toEqual([key]);
  });

  test('a device keeps the file of unsent work, and uploads it again', async ({ server, org }) => {
    await server.sql(`update sessions set expires_at = '2999-01-01' where org_id = $1`, org.id);
    const open = (options) =>
      openDevice(server, org.worker, [offline.certificatesOffline], options);
    const { sync, storage } = await open({
      network: (url, init) => (url.includes('/files/') ? fetch(url, init) : networks.down()),
    });
    const { key } = await sync.files.add(await makeImage(), 'image/jpeg', api.MB);
    await sync.enqueue(offline.saveCertificate, certificateInput({ fileKey: key }));
    await sync.syncNow();
    await sync.close('own work');
    expect(await storedKeys(server, org.id)).toEqual([key]);
    await upkeep(server, 91 * DAY);
    expect(await storedKeys(server, org.id)).toEqual([]);

    const back = await open({ storage });
    await back.sync.syncNow();
    expect(back.sync.store.rows(outbox)).toEqual([]);
    expect(await storedKeys(server, org.id)).toEqual([key]);
  });

  test('removes a half-written upload after a day of silence', async ({ server }) => {
    const incoming = join(server.env.FILES_DIR, 'incoming');
    for (const name of ['abandoned', 'arriving']) await writeFile(join(incoming, name), 'half');
    const then = new Date(Date.now() - 25 * HOUR);
    await utimes(join(incoming, 'abandoned'), then, then);
    await upkeep(server, 0);
    expect(await readdir(incoming)).toEqual(['arriving']);
  });

  test("an empty database removes nothing from another's file store", async ({ server, org }) => {
    const key = await org.worker.upload(await makeImage());
    const empty = await startTestServer();
    onTestFinished(() => empty.close());
    await upkeep(empty, 400 * DAY, { files: server.services.files });
    expect(await storedKeys(server, org.id)).toEqual([key]);
  });
});

test('upkeep removes what has expired, and an invitation still reads as expired', async ({
  server,
  org,
}) => {
  const { admin, worker, colleague } = org;
  await server.choosePassword(worker);
  await server.mailbox.next(colleague.email, /invitation/);
  for (const { email } of [worker, colleague]) {
    await server.stranger(api.forgotPassword, { body: { email } });
    await server.mailbox.next(email, /Reset|invitation/);
  }
  await server.sql(
    `with challenge as (
       insert into mfa_challenges (id, org_id, user_id, method, expires_at)
       values (gen_random_uuid(), $1, $2, 'mail', now() + interval '10 minutes')
     )
     insert into imports (org_id, id, kind, file_name, dry_run, started_at, heard_at)
     select $1, gen_random_uuid(), 'people', 'crew.csv', n > 0, now(), now() from generate_series(0, 1200) n`,
    org.id,
    worker.id,
  );
  const left = async () => {
    const [counts] = await server.sql(
      `select (select count(*) from sessions where org_id = $1) as sessions,
         (select count(*) from password_links where user_id = any($2)) as links,
         (select count(*) from mfa_challenges where org_id = $1) as challenges,
         (select count(*) from imports where org_id = $1) as imports,
         exists (select from throttles) as throttles`,
      org.id,
      [worker.id, colleague.id],
    );
    return counts;
  };

  await upkeep(server, 0);
  expect(await left()).toEqual({
    sessions: 4,
    links: 3,
    challenges: 1,
    imports: 1201,
    throttles: true,
  });
  server.clock.advance(8 * DAY);
  await upkeep(server, 0);
  expect(await left()).toEqual({
    sessions: 4,
    links: 1,
    challenges: 0,
    imports: 1,
    throttles: false,
  });
  const access = await admin.call(api.getAccountAccess, { params: { id: colleague.id } });
  expect(access.state).toBe('expired');
  await upkeep(server, 23 * DAY);
  expect(await left()).toMatchObject({ sessions: 0, links: 1 });
});

describe('settings', () => {
  test.for([
    [undefined, '127.0.0.1', '127.0.0.1'],
    ['10.0.1.0/24', '10.0.2.1', '10.0.2.1'],
    ['::1, 10.0.1.0/24', '10.0.1.7', '203.0.113.9'],
    ['127.0.0.1', '::ffff:127.0.0.1', '203.0.113.9'],
  ])(
    'trusting %s, a request by way of %s is from %s',
    async ([TRUSTED_PROXIES, remoteAddress, client], { server }) => {
      const settings = parseSettings({ ...server.env, TRUSTED_PROXIES });
      const app = createApp({ ...server.services, settings }).get('/', (request) => request.ip);
      // The client wrote the first itself, and the proxy added the second.
      const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.9' };
      expect((await app.inject({ url: '/', remoteAddress, headers })).body).toBe(client);
    },
  );

  test.for([
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES is not valid'],
    [{ TRUSTED_PROXIES: '127.0.0.1,0.0.0.0/0' }, 'TRUSTED_PROXIES is not valid'],
    [{ APPLE_TEAM_ID: 'ABCDE12345' }, 'APP_ID is missing'],
    [{ ANDROID_CERT_SHA256: 'AB:CD' }, 'ANDROID_CERT_SHA256 is not valid'],
  ])('%o is refused', ([changes, message], { server }) => {
    expect(() => parseSettings({ ...server.env, ...changes })).toThrow(message);
  });

  test('a server with a proxy, a sender and a phone app', async () => {
    const fingerprint = Array(32).fill('AB').join(':');
    const server = await startTestServer({
      senders: { sms: { send: async () => undefined } },
      assistant: undefined,
      environment: {
        TRUSTED_PROXIES: '127.0.0.1',
        APP_ID: 'com.example.safety',
        APPLE_TEAM_ID: 'ABCDE12345',
        ANDROID_CERT_SHA256: fingerprint,
      },
    });
    onTestFinished(() => server.close());
    expect(await statusOf(await server.createOrg())).toMatchObject({
      channels: [{ setUp: true }, { setUp: false }, { setUp: true }],
      assistantSetUp: false,
    });

    const wellKnown = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
    expect((await wellKnown('apple-app-site-association')).applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.com.example.safety'],
        components: expect.arrayContaining([{ '/': '/invitation' }, { '/': '/equipment/*' }]),
      },
    ]);
    expect(await wellKnown('assetlinks.json')).toMatchObject([
      { target: { package_name: 'com.example.safety', sha256_cert_fingerprints: [fingerprint] } },
    ]);

    async function statusFrom(address) {
      const headers = { 'x-forwarded-for': address };
      const response = await fetch(`${server.url}/api/org/plan`, { headers });
      return response.text().then(() => response.status);
    }
    for (let n = 0; n < 1200; n++) await statusFrom('203.0.113.9');
    expect([await statusFrom('203.0.113.9'), await statusFrom('203.0.113.10')]).toEqual([429, 401]);
  });
});
