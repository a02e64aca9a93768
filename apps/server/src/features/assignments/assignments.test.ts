import { randomUUID } from 'node:crypto';
import {
  assignedFormsFeed,
  deleteTeam,
  endAssignment,
  fileTemplate,
  getAssignmentTotals,
  listAssignees,
  listAssignmentPeriods,
  listAssignments,
  listDutiesInPeriod,
  listDutiesOfPerson,
  putAssignment,
  putTeam,
} from '@safety/contract';
import { makeImage } from '@safety/testing/files';
import { field, publishTemplate, submit } from '@safety/testing/forms';
import { change, openPuller } from '@safety/testing/people';
import { refusal, test as base } from '@safety/testing/server-test';
import { expect } from 'vitest';

// 2 March 2020 was a Monday, and Vancouver's clocks went forward on the 8th.
const march = (day) => `2020-03-${String(day).padStart(2, '0')}`;
const noon = (day) => `${march(day)}T20:00:00.000Z`;
const on = (day) => ({ submittedAt: noon(day) });

const test = base.extend({
  async form({ server, org }, use) {
    server.clock.set(noon(2));
    await use(await publishTemplate(org.admin, { fields: [field('crew', 'crew')] }));
  },
});

const assign = (by, form, body, id = randomUUID()) =>
  by.call(putAssignment, {
    params: { id },
    body: { templateId: form.id, repeat: 'daily', ...body },
  });
const list = async (by, endpoint, params, query = {}) =>
  (await by.call(endpoint, { params, query })).items;
const setMembers = ({ admin, team }, ...people) =>
  admin.call(putTeam, { params: team, body: { ...team, memberIds: people.map(({ id }) => id) } });

/** As "3: 1/2, 2: 0/2": each period's first day, then done and due. */
async function figures(by, { id }) {
  const periods = await list(by, listAssignmentPeriods, { id });
  return periods.map(({ id, done, due }) => `${Number(id.slice(8))}: ${done}/${due}`).join(', ');
}

test("a form counts for the organization's day on which it was submitted, not synced", async ({
  server,
  org,
  form,
}) => {
  const { supervisor, worker, team } = org;
  const daily = await assign(supervisor, form, { teamIds: [team.id], weekdays: [1, 2, 7] });
  const weekly = await assign(supervisor, form, { userIds: [worker.id], repeat: 'weekly' });
  server.clock.set(noon(10));
  for (const submittedAt of [
    '2020-03-03T07:59:00Z',
    '2020-03-09T06:59:00Z',
    '2020-03-09T06:00:00Z',
  ]) {
    await submit(worker, form, {}, { submittedAt });
  }
  expect(await figures(supervisor, daily)).toBe('10: 0/1, 9: 0/1, 8: 1/1, 3: 0/1, 2: 1/1');
  expect(await figures(supervisor, weekly)).toBe('9: 0/1, 2: 1/1');
  expect(await list(supervisor, listAssignees, daily)).toEqual([
    { id: worker.id, name: worker.name, due: 5, done: 2, missed: 2, open: 1 },
  ]);
  const totals = (from, to) =>
    supervisor.call(getAssignmentTotals, { query: { from: march(from), to: march(to) } });
  expect(await totals(1, 9)).toEqual({ due: 5, done: 3, missed: 2, open: 0 });
  expect(await totals(10, 10)).toEqual({ due: 2, done: 0, missed: 0, open: 2 });
  expect(await refusal(totals(10, 9))).toMatchObject({ status: 422 });
});

test('it follows the team and deactivations, and past figures stay as they were', async ({
  server,
  org,
  form,
}) => {
  const { admin, supervisor, worker, colleague, team } = org;
  const assignment = await assign(admin, form, { teamIds: [team.id] });
  const [workerHas, colleagueHas] = [
    await openPuller(server, worker),
    await openPuller(server, colleague),
  ];
  const held = async () => [
    (await workerHas(assignedFormsFeed)).length,
    (await colleagueHas(assignedFormsFeed)).length,
  ];
  await submit(worker, form, {}, on(2));
  expect(await held()).toEqual([1, 0]);

  server.clock.set(noon(4));
  await setMembers(org, colleague);
  expect(await held()).toEqual([0, 1]);
  server.clock.set(noon(5));
  await change(admin, colleague, { active: false });
  await submit(worker, form, {}, on(5));
  server.clock.set(noon(6));
  await change(admin, colleague, { active: true });
  const past = '6: 0/1, 5: 0/0, 4: 0/1, 3: 0/1, 2: 1/1';
  expect(await figures(supervisor, assignment)).toBe(past);
  // The worker's forms are no longer this supervisor's to read.
  expect(
    await list(supervisor, listDutiesOfPerson, { ...assignment, userId: worker.id }),
  ).toMatchObject([
    { state: 'missed', submission: null },
    { state: 'done', submission: { id: null, submittedAt: noon(2) } },
  ]);

  server.clock.set(noon(7));
  await admin.call(deleteTeam, { params: team });
  expect(await figures(admin, assignment)).toBe(`7: 0/0, ${past}`);
});

