import { randomUUID } from 'node:crypto';
import { getTemplate } from '@safety/contract';
import { field, publishTemplate } from '@safety/testing/forms';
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
