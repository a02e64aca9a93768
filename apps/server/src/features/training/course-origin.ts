// The second origin. A course is somebody else's JavaScript, so nothing of the app or its API is here.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { HOUR, later } from '@safety/domain';
import type { FastifyReply } from 'fastify';
import type { CallerContext, Services } from '../../core/context';
import { createApp, openPort } from '../../core/http/listen';
import { forbidden, notFound } from '../../core/http/refusals';
import { StartupError } from '../../core/program';
import { sendPackageFile } from './package-files';

const TICKET = 'course';
const TICKET_LIFETIME_MS = 12 * HOUR;
const HOST_BUILD = join(
  createRequire(import.meta.url).resolve('@safety/course-host/package.json'),
  '../dist',
);
const HOST_FILES = { 'player.html': 'text/html', 'service-worker.js': 'text/javascript' };

export function playerUrl({ settings }: Services): string {
  return `${settings.COURSE_URL}/player.html`;
}

/** The ticket is part of the path, so that a course's relative links inherit it. */
export function ticketedUrl(
  { settings, tokens, caller, now }: CallerContext,
  packageId: string,
): string {
  const ticket = tokens.sign(TICKET, { sub: caller.id, packageId }, later(now, TICKET_LIFETIME_MS));
  return `${settings.COURSE_URL}/packages/${ticket}/`;
}

export async function serveCourses(services: Services): Promise<() => Promise<void>> {
  const { settings, tokens } = services;
  if (settings.COURSE_URL === settings.PUBLIC_URL) {
    throw new StartupError(
      'COURSE_URL is the same as PUBLIC_URL: give courses another port or a sibling subdomain.',
    );
  }
  const app = createApp(services, { maxParamLength: 500 });
  app.addHook('onRequest', (_, reply, done) => {
    void reply.headers({
      'content-security-policy': `frame-ancestors 'self' ${settings.PUBLIC_URL}`,
      'permissions-policy': 'unload=*',
      // Keeps the ticket from the other hosts that a course loads from.
      'referrer-policy': 'strict-origin-when-cross-origin',
      'cache-control': 'no-cache',
    });
    done();
  });
  // Fastify's own answer would log the address, and with it a ticket.
  app.setNotFoundHandler(() => Promise.reject(notFound()));

  for (const [name, type] of Object.entries(HOST_FILES)) {
    app.get(`/${name}`, async (_, reply): Promise<FastifyReply> => {
      const built = await readFile(join(HOST_BUILD, name), 'utf8');
      return reply
        .type(`${type}; charset=utf-8`)
        .send(built.replaceAll('%APP_ORIGIN%', settings.PUBLIC_URL));
    });
  }

  app.route<{ Params: { ticket: string; '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/packages/:ticket/*',
    handler(request, reply) {
      // A course's own worker would outlive it, and could answer for the host page's requests.
      if (request.headers['service-worker'])
        throw forbidden('A course cannot install a service worker.');
      const { sub: userId, packageId } = tokens.verify(TICKET, request.params.ticket) ?? {};
      if (!userId || !packageId) throw forbidden('This link has expired. Open the course again.');
      return sendPackageFile(services, { userId, packageId, path: request.params['*'] }, reply);
    },
  });

  return openPort(app, settings, 'COURSE_PORT');
}
