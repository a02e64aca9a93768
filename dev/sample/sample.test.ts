import { getHistoryEntry } from '@safety/contract';
import french from '@safety/language/fr/screens.json';
import { startTestServer } from '@safety/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { prepareSample } from '.';
import { actAs } from '../act-as';
import { INVITED } from './people';

test('the sample organization is made, its three people are invited, and its history has words', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await prepareSample(server.services);
  for (const { email } of Object.values(INVITED)) {
    expect((await server.mailbox.next(email, /invitation/)).link).toContain('#token=');
  }
  expect(await server.sql('select from sessions union all select from credentials')).toEqual([]);

  const [{ id, org_id: orgId }] = await server.sql(`select * from users where role = 'admin'`);
  const admin = await actAs(server.services, { id, orgId });
  const words = { ...french['history-sentences'], ...french['history-fields'] };
  const kinds = await server.sql('select max(id)::text as id from history group by kind, action');
  const entries = await Promise.all(kinds.map((params) => admin.call(getHistoryEntry, { params })));
  const needed = entries.flatMap(({ kind, action, changes }) => [
    [`kind.${kind}`],
    [`did.${kind}.${action}`, `did.${action}`],
    ...changes
      .filter(({ type }) => type !== 'custom')
      .map(({ field }) => [`${kind}.${field}`, field]),
  ]);
  expect(entries.length).toBeGreaterThan(20);
  expect(needed.filter((keys) => !keys.some((key) => key in words))).toEqual([]);
});
