// A server in a process of its own, for tests that kill it. Its clock stands at the instant given.
import { createLog, createServer, parseSettings } from '@safety/server';

const [now] = process.argv.slice(2);
await createServer({
  settings: parseSettings(process.env),
  log: createLog('fatal'),
  clock: () => now,
});
process.send('ready');
