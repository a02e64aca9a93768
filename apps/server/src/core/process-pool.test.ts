import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { MINUTE } from '@safety/domain';
import { expect, onTestFinished, test } from 'vitest';
import { ProcessPool, TooMuchWork } from './process-pool';

const PROGRAM = `process.on('message', ({ dies, hangs }) => {
  if (dies) process.kill(process.pid, 'SIGKILL');
  else if (!hangs) process.send(process.pid);
});`;

async function openPool(timeLimitMs) {
  const folder = await mkdtemp(join(tmpdir(), 'safety-pool-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const url = pathToFileURL(join(folder, 'program.js'));
  await writeFile(url, PROGRAM);
  const pool = new ProcessPool(1, { name: 'program', besideUrl: url.href, timeLimitMs });
  onTestFinished(() => pool.dismissIdle());
  return pool;
}

test('one process takes questions in turn, and another follows when it dies', async () => {
  const pool = await openPool(MINUTE);
  const answers = [{}, {}, { dies: true }, {}].map((one) => pool.ask(one).catch((error) => error));
  const [first, second, death, later] = await Promise.all(answers);
  expect([second, death, later]).toEqual([first, expect.any(TooMuchWork), expect.any(Number)]);
  expect(later).not.toBe(first);
});

test('a process that never answers is given up', async () => {
  const pool = await openPool(1);
  await expect(pool.ask({ hangs: true })).rejects.toThrow(TooMuchWork);
});