test("a device is told that yesterday's form counts for the week, and not for the day", async ({
  server,
  org,
  form,
}) => {
  const { admin, worker } = org;
  for (const repeat of ['daily', 'weekly', 'monthly'])
    await assign(admin, form, { userIds: [worker.id], repeat });
  server.clock.set(noon(3));
  const workerHas = await openPuller(server, worker);
  await submit(worker, form, {}, on(2));
  const rows = await workerHas(assignedFormsFeed);
  expect(Object.fromEntries(rows.map((row) => [row.repeat, row.doneAsOf]))).toEqual({
    daily: null,
    weekly: march(3),
    monthly: march(3),
  });
});

test('it counts for everyone who signed on, and their devices hear of it', async ({
  server,
  org,
  form,
}) => {
  const { admin, supervisor, worker, colleague, team } = org;
  const assignment = await assign(admin, form, {
    teamIds: [team.id],
    userIds: [colleague.id, admin.id, worker.id],
  });
  const workerHas = await openPuller(server, worker);
  expect(await workerHas(assignedFormsFeed)).toMatchObject([
    { lastSubmittedAt: null, doneAsOf: null },
    { lastSubmittedAt: null, doneAsOf: null },
  ]);

  const signer = async (userId) => ({
    userId,
    name: 'Typed',
    signature: await colleague.upload(await makeImage()),
  });
  const crew = await Promise.all([worker.id, colleague.id, null].map(signer));
  const { id } = await submit(colleague, form, { crew }, on(2));
  const done = { lastSubmittedAt: noon(2), doneAsOf: march(2) };
  expect(await workerHas(assignedFormsFeed)).toMatchObject([done, done]);
  const today = { ...assignment, start: march(2) };
  expect(await list(admin, listDutiesInPeriod, today)).toMatchObject([
    { name: admin.name, state: 'open' },
    { name: colleague.name, submission: { id } },
    { name: worker.name, submission: { id, userId: colleague.id } },
  ]);
  expect(await list(supervisor, listDutiesInPeriod, today)).toMatchObject([
    { name: worker.name, state: 'done', submission: { id: null } },
  ]);
  expect(await refusal(supervisor.call(endAssignment, { params: assignment }))).toMatchObject({
    status: 403,
  });
});

test('a device hears of a form that counts for an assignment from a restored backup', async ({
  server,
  org,
  form,
}) => {
  const { admin, worker } = org;
  const { id } = await assign(admin, form, { userIds: [worker.id] });
  await server.sql(
    `begin;
     create temporary table dumped on commit drop as
       select * from assignment_stints where assignment_id = '${id}';
     delete from assignment_stints where assignment_id = '${id}';
     update dumped set xid = '9000000000000';
     insert into assignment_stints table dumped;
     commit`,
  );
  const workerHas = await openPuller(server, worker);
  expect(await workerHas(assignedFormsFeed)).toMatchObject([{ doneAsOf: null }]);
  await submit(worker, form, {}, on(2));
  expect(await workerHas(assignedFormsFeed)).toMatchObject([{ doneAsOf: march(2) }]);
});

test('nothing is due while the form is retired, or after the end', async ({
  server,
  org,
  form,
}) => {
  const { admin, supervisor, worker } = org;
  const assignment = await assign(supervisor, form, { userIds: [worker.id] });
  const workerHas = await openPuller(server, worker);
  const retire = (retired) => admin.call(fileTemplate, { params: form, body: { retired } });
  server.clock.set(noon(3));
  await retire(true);
  expect(await workerHas(assignedFormsFeed)).toEqual([]);
  expect((await refusal(assign(supervisor, form, { userIds: [worker.id] }))).fields).toHaveProperty(
    'templateId',
  );
  server.clock.set(noon(4));
  await retire(false);
  expect(await workerHas(assignedFormsFeed)).toHaveLength(1);

  for (const day of [5, 6]) {
    server.clock.set(noon(day));
    await submit(worker, form, {}, on(day));
    expect(await supervisor.call(endAssignment, { params: assignment })).toMatchObject({
      endedOn: march(5),
    });
  }
  expect(await workerHas(assignedFormsFeed)).toEqual([]);
  expect(await figures(supervisor, assignment)).toBe('5: 1/1, 4: 0/1, 3: 0/0, 2: 0/1');
  expect(
    await server.sql('select action from history where record_id = $1 order by id', assignment.id),
  ).toEqual([{ action: 'created' }, { action: 'ended' }]);
});

