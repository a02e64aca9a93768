import { randomUUID } from 'node:crypto';
import { fileFolder, fileTemplate, getTemplate } from '@safety/contract';
import { field, publishTemplate, submit } from '@safety/testing/forms';
import { refusal, test } from '@safety/testing/server-test';
import { expect } from 'vitest';

test('a change publishes the next version, and the earlier one stays as it was', async ({
  server,
  org,
}) => {
  const first = await publishTemplate(org.admin);
  const second = await publishTemplate(org.admin, { ...first, title: 'Ladder check' });
  const read = (version) => org.worker.call(getTemplate, { params: first, query: { version } });
  expect([first.version, second.version]).toEqual([1, 2]);
  expect([await read(1), await read()]).toEqual([first, second]);
  expect((await refusal(read(3))).status).toBe(404);
  await expect(server.sql(`update template_versions set title = ''`)).rejects.toThrow(
    'append-only',
  );
});

test('neither a repeat nor a move publishes anything', async ({ org: { admin } }) => {
  const first = await publishTemplate(admin);
  const fields = first.fields.map((each) => ({ ...each, options: null, formula: null }));
  expect((await publishTemplate(admin, { ...first, fields })).version).toBe(1);
  const moved = await publishTemplate(admin, { ...first, folderId: undefined });
  expect(moved.folderId).not.toBe(first.folderId);
  expect(await admin.call(getTemplate, { params: first, query: {} })).toEqual({
    ...moved,
    version: 1,
  });
});

test('changes made at the same moment each get a version', async ({ org: { admin } }) => {
  const first = await publishTemplate(admin);
  const all = await Promise.all(
    ['A', 'B', 'C'].map((title) => publishTemplate(admin, { ...first, title })),
  );
  expect(all.map(({ version }) => version).sort()).toEqual([2, 3, 4]);
});

test('a change that names an outdated version is refused', async ({ org: { admin } }) => {
  const first = await publishTemplate(admin);
  const rename = (title) => publishTemplate(admin, { ...first, title, baseVersion: 1 });
  expect([await rename('A'), await rename('A')]).toMatchObject([{ version: 2 }, { version: 2 }]);
  expect((await refusal(rename('B'))).status).toBe(409);
});

test('a retired template still takes submissions, and comes back only into a folder in use', async ({
  server,
  org: { admin, worker },
}) => {
  const template = await publishTemplate(admin);
  const file = (body) => admin.call(fileTemplate, { params: template, body });
  await admin.call(fileFolder, { params: { id: template.folderId }, body: { archived: true } });
  expect(await file({})).toEqual({ ...template, retired: true });
  expect((await submit(worker, template, { notes: 'Late' })).values).toEqual({ notes: 'Late' });

  expect((await refusal(file({ retired: false }))).fields.folderId).toContain('archived');
  const { folderId } = await publishTemplate(admin);
  expect(await file({ retired: false, folderId })).toEqual({ ...template, folderId });
  const history = await server.sql(
    'select action from history where record_id = $1 order by id',
    template.id,
  );
  expect(history.map(({ action }) => action)).toEqual(['published', 'retired', 'restored']);
});

test('a bad template is refused at the field concerned', async ({ org }) => {
  for (const [changes, path, message] of [
    [
      { fields: [field('a', 'text'), field('a', 'date')] },
      'fields.1.key',
      'Another field has this key.',
    ],
    [{ fields: [field('a', 'select')] }, 'fields.0.options', 'Give at least one option.'],
    [
      { fields: [field('a', 'calc', { formula: 'b' })] },
      'fields.0.formula',
      'No field has the key “b”.',
    ],
    [{ fields: [field('a', 'text', { label: ' ' })] }, 'fields.0.label', 'This is required.'],
    [{ fields: Array(1001).fill(field('a', 'text')) }, 'fields', 'The limit is 1000.'],
    [{ language: 'English' }, 'language', 'Give a language code, such as en or fr-CA.'],
    [{ folderId: randomUUID() }, 'folderId', expect.stringContaining('folder')],
  ]) {
    const { status, fields } = await refusal(publishTemplate(org.admin, changes));
    expect({ status, fields }).toEqual({ status: 422, fields: { [path]: message } });
  }
});
