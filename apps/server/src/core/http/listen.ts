import { MAX_JSON_BYTES } from '@safety/contract';
import { MINUTE, SECOND } from '@safety/domain';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyPluginAsync } from 'fastify';
import { changesRoute } from '../changes/changes-route';
import type { Services } from '../context';
import { fileRoutes } from '../files/routes';
import { healthRoute } from '../health';
import { StartupError } from '../program';
import type { Authenticate } from './admission';
import { answerError } from './errors';
import { apiPipeline } from './pipeline';

/** How long a shutdown waits for requests under way. A device sends again what is cut off. */
const GRACE_MS = 10 * SECOND;

/** Serves the API and the web app until the returned function is called. */
export async function listen(
  services: Services,
  authenticate: Authenticate,
  webApp: FastifyPluginAsync | undefined,
): Promise<() => Promise<void>> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    // The pipeline writes one line for each request instead.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    // Silence, not length: a large upload over a weak signal may take as long as it needs.
    connectionTimeout: 2 * MINUTE,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  const featureRoutes = services.features.flatMap((feature) => feature.routes ?? []);
  const routes = [healthRoute, changesRoute, ...fileRoutes, ...featureRoutes];
  await app.register(apiPipeline, { prefix: '/api', services, routes, authenticate });
  if (webApp) await app.register(webApp);

  const { HOST: host, PORT: port } = services.settings;
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${code}): correct HOST or PORT.`,
    );
  });

  return async () => {
    const impatience = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    // A connection that was busy when closing began would otherwise idle until the grace ran out.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    await app.close();
    clearInterval(sweep);
    clearTimeout(impatience);
  };
}
