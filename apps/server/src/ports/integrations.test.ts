import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { loadIntegrations } from './integrations';

test('only the modules that are named are loaded, and one that gives nothing stops the start', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'safety-integrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [push, both, other, missing] = ['push', 'both', 'other', 'missing'].map((name) =>
    join(folder, `${name}.mjs`),
  );
  await writeFile(push, `export const push = { send: async () => 'sent' };`);
  await writeFile(
    both,
    `export const sms = { send: async () => 'texted' };
     export const assistant = { suggest: async () => ({ height: 2 }) };`,
  );
  await writeFile(other, 'export const mail = {};');

  const { assistant, ...senders } = await loadIntegrations(`${push}, ${both}`);
  expect(await assistant.suggest()).toEqual({ height: 2 });
  expect([await senders.push.send(), await senders.sms.send()]).toEqual(['sent', 'texted']);
  expect(await loadIntegrations('')).toEqual({});
  await expect(loadIntegrations(other)).rejects.toThrow('exports no push, sms or assistant');
  await expect(loadIntegrations(missing)).rejects.toThrow(`Cannot load ${missing}`);
});
