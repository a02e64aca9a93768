import { randomUUID } from 'node:crypto';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';
import { insertSubmission } from './insert';

test('submissions that share a statement each get their own outcome', async ({ server, org }) => {
  const [templateId, twice] = [randomUUID(), randomUUID()];
  function insert(place, day, changes = {}) {
    const at = `2026-01-0${day}T00:00:00.000Z`;
    const form = {
      id: randomUUID(),
      userId: org.worker.id,
      templateId,
      templateVersion: 1,
      title: 'T',
    };
    const content = {
      values: { place },
      attachments: [],
      signerIds: [],
      createdAt: at,
      submittedAt: at,
      receivedAt: at,
    };
    const context = { ...server.services, orgId: org.id };
    return insertSubmission(context, { ...form, ...content, ...changes }, place, { place }).catch(
      () => 'refused',
    );
  }

  const [first, other, ...rest] = await Promise.all([
    insert('A', 1, { id: twice }),
    insert('B', 1, { id: twice }),
    insert('D', 4),
    insert('C', 3),
  ]);
  expect([first !== other, ...rest]).toEqual([true, true, true]);
  expect(await Promise.all([insert('E', 2), insert('F', 5, { title: '\0' })])).toEqual([
    true,
    'refused',
  ]);
  expect(await server.sql('select answers from form_defaults')).toEqual([
    { answers: { place: 'D' } },
  ]);
  expect(await server.sql(`select from history where kind = 'submission'`)).toHaveLength(4);
});
