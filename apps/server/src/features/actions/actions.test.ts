import { randomUUID } from 'node:crypto';
import {
  assignAction,
  closeAction,
  completeAction,
  createSubmission,
  createUser,
  getAction,
  getAsset,
  getFileInfo,
  getSubmission,
  listActionEvents,
  listActions,
  openAction,
  putPlan,
  putSite,
  returnAssetToService,
  sendActionBack,
  updateUser,
} from '@safety/contract';
import { addDays, dateIn, HOUR, later, startOfDay } from '@safety/domain';
import {
  actionInput,
  actionsOf,
  CHECKS,
  completionOf,
  fail,
  openByHand,
  reportDone,
} from '@safety/testing/actions';
import { returnInput, saveAsset, takeOutOfService } from '@safety/testing/assets';
import { makeImage } from '@safety/testing/files';
import { field, publishTemplate, submissionOf, submit } from '@safety/testing/forms';
import { test as base, refusal } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { chaseRounds } from './chase';

const test = base.extend({
  form: async ({ org }, use) => use(await publishTemplate(org.admin, { fields: CHECKS })),
  day: ({ org, server }, use) => {
    server.clock.set(server.clock.now());
    const today = dateIn(org.timeZone, server.clock.now());
    return use((n) => addDays(today, n));
  },
  /** The subjects of a person's mails since they were last asked for, invitations aside. */
  mailsTo: ({ server }, use) =>
    use(async ({ email }) => {
      const jobs = () => server.sql('select from graphile_worker.jobs');
      await expect.poll(jobs, { timeout: 20_000 }).toEqual([]);
      const mails = server.mailbox.unread.filter((mail) => mail.to === email && !mail.seen);
      for (const mail of mails) mail.seen = true;
      return mails.map(({ subject }) => subject).filter((subject) => !/invitation/.test(subject));
    }),
});

const step = (person, endpoint, { id }, body = {}) =>
  person.call(endpoint, { params: { id }, body });
const read = (person, { id }) => person.call(getAction, { params: { id } });
const timeline = async (person, { id }) =>
  (await person.call(listActionEvents, { params: { id }, query: {} })).items.reverse();
const isStopped = async ({ admin }, { id }) =>
  (await admin.call(getAsset, { params: { id } })).outOfService;
const wrongFields = async (call) => Object.keys((await refusal(call)).fields);

test('each failed check opens one action on any plan, however often the form is sent', async ({
  org: { admin, supervisor, worker },
  form,
  day,
  mailsTo,
}) => {
  await admin.call(putPlan, { body: { plan: 'free', planActive: true } });
  const photo = await worker.upload(await makeImage());
  const body = submissionOf(form, { brakes: fail('Soft', photo), horn: fail('Silent') });
  await Promise.all([1, 2, 3, 4].map(() => worker.call(createSubmission, { body })));
  await submit(worker, form, { brakes: { result: 'pass' } });

  const shared = { ownerId: supervisor.id, submissionId: body.id, assetId: null, state: 'open' };
  expect(await actionsOf(admin)).toMatchObject([
    { ...shared, title: 'Brakes', note: 'Soft', photoKey: photo, critical: true, dueOn: day(1) },
    { ...shared, title: 'Horn', note: 'Silent', photoKey: null, critical: false, dueOn: day(7) },
  ]);
  expect(await mailsTo(supervisor)).toEqual(['Action for you: Brakes and 1 more']);
});

test('a refused form opens nothing, and with no supervisor an admin gets the action', async ({
  org: { admin, colleague },
  form,
}) => {
  await refusal(submit(colleague, form, { horn: fail('Silent', randomUUID()) }));
  for (const person of [colleague, admin]) await submit(person, form, { horn: fail() });
  expect((await actionsOf(admin)).map(({ ownerId }) => ownerId)).toEqual([admin.id, admin.id]);
});

test('a form that fails 4,000 checks opens them all, with one stop', async ({ org, server }) => {
  const keys = Array.from({ length: 20 }, (_, index) => `c${index}`);
  const columns = keys.map((key) => field(key, 'check', { critical: true }));
  const fields = [field('rows', 'group', { fields: columns })];
  const rows = Array(200).fill(Object.fromEntries(keys.map((key) => [key, fail()])));
  const { id: assetId } = await saveAsset(org.admin);
  await submit(org.worker, await publishTemplate(org.admin, { fields }), { rows }, { assetId });
  expect(await server.sql('select from actions where asset_id = $1', assetId)).toHaveLength(4000);
  expect(await server.sql('select reason from asset_stops where asset_id = $1', assetId)).toEqual([
    { reason: expect.stringMatching(/^Failed critical checks: rows 1: c0; .{0,1950}\d+ more$/) },
  ]);
  const first = await org.admin.call(listActions, { query: {} });
  const second = await actionsOf(org.admin, { cursor: first.nextCursor });
  expect(new Set([...first.items, ...second].map(({ id }) => id)).size).toBe(50);
});

