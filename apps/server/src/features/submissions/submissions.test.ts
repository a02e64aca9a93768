import {
  createSubmission,
  getChanges,
  getFileInfo,
  getSubmission,
  listSubmissions,
  SUBMISSIONS_ON_DEVICE,
} from '@safety/contract';
import { saveAsset } from '@safety/testing/assets';
import { makeImage, makePdf } from '@safety/testing/files';
import { field, publishTemplate, submissionOf, submit } from '@safety/testing/forms';
import { refusal, test as base } from '@safety/testing/server-test';
import { expect } from 'vitest';

const fields = [
  field('load_kg', 'number'),
  field('legs', 'number'),
  field('perLeg', 'calc', { formula: 'load_kg ÷ legs' }),
  field('site', 'select', { options: ['Yard', 'Shop'] }),
  field('photo', 'photo'),
];
const test = base.extend({
  template: async ({ org }, use) => use(await publishTemplate(org.admin, { fields })),
});

const feedOf = async (person, name) =>
  (await person.call(getChanges, { query: {} })).changes
    .filter(({ feed }) => feed === name)
    .map(({ row }) => row);

test('the server checks the answers and does the calculations itself', async ({
  org,
  template,
}) => {
  const { id: assetId } = await saveAsset(org.admin);
  const stored = await submit(
    org.worker,
    template,
    { load_kg: 10, legs: 4, perLeg: 99 },
    { assetId },
  );
  expect(stored).toMatchObject({
    userId: org.worker.id,
    assetId,
    values: { load_kg: 10, legs: 4, perLeg: 2.5 },
  });
  expect(await org.supervisor.call(getSubmission, { params: stored })).toEqual(stored);

  expect(
    await refusal(submit(org.worker, template, { legs: '1,234', site: 'Roof' })),
  ).toMatchObject({
    status: 422,
    fields: {
      'values.legs': 'Enter a number, such as 1234.5.',
      'values.site': 'Choose one of the options.',
    },
  });
  expect((await refusal(submit(org.worker, template, { legs: [4] }))).fields).toHaveProperty([
    'values.legs',
  ]);
  expect((await refusal(submit(org.worker, { ...template, version: 2 }))).status).toBe(422);
});

test.for(['without files', 'with a photo'])(
  'sent many times at once %s, it is stored once; other content is a conflict',
  async (kind, { server, org, template }) => {
    const photo = kind === 'with a photo' ? await org.worker.upload(await makeImage()) : null;
    const body = submissionOf(
      template,
      { legs: 2, photo },
      { submittedAt: '2099-01-01T00:00:00Z' },
    );
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => org.worker.call(createSubmission, { body })),
    );
    for (const answer of answers) expect(answer).toEqual(answers[0]);
    expect(
      await server.sql('select action, actor_id from history where record_id = $1', body.id),
    ).toEqual([{ action: 'submitted', actor_id: org.worker.id }]);

    expect(
      (await refusal(submit(org.worker, template, { legs: 3, photo }, { id: body.id }))).status,
    ).toBe(409);
    expect((await refusal(org.admin.call(createSubmission, { body }))).status).toBe(409);
    await expect(server.sql(`update submissions set answers = '{}'`)).rejects.toThrow(
      'append-only',
    );
  },
);

test("a device's times are kept, but never later than the server's", async ({ org, template }) => {
  const times = (at) => ({ createdAt: at, submittedAt: at });
  const past = times('2026-01-01T10:00:00.000Z');
  expect(await submit(org.worker, template, {}, past)).toMatchObject(past);
  const fast = await submit(org.worker, template, {}, times('2099-01-01T00:00:00Z'));
  expect(fast).toMatchObject(times(fast.receivedAt));
});

test('an earlier version is still accepted, by its own rules and under its own title', async ({
  org,
  template,
}) => {
  const next = await publishTemplate(org.admin, {
    ...template,
    title: 'New',
    fields: [field('why', 'text', { required: true })],
  });
  expect(await submit(org.worker, template, { site: 'Yard' })).toMatchObject({
    templateVersion: 1,
    title: template.title,
  });
  expect((await refusal(submit(org.worker, next))).fields).toEqual({
    'values.why': 'This is required.',
  });
});

test('files follow the submission, and nothing is stored if one is missing or unfit', async ({
  org,
  template,
}) => {
  const photo = await org.worker.upload(await makeImage());
  const pdf = await org.worker.upload(await makePdf('Permit'));
  const read = (person, key) => person.call(getFileInfo, { params: { key } });
  expect((await refusal(submit(org.colleague, template, { photo }))).code).toBe('file_missing');
  expect((await refusal(submit(org.worker, template, { photo: pdf }))).fields).toHaveProperty([
    'values.photo',
  ]);
  expect((await org.admin.call(listSubmissions, { query: {} })).items).toEqual([]);
  expect((await refusal(read(org.supervisor, pdf))).status).toBe(404);

  await submit(org.worker, template, { photo }, { attachments: [pdf] });
  for (const key of [photo, pdf]) {
    expect((await read(org.supervisor, key)).key).toBe(key);
    expect((await refusal(read(org.colleague, key))).status).toBe(404);
  }
});

test("the latest choices become the person's own defaults, whenever they arrive", async ({
  org,
  template,
}) => {
  const on = (day) => ({ submittedAt: `2026-01-0${day}T10:00:00.000Z` });
  await submit(org.worker, template, { site: 'Yard' }, on(2));
  await submit(org.worker, template, { site: 'Shop', legs: 2 }, on(3));
  await submit(org.worker, template, { site: 'Yard' }, on(1));
  expect(await feedOf(org.worker, 'formDefaults')).toEqual([
    { id: template.id, values: { site: 'Shop' }, ...on(3) },
  ]);
  expect(await feedOf(org.supervisor, 'formDefaults')).toEqual([]);

  await submit(org.worker, template, {}, on(4));
  expect((await feedOf(org.worker, 'formDefaults'))[0].values).toEqual({});
});

test('the list pages through all, newest first, and a device gets only the latest', async ({
  org,
  template,
}) => {
  const saved = await Promise.all(
    Array.from({ length: SUBMISSIONS_ON_DEVICE + 10 }, (_, n) =>
      submit(org.worker, template, {}, { submittedAt: `2026-01-01T10:00:00.00${n % 7}Z` }),
    ),
  );
  const keyOf = ({ submittedAt, id }) => submittedAt + id;
  const newestFirst = saved.map(keyOf).sort().reverse();
  const listed = [];
  for (let cursor; cursor !== null;) {
    const page = await org.supervisor.call(listSubmissions, { query: { cursor } });
    listed.push(...page.items.map(keyOf));
    cursor = page.nextCursor;
  }
  expect(listed).toEqual(newestFirst);
  const until = '2026-01-01T10:00:00.001Z';
  expect((await org.worker.call(listSubmissions, { query: { until } })).items[0].submittedAt).toBe(
    until,
  );
  const onDevice = (await feedOf(org.worker, 'submissions')).map(keyOf).sort().reverse();
  expect(onDevice).toEqual(newestFirst.slice(0, SUBMISSIONS_ON_DEVICE));
});
