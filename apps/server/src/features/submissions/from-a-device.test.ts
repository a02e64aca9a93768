// The app's own drafts and outbox, without its screens, against the real server.
import { randomUUID } from 'node:crypto';
import { getSubmission, listSubmissions, MB } from '@safety/contract';
import { NotSaved, outbox, setAside } from '@safety/sync';
import { makeImage } from '@safety/testing/files';
import { field, publishTemplate } from '@safety/testing/forms';
import { test as base } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect, vi } from 'vitest';
import { DraftForm } from '../../../../client/src/features/submissions/drafts/draft-form';
import { DraftKeeper } from '../../../../client/src/features/submissions/drafts/draft-keeper';
import {
  blankDraft,
  drafts,
  readDraft,
  reopenAsDraft,
} from '../../../../client/src/features/submissions/drafts/stored-drafts';
import { submissionsOffline } from '../../../../client/src/features/submissions/offline';

// The rest of that feature is screens, which Node cannot load.
vi.mock(
  '../../../../client/src/features/templates',
  () => import('../../../../client/src/features/templates/form-state'),
);

const fields = [
  field('note', 'text'),
  field('height', 'number'),
  field('site', 'select', { options: ['Yard', 'Shop'] }),
  field('worker', 'signature'),
  field('foreman', 'signature'),
  field('photo', 'photo'),
];

let lock = Promise.resolve();
const tabs = { exclusively: (_, work) => (lock = lock.then(work, work)) };

const test = base.extend({
  template: async ({ org }, use) => use(await publishTemplate(org.admin, { fields })),
  open: ({ server, org }, use) =>
    use((options, person = org.worker) =>
      openDevice(server, person, [submissionsOffline], options),
    ),
  arrived: ({ org: { admin } }, use) =>
    use(async () => {
      const { items } = await admin.call(listSubmissions, { query: {} });
      return Promise.all(items.map((params) => admin.call(getSubmission, { params })));
    }),
});

async function start({ sync }, template, answers = {}, decimalMark = '.') {
  const draft = await blankDraft(sync, template, { id: randomUUID(), assetId: null, decimalMark });
  const form = new DraftForm(new DraftKeeper(sync, tabs, template, draft));
  for (const answer of Object.entries(answers)) form.answer(...answer);
  await expect.poll(() => form.keeper.hasUnsavedEdits).toBe(false);
  return form;
}

async function resume({ sync }, id) {
  const { template, draft } = await readDraft(sync.store, id);
  return new DraftForm(new DraftKeeper(sync, tabs, template, draft));
}

const idOf = (form) => form.keeper.draft.id;
const addImage = async ({ sync }) =>
  (await sync.files.add(await makeImage('png'), 'image/png', MB)).key;

test('Submit tapped twice, a lost answer, a portal and a killed app still make one submission', async ({
  open,
  template,
  arrived,
}) => {
  const device = await open({ network: networks.losesAnswers });
  const form = await start(device, template, { note: 'Once' });
  await Promise.all([form.submit(), form.submit()]);
  for (const network of [networks.losesAnswers, networks.portal(200), networks.portal(401)]) {
    device.network = network;
    await device.sync.syncNow();
    expect(device.sync.store.rows(outbox)).toMatchObject([{ failure: null }]);
  }
  await device.kill();

  const { sync } = await open({ storage: device.storage });
  await sync.syncNow();
  expect([sync.store.rows(outbox), await sync.store.read(drafts)]).toEqual([[], []]);
  expect(await arrived()).toMatchObject([{ values: { note: 'Once' } }]);
});

test('a form that has lost its file fails alone, and reopens with its answers', async ({
  open,
  template,
  arrived,
}) => {
  const device = await open({ network: networks.down });
  const photo = await addImage(device);
  for (const answers of [{ note: 'A' }, { note: 'B', height: '1.234', photo }, { note: 'C' }]) {
    await (await start(device, template, answers)).submit();
  }
  device.storage.files.delete(photo);
  device.network = networks.good;
  await expect.poll(() => device.sync.syncNow().then(arrived)).toHaveLength(2);
  const [failed] = device.sync.store.rows(outbox);
  expect(failed.failure.code).toBe('file_lost');

  const again = await resume(device, await reopenAsDraft(device.sync, failed, ','));
  again.answer('photo', null);
  await again.submit();
  await device.sync.syncNow();
  expect((await arrived()).map(({ values }) => values)).toContainEqual({
    note: 'B',
    height: 1.234,
  });
  expect(device.sync.store.rows(outbox)).toEqual([]);
});

test('two signatures, a photo still on its way to the disk, and Submit at once: all arrive', async ({
  open,
  template,
  arrived,
}) => {
  const device = await open({ network: networks.down });
  const form = await start(device, template);
  form.answer('worker', await addImage(device));
  form.answer('foreman', await addImage(device));
  form
    .pickerHost('values.photo')
    .onAdding(addImage(device).then((key) => form.answer('photo', key)));
  await form.submit();
  device.network = networks.good;
  await expect.poll(() => device.sync.syncNow().then(arrived)).toHaveLength(1);
  const [{ values }] = await arrived();
  expect(Object.values(values).sort()).toEqual([...device.storage.files.keys()].sort());
  expect(Object.keys(values)).toHaveLength(3);
});

