import { randomUUID } from 'node:crypto';
import {
  createUser,
  deleteRequirement,
  fileDocument,
  getMatrixTotals,
  listMatrix,
  putCourse,
  requirementsFeed,
  withdrawEnrollment,
} from '@safety/contract';
import { saveCertificate, saveType } from '@safety/testing/certificates';
import { enrollmentOf, publishCourse } from '@safety/testing/courses';
import { revise, saveDocument, sign } from '@safety/testing/folders';
import { change, openPuller, saveSite } from '@safety/testing/people';
import { askReadiness, saveRequirement } from '@safety/testing/requirements';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { assignRequired, matrixBatches, matrixTotals, readinessCounts } from '.';
import { inTransaction } from '../../core/context';

const contextOf = ({ services }, { timeZone }, person) => ({
  ...services,
  orgId: person.orgId,
  actorId: person.id,
  now: services.clock(),
  caller: { ...person, timeZone },
});
const addWorker = (admin, details) =>
  admin.call(createUser, { body: { name: 'New', role: 'worker', ...details } });
const addMany = async (server, org, count) =>
  (
    await server.sql(
      `insert into users (org_id, id, name, search_text, role)
       select $1, gen_random_uuid(), 'Z' || n, 'z' || n, 'worker' from generate_series(101, $2) n
       returning id`,
      org.id,
      100 + count,
    )
  ).map(({ id }) => id);
/** The courses and documents that are asked of a person. */
const askedOf = async (server, { id }) =>
  (
    await server.sql(
      `select course_id as id from enrollments where user_id = $1 and not withdrawn
       union all select document_id from sign_offs where user_id = $1 and asked`,
      id,
    )
  ).map((row) => row.id);

test('a required course or procedure follows people as they come, move and return', async ({
  server,
  org,
}) => {
  const { admin, worker, colleague } = org;
  const [course, document] = [await publishCourse(admin), await saveDocument(admin)];
  const site = await saveSite(admin, { name: 'Bridge' });
  await change(admin, worker, { jobTitle: 'ÉLECTRICIEN  chef' });
  await change(admin, colleague, { siteId: site.id, active: false });
  await saveRequirement(admin, 'course', course, { jobTitle: 'Electricien chef' });
  await saveRequirement(admin, 'procedure', document, { siteId: site.id });
  expect(await askedOf(server, worker)).toEqual([course.id]);
  expect(await askedOf(server, colleague)).toEqual([]);

  await change(admin, worker, { siteId: site.id });
  expect(await askedOf(server, worker)).toEqual([course.id, document.id]);
  await change(admin, colleague, { active: true });
  expect(await askedOf(server, colleague)).toEqual([document.id]);
  await change(admin, colleague, { jobTitle: 'electricien Chef' });
  expect(await askedOf(server, colleague)).toEqual([course.id, document.id]);
  expect(await askedOf(server, await addWorker(admin, { siteId: site.id }))).toEqual([document.id]);
  expect(await askedOf(server, admin)).toEqual([]);
});

test('people who are added at the same moment as a requirement get its course', async ({
  server,
  org: { admin },
}) => {
  const course = await publishCourse(admin);
  const add = () => Promise.all(Array.from({ length: 6 }, () => addWorker(admin)));
  const [early, , late] = await Promise.all([
    add(),
    saveRequirement(admin, 'course', course),
    add(),
  ]);
  for (const person of [...early, ...late])
    expect(await askedOf(server, person)).toEqual([course.id]);
});

test('many people are assigned at once, and only once', async ({ server, org }) => {
  await saveRequirement(org.admin, 'course', await publishCourse(org.admin));
  const ids = await addMany(server, org, 50);
  const assign = () =>
    inTransaction(contextOf(server, org, org.admin), (tx) => assignRequired(tx, ids));
  await Promise.all([assign(), assign()]);
  const assigned = `select from history where action = 'assigned' and subject_id = any($1)`;
  expect(await server.sql(assigned, ids)).toHaveLength(50);
});

test('a required course cannot be withdrawn until its requirement is removed', async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker } = org;
  const course = await publishCourse(admin);
  const { id } = await saveRequirement(admin, 'course', course);
  await saveRequirement(admin, 'course', course, { id });
  const params = await enrollmentOf(worker, course);
  expect(await refusal(supervisor.call(withdrawEnrollment, { params }))).toMatchObject({
    status: 409,
  });

  await admin.call(deleteRequirement, { params: { id } });
  await admin.call(deleteRequirement, { params: { id } });
  expect((await askReadiness(worker, worker)).status).toBe('unset');
  expect(await askedOf(server, worker)).toEqual([course.id]);
  await supervisor.call(withdrawEnrollment, { params });
  expect(
    await server.sql('select action from history where record_id = $1 order by id', id),
  ).toEqual([{ action: 'created' }, { action: 'deleted' }]);

  await saveRequirement(admin, 'course', course);
  expect(await askedOf(server, worker)).toEqual([course.id]);
});