test('an owner reads the note and photo but not the form, and only while they own it', async ({
  org: { supervisor, worker, colleague },
  form,
  mailsTo,
}) => {
  const key = await worker.upload(await makeImage());
  const { id } = await submit(worker, form, { horn: fail('Silent', key) });
  const [action] = await actionsOf(worker);
  expect(await refusal(reportDone(worker, action))).toMatchObject({ status: 403 });
  await step(supervisor, assignAction, action, { ownerId: colleague.id });
  expect(await mailsTo(colleague)).toEqual(['Action for you: Horn']);
  expect(await read(colleague, action)).toMatchObject({ note: 'Silent', photoKey: key });
  await colleague.call(getFileInfo, { params: { key } });
  await refusal(colleague.call(getSubmission, { params: { id } }));

  await step(supervisor, assignAction, action, { ownerId: worker.id });
  await refusal(read(colleague, action));
  await refusal(colleague.call(getFileInfo, { params: { key } }));
});

test('a repeated completion does not complete an action that was sent back', async ({
  org: { supervisor, worker },
  mailsTo,
}) => {
  const action = await openByHand(supervisor, worker);
  const completion = completionOf(action, { round: undefined });
  await Promise.all([1, 2, 3].map(() => worker.call(completeAction, completion)));
  expect(await mailsTo(supervisor)).toEqual(['Ready to close: Repaint the walkway']);
  const sentBack = await step(supervisor, sendActionBack, action, { note: 'Second coat' });
  await worker.call(completeAction, completion);
  await reportDone(worker, action, { note: 'From my other phone' });
  expect(await read(worker, action)).toMatchObject({
    state: 'open',
    sentBackReason: 'Second coat',
  });
  expect(await mailsTo(worker)).toContain('Sent back: Repaint the walkway');

  await reportDone(worker, sentBack, { note: 'Painted twice' });
  expect(await refusal(step(supervisor, closeAction, action, { round: 1 }))).toMatchObject({
    status: 409,
  });
  await step(supervisor, closeAction, action, { round: 2 });
  expect((await timeline(worker, action)).map(({ kind, note }) => [kind, note])).toEqual([
    ['opened', undefined],
    ['completed', 'Painted'],
    ['reopened', 'Second coat'],
    ['overtaken', 'From my other phone'],
    ['completed', 'Painted twice'],
    ['closed', ''],
  ]);
});

test('opening by hand is safe to repeat, and what cannot be stored names its field', async ({
  org: { admin, supervisor, worker },
  server,
  day,
}) => {
  const other = await server.createOrg();
  const unreachable = await admin.call(createUser, {
    body: { name: 'Noor', role: 'worker', email: null },
  });
  for (const wrong of [
    { ownerId: other.worker.id },
    { ownerId: unreachable.id },
    { assetId: (await saveAsset(other.admin)).id },
    { siteId: randomUUID() },
    { dueOn: day(-1) },
  ]) {
    expect(await wrongFields(openByHand(supervisor, worker, wrong))).toEqual(Object.keys(wrong));
  }
  const input = actionInput(worker);
  await Promise.all([1, 2].map(() => supervisor.call(openAction, input)));
  expect(await refusal(admin.call(openAction, input))).toMatchObject({ status: 409 });
  expect(await actionsOf(worker)).toHaveLength(1);
  expect(await wrongFields(step(supervisor, closeAction, input.body))).toEqual(['note']);
});

test('the list puts what is due first, and filters', async ({ org, server, day }) => {
  const { admin, worker, colleague } = org;
  const { id: assetId } = await saveAsset(admin);
  const { id: siteId } = await step(admin, putSite, { id: randomUUID() }, { name: 'Yard' });
  const shut = await openByHand(admin, worker, { title: 'shut', dueOn: day(0) });
  await step(admin, closeAction, shut, { note: 'A duplicate' });
  await openByHand(admin, colleague, { title: 'today', dueOn: day(1), siteId });
  await openByHand(admin, worker, { title: 'late', dueOn: day(0), assetId });
  server.clock.set(startOfDay(org.timeZone, day(1)));
  for (const [query, titles] of [
    [{}, ['late', 'today', 'shut']],
    [{ overdue: 'true' }, ['late']],
    [{ state: 'closed' }, ['shut']],
    [{ ownerId: worker.id }, ['late', 'shut']],
    [{ assetId }, ['late']],
    [{ siteId }, ['today']],
    [{ from: day(1) }, []],
  ]) {
    expect((await actionsOf(admin, query)).map(({ title }) => title)).toEqual(titles);
  }
});

