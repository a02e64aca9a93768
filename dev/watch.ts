// `npm run dev`: keeps Metro running, and starts the dev entry again when the server's source changes.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildCourseHost } from '../scripts/course-host';
import { spawnExpo } from '../scripts/expo';
import { copyVendorFiles } from '../scripts/vendor-files';
import { freePort } from './free-port';

const WATCHED = [
  'apps/server/src',
  'apps/server/migrations',
  'packages/contract/src',
  'packages/domain/src',
  'packages/language',
  'dev',
];

await Promise.all([copyVendorFiles(), buildCourseHost()]);
// esbuild prints what is wrong, and the next save tries again.
watch('apps/course-host/src', () => void buildCourseHost().catch(() => undefined));

const metroPort = String(await freePort());
const metroUrl = `http://localhost:${metroPort}`;
const metro = spawnExpo(['start', '--localhost', '--port', metroPort], {
  EXPO_UNSTABLE_HEADLESS: '1',
  // One bundle, so that dev works with the browser set offline.
  EXPO_NO_METRO_LAZY: '1',
  // Expo turns live reload off where CI is set.
  CI: undefined,
});
metro.on('exit', (code) => process.exit(code ?? 0));

let server: ChildProcess | undefined;
process.on('exit', () => {
  metro.kill();
  server?.kill();
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

function startServer(occasion: 'start' | 'reload'): ChildProcess {
  return fork(new URL('main.ts', import.meta.url), [metroUrl, occasion]);
}

while (!(await fetch(`${metroUrl}/status`).catch(() => undefined))?.ok) await sleep(200);

const giveUp = (): never => process.exit(1);
server = startServer('start').on('exit', giveUp);
await once(server, 'message');
server.off('exit', giveUp);

async function restartServer(): Promise<void> {
  // One save touches a file several times.
  await sleep(200);
  if (server?.kill()) await once(server, 'exit');
  server = startServer('reload');
}

let restarting: Promise<void> | undefined;
for (const folder of WATCHED) {
  watch(folder, { recursive: true }, () => {
    restarting ??= restartServer().finally(() => (restarting = undefined));
  });
}