test('what is retired or archived stays required, and is assigned when it comes back', async ({
  server,
  org,
}) => {
  const { admin, worker } = org;
  const [course, document] = [await publishCourse(admin), await saveDocument(admin)];
  await saveRequirement(admin, 'course', course);
  await saveRequirement(admin, 'procedure', document);
  await sign(worker, document);
  async function putAway(away) {
    await admin.call(putCourse, { params: course, body: { ...course, retired: away } });
    await admin.call(fileDocument, { params: document, body: { archived: away } });
  }

  await putAway(true);
  expect(await askReadiness(worker, worker)).toMatchObject({
    status: 'notReady',
    standings: [
      { retired: true, state: 'missing' },
      { retired: true, state: 'valid' },
    ],
  });
  const refused = await refusal(saveRequirement(admin, 'course', course, { jobTitle: 'Rigger' }));
  expect(refused.fields.targetId).toMatch(/retired/);
  const newcomer = await addWorker(admin);
  expect(await askedOf(server, newcomer)).toEqual([]);
  await putAway(false);
  expect(await askedOf(server, newcomer)).toEqual([course.id, document.id]);
});

test('a device hears of a new revision, a new name and a removal', async ({ server, org }) => {
  const { admin, worker } = org;
  const [document, type] = [await saveDocument(admin), await saveType(admin)];
  const { id } = await saveRequirement(admin, 'procedure', document);
  const pull = await openPuller(server, worker);
  expect(await pull(requirementsFeed)).toMatchObject([{ revision: 1 }]);
  await revise(admin, document);
  expect(await pull(requirementsFeed)).toMatchObject([{ revision: 2 }]);
  await admin.call(deleteRequirement, { params: { id } });
  await saveRequirement(admin, 'certificate', type);
  expect(await pull(requirementsFeed)).toMatchObject([{ name: 'First aid' }]);
  await saveType(admin, { id: type.id, name: 'First aid level 1' });
  expect(await pull(requirementsFeed)).toMatchObject([{ name: 'First aid level 1' }]);
});

test('bad input is refused on its field', async ({ org: { admin } }) => {
  const type = await saveType(admin);
  const site = await saveSite(admin, { name: 'Bridge' });
  const save = (audience) => saveRequirement(admin, 'certificate', type, audience);
  await save({ jobTitle: 'Crew lead' });
  for (const [field, attempt] of [
    ['targetId', () => save({ jobTitle: 'crew  LEAD' })],
    ['targetId', () => saveRequirement(admin, 'course', type)],
    ['jobTitle', () => save({ jobTitle: ' ' })],
    ['jobTitle', () => save({ jobTitle: '\u0301' })],
    ['siteId', () => save({ siteId: randomUUID() })],
    ['siteId', () => save({ siteId: site.id, jobTitle: 'Rigger' })],
    ['date', () => askReadiness(admin, admin, { date: '2020-01-01' })],
    ['date', () => admin.call(getMatrixTotals, { query: { date: '2127-02-30' } })],
    ['userIds', () => admin.call(listMatrix, { query: { userIds: `${admin.id},x` } })],
  ]) {
    expect(Object.keys((await refusal(attempt())).fields)).toEqual([field]);
  }
});

test('an export gets the filtered rows in batches, and an overview its counts', async ({
  server,
  org,
}) => {
  const { admin, supervisor, worker, team } = org;
  const site = await saveSite(admin, { name: 'Bridge' });
  await change(admin, worker, { siteId: site.id });
  await saveRequirement(admin, 'certificate', await saveType(admin));
  await saveCertificate(supervisor, { userId: worker.id });
  await addMany(server, org, 2100);

  const context = contextOf(server, org, admin);
  const totals = await matrixTotals(context, { status: 'notReady' });
  const batches = [];
  for await (const batch of matrixBatches(context, totals)) batches.push(batch);
  expect(batches).toHaveLength(22);
  expect(batches.flat().map(({ id }) => id)).toEqual(totals.userIds);
  expect(new Set(batches.flat().map(({ status }) => status))).toEqual(new Set(['notReady']));

  const counts = (ready, notReady) => ({ ready, notReady, expiring: 0, unset: 0 });
  expect(await readinessCounts(context, {})).toEqual({
    all: counts(1, 2103),
    byTeam: new Map([[team.id, counts(1, 0)]]),
    bySite: new Map([
      [site.id, counts(1, 0)],
      [null, counts(0, 2103)],
    ]),
  });
  expect((await readinessCounts(contextOf(server, org, supervisor), {})).all).toEqual(counts(1, 1));
});

test('nobody is Ready for a site that does not exist', async ({ org: { admin, worker } }) => {
  const { fields } = await refusal(askReadiness(admin, worker, { siteId: randomUUID() }));
  expect(fields).toHaveProperty('siteId');
});
