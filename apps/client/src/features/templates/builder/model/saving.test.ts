import { randomUUID } from 'node:crypto';
import {
  discardTemplateDraft,
  fileTemplate,
  getTemplate,
  getTemplateDraft,
  getWorkbench,
  listEarlierWork,
  listTemplates,
  publishTemplateDraft,
} from '@safety/contract';
import { field, publishTemplate } from '@safety/testing/forms';
import { refusal, test } from '@safety/testing/server-test';
import { networks, openDevice } from '@safety/testing/test-device';
import { expect } from 'vitest';
import { DraftSaver } from './draft-saver';
import { unsentWork } from './unsent';

/** The builder's saver, on a device of its own. */
async function openBuilder(server, admin, template, storage) {
  const device = await openDevice(server, admin, [], { storage });
  const bench = await admin.call(getWorkbench, { params: template });
  const [unsent] = await device.sync.store.read(unsentWork);
  const saver = new DraftSaver(device.sync, template.id, '.', { bench, unsent });
  const call = (endpoint, body) => {
    const { draftId, baseVersion, content } = saver.state;
    const write = { ...template, title: content.title, draftId, baseVersion, ...body };
    return admin.call(endpoint, { params: { id: template.id, draftId }, body: body && write });
  };
  return {
    device,
    saver,
    publish: (changes = {}) => call(publishTemplateDraft, changes),
    discard: () => call(discardTemplateDraft),
    async retitle(title) {
      saver.change({ ...saver.state.content, title });
      await saver.flush();
      return saver.state.status;
    },
  };
}

const draftTitle = async (admin, params) =>
  (await admin.call(getWorkbench, { params })).draft?.content.title;
const earlier = async (admin, params) =>
  (await admin.call(listEarlierWork, { params, query: {} })).items;
const setAside = async (admin, params) =>
  (await earlier(admin, params)).filter(({ version }) => !version).map(({ title }) => title);

test('work is a draft until it is published, and publishing is safe to repeat', async ({
  server,
  org: { admin, worker },
}) => {
  const tasks = field('tasks', 'group', { fields: [field('task', 'text')] });
  const first = await publishTemplate(admin, { fields: [tasks] });
  const builder = await openBuilder(server, admin, first);
  await builder.retitle('Ladder');
  expect(await builder.retitle('Ladder check')).toBe('saved');
  expect(await worker.call(getTemplate, { params: first, query: {} })).toEqual(first);

  const refused = await refusal(builder.publish({ fields: [field('a', 'select')] }));
  expect(refused.fields).toEqual({ 'fields.0.options': 'Give at least one option.' });
  const fields = [field('notes', 'text')];
  const twice = await Promise.all([builder.publish({ fields }), builder.publish({ fields })]);
  expect(twice).toMatchObject([{ version: 2 }, { version: 2 }]);
  await builder.saver.refresh();
  expect(builder.saver.state).toMatchObject({ draftId: null, baseVersion: 2, edited: false });
  expect(builder.saver.state.bench.publishedKeys.sort()).toEqual(['notes', 'task', 'tasks']);
  expect(await earlier(admin, first)).toMatchObject([
    { version: 2, title: 'Ladder check', by: admin.name },
    { version: 1, title: first.title },
  ]);
});

test('a lost answer, no connection, a full disk and a killed app lose nothing', async ({
  server,
  org: { admin },
}) => {
  const template = await publishTemplate(admin);
  const { device, saver, retitle } = await openBuilder(server, admin, template);
  device.storage.full = true;
  expect(await retitle('On the server')).toBe('saved');
  device.network = networks.losesAnswers;
  expect(await retitle('Unanswered')).toBe('failed');
  expect(saver.state.kept).toBeUndefined();
  device.storage.full = false;
  device.network = networks.down;
  expect(await retitle('Offline')).toBe('failed');
  expect(saver.state.kept.title).toBe('Offline');
  await device.kill();

  const reopened = await openBuilder(server, admin, template, device.storage);
  expect(await reopened.saver.settle()).toBe(true);
  expect(await draftTitle(admin, template)).toBe('Offline');
  expect(await setAside(admin, template)).toEqual([]);
  expect(await reopened.device.sync.store.read(unsentWork)).toEqual([]);
});