test('an overdue action is chased once a step: the owner, then the supervisor too', async ({
  org: { admin, supervisor, worker, timeZone },
  server,
  day,
  mailsTo,
}) => {
  const action = await openByHand(supervisor, worker, { title: 'Pit', dueOn: day(1) });
  await openByHand(supervisor, supervisor, { title: 'Gate', dueOn: day(11) });
  async function mailsOn(n, hour = 9) {
    server.clock.set(later(startOfDay(timeZone, day(n)), hour * HOUR));
    await Promise.all([1, 2].map(() => chaseRounds.run(server.services)));
    return Promise.all([worker, supervisor, admin].map(mailsTo));
  }
  expect(await mailsOn(1)).toEqual([['Action for you: Pit'], [], []]);
  expect(await mailsOn(2, 3)).toEqual([[], [], []]);
  expect(await mailsOn(2)).toEqual([['Overdue: Pit'], [], []]);
  expect(await mailsOn(3)).toEqual([[], [], []]);
  expect(await mailsOn(4)).toEqual([['Overdue: Pit'], ['Still overdue: Pit'], []]);
  expect(await mailsOn(10)).toEqual([[], [], []]);
  expect(await mailsOn(12)).toEqual([
    ['Overdue: Pit'],
    expect.arrayContaining(['Overdue: Gate', 'Still overdue: Pit']),
    [],
  ]);
  await reportDone(supervisor, action);
  expect(await mailsOn(20)).toEqual([[], ['Overdue: Gate'], ['Still overdue: Gate']]);
});

test("a deactivated owner's actions go to their supervisor, and then to an admin", async ({
  org: { admin, supervisor, worker },
  form,
  mailsTo,
}) => {
  const action = await openByHand(supervisor, worker);
  await step(admin, updateUser, worker, { active: false });
  expect(await read(admin, action)).toMatchObject({ ownerId: supervisor.id });
  expect(await mailsTo(supervisor)).toEqual(['Action for you: Repaint the walkway']);

  await step(admin, updateUser, supervisor, { role: 'worker' });
  expect(await read(admin, action)).toMatchObject({
    ownerId: supervisor.id,
    supervisorId: admin.id,
  });
  await submit(admin, form, { horn: fail() });
  const [other] = await actionsOf(admin);
  await Promise.allSettled([
    step(admin, updateUser, supervisor, { active: false }),
    step(admin, assignAction, other, { ownerId: supervisor.id }),
  ]);
  expect((await actionsOf(admin)).map(({ ownerId }) => ownerId)).toEqual([admin.id, admin.id]);
});

test('what a leaver completed stays theirs, unless it is sent back', async ({
  org: { admin, supervisor, worker },
}) => {
  const action = await openByHand(supervisor, worker);
  await reportDone(worker, action);
  await step(admin, updateUser, worker, { active: false });
  const { ownerId, round } = await read(admin, action);
  expect(ownerId).toBe(worker.id);
  await step(supervisor, sendActionBack, action, { note: 'Still worn', round });
  expect(await read(admin, action)).toMatchObject({ state: 'open', ownerId: supervisor.id });
});

test("a form may name a retired asset, but not an unknown one or another organization's", async ({
  org: { admin, worker },
  server,
  form,
}) => {
  const foreign = await saveAsset((await server.createOrg()).admin);
  for (const assetId of [foreign.id, randomUUID()]) {
    expect(await wrongFields(submit(worker, form, {}, { assetId }))).toEqual(['assetId']);
  }
  const { id: assetId } = await saveAsset(admin, { retired: true });
  expect(await submit(worker, form, {}, { assetId })).toMatchObject({ assetId });
});

test('through the plain API a failed critical check stops the asset, once', async ({
  org,
  server,
  form,
}) => {
  const asset = await saveAsset(org.admin);
  const link = { assetId: asset.id };
  await submit(org.worker, form, { horn: fail() }, link);
  expect(await isStopped(org, asset)).toBe(false);

  const { id } = await submit(org.worker, form, { brakes: fail('Private') }, link);
  await submit(org.worker, form, { brakes: { result: 'pass' } }, link);
  await saveAsset(org.admin, { ...asset, name: 'Edited from an old copy' });
  expect(await isStopped(org, asset)).toBe(true);
  const stop = await takeOutOfService(org.worker, asset, { submissionId: id });
  expect(stop).toMatchObject({ id, reason: 'Failed critical check: Brakes' });

  const late = submissionOf(form, { brakes: fail() }, link);
  const early = await takeOutOfService(org.worker, asset, { submissionId: late.id });
  await org.supervisor.call(returnAssetToService, returnInput(stop, early));
  await org.worker.call(createSubmission, { body: late });
  expect(await isStopped(org, asset)).toBe(false);
  expect(await server.sql('select from alerts where org_id = $1', org.id)).toHaveLength(2);
});