test('killed with the camera open, the draft reopens with its answers and expects the photo', async ({
  open,
  template,
}) => {
  const device = await open();
  const form = await start(device, template, {}, ',');
  for (const answer of Object.entries({ note: 'Bent rung', height: '2,5', site: 'Yard' }))
    form.answer(...answer);
  await form.pickerHost('values.photo').leaveFor(() => device.kill());

  const again = await resume(await open({ storage: device.storage }), idOf(form));
  expect(['note', 'height', 'site'].map((key) => again.field(key).value)).toEqual([
    'Bent rung',
    2.5,
    'Yard',
  ]);
  expect(
    ['values.photo', 'attachments'].map((path) => again.pickerHost(path).wasInterrupted()),
  ).toEqual([true, false]);
});

test('a corrupt draft is set aside, and the others open', async ({ open, template }) => {
  const device = await open();
  const [bad, good] = [
    await start(device, template, { note: 'A' }),
    await start(device, template, { note: 'B' }),
  ];
  await device.kill();
  device.storage.tables.get(drafts.table).set(idOf(bad), '{"values":');
  const again = await open({ storage: device.storage });
  expect((await resume(again, idOf(good))).field('note').answer).toBe('B');
  expect(await again.sync.store.read(setAside)).toMatchObject([{ json: '{"values":' }]);
});

test('a draft keeps its version across a sign-out, and the next version is not prefilled with a dropped option', async ({
  org,
  open,
  template,
  arrived,
}) => {
  const device = await open();
  const draft = await start(device, template, { site: 'Yard' });
  const next = await publishTemplate(org.admin, {
    ...template,
    fields: [
      field('site', 'select', { options: ['Shop'] }),
      field('why', 'text', { required: true }),
    ],
  });
  await device.sync.close('own work');

  const again = await open({ storage: device.storage });
  expect(await (await resume(again, idOf(draft))).submit()).toBe(true);
  await again.sync.syncNow();
  expect(await arrived()).toMatchObject([{ templateVersion: 1, values: { site: 'Yard' } }]);
  expect((await start(again, next)).field('site')).toMatchObject({
    answer: null,
    remembered: false,
  });
});

test('choices are remembered offline and on another device, and opening a form leaves no draft', async ({
  open,
  template,
  arrived,
}) => {
  const device = await open({ network: networks.down });
  await (await start(device, template, { site: 'Shop', note: 'Private' })).submit();
  const second = await start(device, template);
  expect(second.keeper.draft.values).toEqual({ site: 'Shop' });
  expect(await device.sync.store.read(drafts)).toEqual([]);

  device.network = networks.good;
  await expect.poll(() => device.sync.syncNow().then(arrived)).toHaveLength(1);
  const other = await open();
  await other.sync.pull();
  const third = await start(other, template);
  expect(third.field('site')).toMatchObject({ answer: 'Shop', remembered: true });
  third.answer('site', 'Shop');
  expect(third.field('site').remembered).toBe(false);
});

test('on a full disk nothing is queued, and the answers stay until there is room', async ({
  open,
  template,
  arrived,
}) => {
  const device = await open();
  const form = await start(device, template, { note: 'Before' });
  device.storage.full = true;
  form.answer('note', 'After');
  await expect(form.submit()).rejects.toThrow(NotSaved);
  expect(form.keeper).toMatchObject({ failed: true, standing: 'stored', hasUnsavedEdits: true });
  expect(device.sync.store.rows(outbox)).toEqual([]);

  device.storage.full = false;
  await form.submit();
  await expect.poll(arrived).toMatchObject([{ values: { note: 'After' } }]);
});

test("two tabs that hear nothing of each other keep each other's answers, and a submitted draft stays gone", async ({
  open,
  template,
  arrived,
}) => {
  const tab = await open();
  const here = await start(tab, template, { site: 'Yard' });
  const otherTab = await open({ storage: tab.storage });
  const there = await resume(otherTab, idOf(here));
  here.answer('note', 'From here');
  there.answer('height', '3');
  await there.keeper.save();
  await here.submit();
  await expect
    .poll(arrived)
    .toMatchObject([{ values: { site: 'Yard', note: 'From here', height: 3 } }]);

  there.answer('note', 'Too late');
  expect(await there.submit()).toBe(false);
  expect(tab.storage.tables.get(drafts.table).size).toBe(0);
  const copy = await resume(otherTab, await there.keeper.saveAsNew());
  expect(copy.field('note').answer).toBe('Too late');
  expect(idOf(copy)).not.toBe(idOf(here));
});

test('typing and saving give a new state only to the fields that change', async ({ org, open }) => {
  const many = Array.from({ length: 499 }, (_, n) => field(`n${n}`, 'number'));
  const template = await publishTemplate(org.admin, {
    fields: [...many, field('double', 'calc', { formula: 'n7 * 2' })],
  });
  const form = await start(await open(), template, { n1: '1' });
  const before = template.fields.map(({ key }) => [key, form.field(key)]);
  form.answer('n7', '4');
  await form.keeper.save();
  expect(before.filter(([key, state]) => form.field(key) !== state).map(([key]) => key)).toEqual([
    'n7',
    'double',
  ]);
});
