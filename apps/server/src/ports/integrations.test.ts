import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { loadIntegrations } from './integrations';

test('only the modules that are named are loaded, and one that gives no sender stops the start', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'safety-integrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [push, sms, other, missing] = ['push', 'sms', 'other', 'missing'].map((name) =>
    join(folder, `${name}.mjs`),
  );
  await writeFile(push, `export const push = { send: async () => 'sent' };`);
  await writeFile(sms, `export const sms = { send: async () => 'texted' };`);
  await writeFile(other, 'export const mail = {};');

  const senders = await loadIntegrations(`${push}, ${sms}`);
  expect([await senders.push.send(), await senders.sms.send()]).toEqual(['sent', 'texted']);
  expect(await loadIntegrations('')).toEqual({});
  await expect(loadIntegrations(other)).rejects.toThrow('exports no sender');
  await expect(loadIntegrations(missing)).rejects.toThrow(`Cannot load ${missing}`);
});