test('a one-off needs a form made after it, and stays current until that comes', async ({
  server,
  org,
  form,
}) => {
  const { supervisor, worker, colleague, team } = org;
  await submit(worker, form, {}, { submittedAt: '2020-03-02T19:00:00Z' });
  const once = await assign(supervisor, form, {
    teamIds: [team.id],
    repeat: 'once',
    dueOn: march(3),
  });
  const listed = (status) => list(supervisor, listAssignments, {}, { status });
  expect(await listed('current')).toMatchObject([{ latest: { due: 1, open: 1 } }]);
  server.clock.set(noon(5));
  await setMembers(org, worker, colleague);
  expect(await listed('current')).toMatchObject([{ latest: { due: 1, missed: 1 } }]);

  const { id } = await submit(worker, form, {}, on(5));
  expect([await listed('current'), await listed('past')]).toMatchObject([[], [{ id: once.id }]]);
  expect(await list(supervisor, listDutiesInPeriod, { ...once, start: march(2) })).toMatchObject([
    { doneOn: march(5), submission: { id } },
  ]);
});

test('an overdue one-off is owed again when its form is restored', async ({
  server,
  org,
  form,
}) => {
  const { admin, worker } = org;
  const once = await assign(admin, form, { userIds: [worker.id], repeat: 'once', dueOn: march(3) });
  server.clock.set(noon(5));
  for (const retired of [true, false])
    await admin.call(fileTemplate, { params: form, body: { ...form, retired } });
  expect(await (await openPuller(server, worker))(assignedFormsFeed)).toHaveLength(1);
  server.clock.set(noon(6));
  await submit(worker, form, {}, on(6));
  expect(await figures(admin, once)).toBe('2: 1/1');
});

test('an assignment ends with its last team, unless it also names people', async ({
  org: { admin, colleague, team },
  form,
}) => {
  await assign(admin, form, { teamIds: [team.id] });
  const { id } = await assign(admin, form, {
    teamIds: [team.id],
    userIds: [colleague.id],
    repeat: 'weekly',
  });
  await admin.call(deleteTeam, { params: team });
  expect(await list(admin, listAssignments, undefined, { status: 'current' })).toMatchObject([
    { id },
  ]);
});

test('nobody is given a form twice for the same days', async ({
  org: { admin, supervisor, worker, team },
  form,
}) => {
  const forDays = (by, ...weekdays) => assign(by, form, { teamIds: [team.id], weekdays });
  const first = await forDays(admin, 1, 2);
  await forDays(supervisor, 6);
  expect((await refusal(forDays(supervisor, 2, 3))).status).toBe(409);
  expect((await refusal(assign(admin, form, { userIds: [worker.id] }))).status).toBe(409);
  await admin.call(endAssignment, { params: first });
  expect((await forDays(supervisor, 2, 3)).weekdays).toEqual([2, 3]);
});

test('assigning is safe to repeat, and bad terms are refused on their field', async ({
  server,
  org,
  form,
}) => {
  const { supervisor, worker, colleague } = org;
  const [id, userIds] = [randomUUID(), [worker.id]];
  const send = (body = {}) => assign(supervisor, form, { userIds, ...body }, id);
  const [first, second] = await Promise.all([send(), send()]);
  server.clock.set(noon(3));
  expect([second, await send()]).toEqual([first, first]);
  expect(await refusal(send({ repeat: 'weekly' }))).toMatchObject({ status: 409 });

  for (const [name, body] of [
    ['userIds', { userIds: [] }],
    ['userIds', { userIds: [colleague.id] }],
    ['teamIds', { teamIds: [randomUUID()] }],
    ['weekdays', { weekdays: [] }],
    ['startsOn', { startsOn: march(2) }],
    ['dueOn', { repeat: 'once' }],
    ['dueOn', { repeat: 'once', dueOn: march(2) }],
  ]) {
    const { fields } = await refusal(assign(supervisor, form, { userIds, ...body }));
    expect(Object.keys(fields)).toEqual([name]);
  }
});

test('every list of figures pages through all of its rows', async ({ server, org, form }) => {
  const people = await Promise.all(
    Array.from({ length: 27 }, (_, n) => org.addPerson('worker', `Person ${n}`, null)),
  );
  const { id } = await assign(org.admin, form, { userIds: people.map(({ id }) => id) });
  server.clock.set(noon(28));
  const params = { id, start: march(5), userId: people[0].id };
  for (const endpoint of [
    listAssignmentPeriods,
    listDutiesInPeriod,
    listAssignees,
    listDutiesOfPerson,
  ]) {
    const first = await org.admin.call(endpoint, { params, query: {} });
    const last = await org.admin.call(endpoint, { params, query: { cursor: first.nextCursor } });
    expect([first.items.length, last.items.length, last.nextCursor]).toEqual([25, 2, null]);
    expect(new Set([...first.items, ...last.items].map(({ id }) => id)).size).toBe(27);
  }
});
