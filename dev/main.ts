// The dev entry: the real server, with a mail server that prints and the app served by Metro.
import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import {
  createLog,
  createPool,
  createServer,
  parseSettings,
  runProgram,
  stopOnSignal,
} from '@safety/server';
import { ruleBasedAssistant } from './assistant';
import { createDatabaseIfMissing } from './databases';
import { printMail, startMailServer } from './mail-server';
import { prepareSample } from './sample';
import { localPushSender, localSmsSender } from './senders';
import { devEnvironment } from './settings';

const [metroUrl = '', occasion] = process.argv.slice(2);

const RETIRE_WORKER = `
  skipWaiting();
  addEventListener('activate', async () => {
    await registration.unregister();
    for (const tab of await clients.matchAll()) tab.navigate(tab.url);
  });`;

await runProgram(async () => {
  const links = new Map<string, string>();
  const mail = await startMailServer((received) => {
    for (const link of received.text.match(/\S+\/invitation#\S+/) ?? [])
      links.set(received.to, link);
    printMail(received);
  });
  const settings = parseSettings({ ...devEnvironment(), SMTP_URL: mail.url });
  await createDatabaseIfMissing(settings.DATABASE_URL);

  const log = createLog('warn');
  const server = await createServer({
    settings,
    log,
    senders: {
      push: localPushSender(createPool(settings.DATABASE_URL, log, { max: 1 }), console.log),
      sms: localSmsSender(console.log),
    },
    assistant: ruleBasedAssistant,
    webApp: async (web) => {
      // A production build tried at this address leaves a service worker that would hide the dev app.
      web.get('/service-worker.js', (_, reply) =>
        reply.type('text/javascript').send(RETIRE_WORKER),
      );
      await web.register(proxy, { upstream: metroUrl, websocket: true });
    },
  });
  stopOnSignal(() => server.close());
  console.log(`The app is at ${settings.PUBLIC_URL}`);
  if (occasion === 'start') await prepareSample(server.services);
  process.send?.('ready');
  // The sample's alerts and actions send mail too, which would push the invitations out of sight.
  await sleep(3000);
  for (const [to, link] of [...links].sort()) console.log(`\nTo sign in as ${to}, open\n${link}`);
});
