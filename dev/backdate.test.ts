import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inboxOf, loneSession } from '@safety/testing/lone-worker';
import { test } from '@safety/testing/server-test';
import { expect } from 'vitest';

test('back-dating takes a running session straight to its alert', async ({ server, org }) => {
  await loneSession(server, org.worker).start({ intervalMin: 240 });
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/backdate.ts'],
    { env: { ...process.env, ...server.env } },
  );
  expect(stdout).toBe('Back-dated the session of Wren Worker.\n');
  await expect.poll(() => inboxOf(org.supervisor)).toMatchObject([{ title: 'Missed check-in' }]);
});