test.for([
  ['mine', 'Second', 'First'],
  ['theirs', 'First', 'Second'],
])(
  'the second admin is told who was first, and keeps %s',
  async ([keep, open, aside], { server, org }) => {
    const { admin } = org;
    const template = await publishTemplate(admin);
    const first = await openBuilder(server, admin, template);
    const second = await openBuilder(
      server,
      await org.addPerson('admin', 'Bo Lindqvist'),
      template,
    );
    await first.retitle('First');
    expect(await second.retitle('Second')).toBe('clash');
    expect(second.saver.state.bench.draft.by).toBe(admin.name);

    await second.saver.resolve(keep);
    expect(second.saver.state).toMatchObject({ status: 'saved', content: { title: open } });
    expect(await draftTitle(admin, template)).toBe(open);
    expect(await setAside(admin, template)).toEqual([aside]);
    expect(await first.saver.settle()).toBe(keep === 'theirs');
    expect(first.saver.state.content.title).toBe('First');
  },
);

test('of two tabs that save at once one is told, and can neither publish nor discard', async ({
  server,
  org: { admin },
}) => {
  const template = await publishTemplate(admin);
  const one = await openBuilder(server, admin, template);
  await one.retitle('Begun');
  const tabs = [one, await openBuilder(server, admin, template)];
  const outcomes = await Promise.all(tabs.map((tab, index) => tab.retitle(`Tab ${index}`)));
  expect(outcomes.toSorted()).toEqual(['clash', 'saved']);
  const late = tabs[outcomes.indexOf('clash')];
  expect((await refusal(late.publish())).status).toBe(409);
  expect((await refusal(late.discard())).status).toBe(409);
});

test('a draft that another admin carries on, or discards, can be brought back', async ({
  server,
  org,
}) => {
  const { admin } = org;
  const template = await publishTemplate(admin);
  await (await openBuilder(server, admin, template)).retitle('Mine');
  const other = await openBuilder(server, await org.addPerson('admin', 'Bo Lindqvist'), template);
  await other.retitle('Carried on');
  await other.discard();
  expect(await setAside(admin, template)).toEqual(['Carried on', 'Mine']);

  const params = { id: template.id, draftId: (await earlier(admin, template))[1].id };
  const { saver } = await openBuilder(server, admin, template);
  await saver.restore((await admin.call(getTemplateDraft, { params })).content);
  expect(await draftTitle(admin, template)).toBe('Mine');
});

test('a version published meanwhile is replaced only knowingly', async ({ server, org }) => {
  const template = await publishTemplate(org.admin);
  const { saver, retitle, publish } = await openBuilder(server, org.admin, template);
  await publishTemplate(await org.addPerson('admin', 'Bo Lindqvist'), {
    ...template,
    title: 'Renamed',
  });
  expect(await retitle('Mine')).toBe('saved');
  expect((await refusal(publish())).status).toBe(409);
  await saver.refresh();
  expect(saver.state).toMatchObject({
    content: { title: 'Mine' },
    baseVersion: 1,
    bench: { published: { version: 2, title: 'Renamed', by: 'Bo Lindqvist' } },
  });
  expect(await publish({ baseVersion: 2 })).toMatchObject({ version: 3, title: 'Mine' });
});

test('a draft follows a rename, unless it has a title of its own', async ({ server, org }) => {
  const { admin } = org;
  const template = await publishTemplate(admin);
  const { saver } = await openBuilder(server, admin, template);
  saver.change({ ...saver.state.content, language: 'fr' });
  await saver.flush();
  await publishTemplate(admin, { ...template, title: 'Renamed' });

  const reopened = await openBuilder(server, admin, template);
  expect(reopened.saver.state).toMatchObject({
    content: { title: 'Renamed', language: 'fr' },
    baseVersion: 2,
  });
  await reopened.retitle('Mine');
  await publishTemplate(admin, { ...template, title: 'Renamed again' });
  expect(await draftTitle(admin, template)).toBe('Mine');
});

test('the list has every form, by its state', async ({ server, org: { admin } }) => {
  await (
    await openBuilder(server, admin, await publishTemplate(admin, { title: 'Échelle' }))
  ).retitle('x');
  await (await openBuilder(server, admin, { id: randomUUID() })).retitle('New');
  const dropped = await openBuilder(server, admin, { id: randomUUID() });
  await dropped.retitle('Dropped');
  await dropped.discard();
  await publishTemplate(admin, { title: 'Audit' });
  const old = await publishTemplate(admin, { title: 'Old' });
  await admin.call(fileTemplate, { params: old, body: { retired: true } });

  const list = async (query) =>
    (await admin.call(listTemplates, { query })).items.map(
      ({ title, state }) => `${title} ${state}`,
    );
  expect(await list({})).toEqual(['Audit published', 'Échelle published', 'New unpublished']);
  expect(await list({ show: 'drafts' })).toEqual(['Échelle published', 'New unpublished']);
  expect(await list({ show: 'retired' })).toEqual(['Dropped discarded', 'Old retired']);
  expect(await list({ search: 'echel' })).toEqual(['Échelle published']);
});
