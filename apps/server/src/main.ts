import { fileURLToPath } from 'node:url';
import { builtWebApp } from './core/http/web-app';
import { createLog } from './core/log';
import { parseSettings, readEnvironment } from './core/settings';
import { runProgram, stopOnSignal } from './core/program';
import { createServer } from './create-server';
import { loadIntegrations } from './ports/integrations';

await runProgram(async () => {
  const settings = parseSettings(readEnvironment());
  const { assistant, ...senders } = await loadIntegrations(settings.INTEGRATIONS);
  const server = await createServer({
    settings,
    senders,
    assistant,
    log: createLog('info'),
    webApp: builtWebApp(fileURLToPath(new URL('../../client/dist', import.meta.url))),
  });
  stopOnSignal(() => server.close());
});
