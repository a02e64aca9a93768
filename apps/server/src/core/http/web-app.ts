import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { StartupError } from '../program';
import { notFound } from './refusals';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the built web app from `folder`. */
export function builtWebApp(folder: string): FastifyPluginAsync {
  if (!existsSync(join(folder, 'index.html'))) {
    throw new StartupError('The web app is not built: run `npm run build` first.');
  }
  return async (web) => {
    await web.register(helmet, {
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          // react-native-web writes its style sheet at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'blob:', 'data:'],
          connectSrc: ["'self'", 'blob:', 'data:'],
          frameSrc: [web.settings.COURSE_URL],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      },
    });
    await web.register(fastifyStatic, { root: folder, preCompressed: true, cacheControl: false });
    web.addHook('onSend', (request, reply, _, done) => {
      const lasting = reply.statusCode === 200 && HASHED_NAME.test(request.url);
      void reply.header(
        'cache-control',
        lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      done();
    });
    // Every screen has an address of its own, and the one page draws them all.
    web.setNotFoundHandler((request, reply) => {
      // The files' wildcard also takes a GET that the API does not know.
      if (request.url.startsWith('/api/')) throw notFound();
      return request.method === 'GET' && !/^[^?]*\./.test(request.url)
        ? reply.code(200).sendFile('index.html')
        : reply.code(404).send('Not found');
    });
  };
}
