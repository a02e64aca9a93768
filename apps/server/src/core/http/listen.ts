import { MAX_JSON_BYTES } from '@safety/contract';
import { MINUTE, SECOND } from '@safety/domain';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyPluginAsync,
} from 'fastify';
import { changesRoute } from '../changes/changes-route';
import type { Services } from '../context';
import { fileRoutes } from '../files/routes';
import { healthRoute } from '../health';
import { StartupError } from '../program';
import type { Settings } from '../settings';
import type { Authenticate } from './admission';
import { serveAppLinks } from './app-links';
import { answerError } from './errors';
import { apiPipeline } from './pipeline';

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
  }
}

/** How long a shutdown waits for requests under way. A device sends again what is cut off. */
const GRACE_MS = 10 * SECOND;

export function createApp(
  { log, settings }: Services,
  routerOptions: { maxParamLength?: number } = {},
): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = log;
  const app = Fastify({
    loggerInstance,
    // An address may hold a secret. The pipeline writes one line for each request instead.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    // Silence, not length: a large upload over a weak signal may take as long as it needs.
    connectionTimeout: 2 * MINUTE,
    frameworkErrors: answerError,
    routerOptions,
  });
  app.setErrorHandler(answerError);
  app.decorate('settings', settings);
  return app;
}

/** Listens on the port that this setting names, until the returned function is called. */
export async function openPort(
  app: FastifyInstance,
  settings: Settings,
  setting: 'PORT' | 'COURSE_PORT',
): Promise<() => Promise<void>> {
  const { HOST: host, [setting]: port } = settings;
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or set ${setting} to another.`
        : `Cannot listen on ${host}:${port} (${code}): correct HOST or ${setting}.`,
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

/** Serves the API and the web app until the returned function is called. */
export async function listen(
  services: Services,
  authenticate: Authenticate,
  webApp: FastifyPluginAsync | undefined,
): Promise<() => Promise<void>> {
  const app = createApp(services);
  const featureRoutes = services.features.flatMap((feature) => feature.routes ?? []);
  const routes = [healthRoute, changesRoute, ...fileRoutes, ...featureRoutes];
  await app.register(apiPipeline, { prefix: '/api', services, routes, authenticate });
  serveAppLinks(app);
  if (webApp) {
    await app.register(async (web) => {
      // Some courses report only as they unload, and a frame may do only what the page around it may.
      web.addHook('onRequest', (_, reply, done) => {
        void reply.header('permissions-policy', 'unload=*');
        done();
      });
      await web.register(webApp);
    });
  }
  return openPort(app, services.settings, 'PORT');
}
