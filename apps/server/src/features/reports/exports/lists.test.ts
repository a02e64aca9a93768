import * as contract from '@safety/contract';
import { openByHand, reportDone } from '@safety/testing/actions';
import { saveAsset, takeOutOfService } from '@safety/testing/assets';
import { saveCertificate, saveType } from '@safety/testing/certificates';
import { assignedCourse, attemptInput, report, scored } from '@safety/testing/courses';
import { exported, requestExport } from '@safety/testing/exports';
import { loneSession } from '@safety/testing/lone-worker';
import { change, saveSite } from '@safety/testing/people';
import { saveRequirement } from '@safety/testing/requirements';
import { test } from '@safety/testing/server-test';
import { afterEach, expect, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

const columnOf = (server, person, endpoint, heading) => async (query?) =>
  (await exported(server, person, endpoint, query)).map((row) => row[heading]);

test("people follow the list's filters and the read rule, and the export is in the history", async ({
  server,
  org,
}) => {
  const names = (person) => columnOf(server, person, contract.exportPeople, 'Name');
  expect(await names(org.admin)({ role: 'worker', search: 'WREN' })).toEqual(['Wren Worker']);
  expect(
    await server.sql(
      `select actor_id, data from history where org_id = $1 and kind = 'export'`,
      org.id,
    ),
  ).toEqual([
    {
      actor_id: org.admin.id,
      data: { name: 'People', format: 'csv', filters: { role: 'worker', searched: true } },
    },
  ]);
  expect(await names(org.supervisor)()).toEqual(['Sam Supervisor', 'Wren Worker']);

  await server.sql(
    `insert into users (org_id, id, name, role) select $1, gen_random_uuid(), n, 'worker' from generate_series(1, 1100) n`,
    org.id,
  );
  const all = await names(org.admin)();
  expect([all.length, new Set(all).size]).toEqual([1104, 1104]);
});

test('the certificates listed are those exported, and 1 March is 1 March on a server in Auckland', async ({
  server,
}) => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  server.clock.set('2027-03-02T04:00:00Z');
  const { admin, worker, colleague, team, addPerson } = await server.createOrg();
  const [type, site] = [
    await saveType(admin, { name: 'B' }),
    await saveSite(admin, { name: 'Yard' }),
  ];
  await change(admin, colleague, { siteId: site.id });
  const expiries = { A: '2027-02-28', B: '2027-03-01', C: '2027-03-31', D: '2027-04-01' };
  for (const [name, expiresOn] of Object.entries(expiries)) {
    await saveCertificate(admin, { userId: worker.id, name, expiresOn });
  }
  await saveCertificate(admin, {
    userId: worker.id,
    name: 'D',
    issuedOn: '2018-01-01',
    expiresOn: '2019-01-01',
  });
  await saveCertificate(colleague, { name: 'E' });
  const leaver = await addPerson('worker', 'Lee Leaver');
  await saveCertificate(leaver, { name: 'F', expiresOn: '2030-01-01' });
  await change(admin, leaver, { active: false });

  const names = columnOf(server, admin, contract.exportCertificates, 'Certificate');
  for (const [query, expected] of [
    [{}, 'ABCDE'],
    [{ include: 'past' }, 'DABCDFE'],
    [{ status: 'expired', include: 'past' }, 'A'],
    [{ status: 'expiring' }, 'BC'],
    [{ status: 'valid' }, 'DE'],
    [{ expiresFrom: '2027-03-01', expiresTo: '2027-03-31' }, 'BC'],
    [{ verification: 'selfReported' }, 'E'],
    [{ typeId: type.id }, 'B'],
    [{ teamId: team.id }, 'ABCD'],
    [{ siteId: site.id }, 'E'],
  ]) {
    const { items } = await admin.call(contract.listCertificateReport, { query });
    expect(items.map(({ name }) => name).join('')).toBe(expected);
    expect((await names(query)).join('')).toBe(expected);
  }
  const backwards = { expiresFrom: '2027-03-02', expiresTo: '2027-03-01' };
  expect((await requestExport(server, admin, contract.exportCertificates, backwards)).status).toBe(
    422,
  );

  await saveRequirement(admin, 'certificate', type);
  for (const [format, day] of [
    ['csv', '2027-03-01'],
    ['xlsx', new Date('2027-03-01')],
  ]) {
    expect(
      await exported(server, admin, contract.exportCertificates, { format, typeId: type.id }),
    ).toMatchObject([
      { Expires: day, 'Status (not imported)': 'Expiring', 'Verified on (not imported)': day },
    ]);
    expect(
      await exported(server, admin, contract.exportMatrix, { format, status: 'ready' }),
    ).toMatchObject([
      { Name: 'Wren Worker', 'Readiness on 2027-03-01': 'Ready', B: 'Expiring', 'B: expires': day },
    ]);
  }
  expect(await exported(server, admin, contract.exportMatrix, { siteId: site.id })).toMatchObject([
    { Name: 'Cole Colleague', Site: 'Yard', B: 'Missing' },
  ]);
});

test('a failed retake shows beside the pass that stands', async ({ server, org }) => {
  const assigned = await assignedCourse(org);
  await report(org.worker, attemptInput(assigned), scored(90));
  await report(org.worker, attemptInput(assigned, 2), scored(40));
  const results = (query) => exported(server, org.supervisor, contract.exportCourseResults, query);
  expect(
    await results({ result: 'failed', courseId: assigned.course.id, passedFrom: '2020-01-01' }),
  ).toMatchObject([
    {
      Course: 'Confined spaces',
      Result: 'Failed',
      'Score (%)': '40',
      Pass: 'Valid',
      'Earlier attempts': expect.stringMatching(/^1\. Passed, 90%, /),
    },
  ]);
  expect(await results({ result: 'notStarted' })).toEqual([]);
  expect(await results({ passedTo: '2020-01-01' })).toEqual([]);
});

test("assets follow the screen's search, views and order", async ({ server, org: { admin } }) => {
  const crane = await saveAsset(admin, { name: 'Bay 10', fields: { Make: 'Hébert' } });
  await takeOutOfService(admin, await saveAsset(admin, { name: 'Hook', parentId: crane.id }));
  await saveAsset(admin, { name: 'Bay 2', assignedUserId: admin.id });
  await saveAsset(admin, { name: 'Old', retired: true });
  const names = columnOf(server, admin, contract.exportAssets, 'Name');
  expect(await names({ show: 'all' })).toEqual(['Bay 2', 'Bay 10', 'Hook']);
  expect(await names({ search: 'hebert bay' })).toEqual(['Bay 10']);
  expect(await names({ show: 'mine' })).toEqual(['Bay 2']);
  expect(await names({ show: 'outOfService' })).toEqual(['Hook']);
  expect(await columnOf(server, admin, contract.exportAssets, 'Status (not imported)')()).toEqual([
    'In service',
    'Sub-asset out of service',
    'Out of service',
    'Retired',
  ]);
  expect(await names({ search: 'ada bay' })).toEqual(['Bay 2']);
});

test('a part of a stopped asset is not exported as in service', async ({
  server,
  org: { admin },
}) => {
  const truck = await saveAsset(admin, { name: 'Truck' });
  await saveAsset(admin, { name: 'Cylinder', parentId: truck.id });
  await takeOutOfService(admin, truck);
  const statuses = columnOf(server, admin, contract.exportAssets, 'Status (not imported)');
  expect(await statuses()).toEqual(['Parent out of service', 'Out of service']);
});

test('actions say who did what', async ({ server, org: { supervisor, worker } }) => {
  await reportDone(worker, await openByHand(supervisor, worker));
  await openByHand(supervisor, worker, { title: 'Still open' });
  expect(
    await exported(server, supervisor, contract.exportActions, { state: 'completed' }),
  ).toMatchObject([
    {
      Action: 'Repaint the walkway',
      Due: '2100-01-01',
      'Completed by': 'Wren Worker',
      'What was done': 'Painted',
    },
  ]);
});

test('a lone-worker log has each event, and both times of a late check-in', async ({ server }) => {
  server.clock.set('2025-01-06T13:30:00Z');
  const { admin, worker, colleague } = await server.createOrg({ timeZone: 'America/St_Johns' });
  const session = loneSession(server, worker);
  await session.start();
  await loneSession(server, colleague).start();
  server.clock.set('2025-01-06T13:40:00Z');
  await session.checkIn({ at: '2025-01-06T13:35:00Z', location: { lat: 47.5, lng: -52.7 } });
  await session.end();
  expect(await exported(server, admin, contract.exportLoneLogs, { status: 'past' })).toMatchObject([
    { Name: 'Wren Worker', Event: 'Session started', "Session's last longitude": '-52.7' },
    {
      'Recorded (America/St_Johns)': '2025-01-06 10:10:00',
      'Tapped on the device (America/St_Johns)': '2025-01-06 10:05:00',
    },
    { Event: 'Tapped “End session”' },
  ]);
  expect(await exported(server, admin, contract.exportLoneLogs)).toHaveLength(4);
});
