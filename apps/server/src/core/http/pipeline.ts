import rateLimit from '@fastify/rate-limit';
import { check, VIEWABLE_TYPES } from '@safety/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Services } from '../context';
import { askedLanguage } from './accept-language';
import { createAdmission, servicesFor, type Authenticate } from './admission';
import { answerError } from './errors';
import { routeSchema, serveOpenApi } from './openapi';
import { invalid, notFound } from './refusals';
import type { Download, Route, Upload } from './route';

export interface ApiOptions {
  services: Services;
  routes: readonly Route[];
  authenticate: Authenticate;
}

/** An answer is data for one caller: never to be kept, run, framed or read by another site. */
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Node closes a silent connection only if nothing listens for its time-out. */
const stayOpen = (): void => undefined;

function uploadOf(request: FastifyRequest): Upload {
  return { stream: request.raw, declaredSize: Number(request.headers['content-length']) };
}

function sendDownload(reply: FastifyReply, { stream, type, size }: Download): FastifyReply {
  if (size !== undefined) void reply.header('content-length', size);
  const disposition = VIEWABLE_TYPES.includes(type) ? 'inline' : 'attachment';
  return reply.type(type).header('content-disposition', disposition).send(stream);
}

/**
 * The one way in: admit the caller, validate the input, run the handler, and strip the answer
 * to its schema.
 */
export async function apiPipeline(
  api: FastifyInstance,
  { services, routes, authenticate }: ApiOptions,
): Promise<void> {
  api.addHook('onRequest', (_, reply, done) => {
    void reply.headers(SECURITY_HEADERS);
    done();
  });
  await api.register(rateLimit, { global: false, timeWindow: 60_000 });
  await serveOpenApi(api);
  const admit = createAdmission(api, services, authenticate);

  api.setNotFoundHandler((request, reply) => answerError(notFound(), request, reply));
  // Compiled at first use: all of them at once were half of the time that a server takes to open.
  api.setValidatorCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (input: unknown) => {
      const { value, problems } = check((compiled ??= z.compile(schema)), input);
      return problems ? { error: invalid(problems) } : { value };
    };
  });
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
  });
  api.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, not the address, which may hold a secret or a search for a name.
    services.log.info({
      reqId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.id,
    });
    done();
  });

  function add(scope: FastifyInstance, route: Route): void {
    const { endpoint } = route;
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: routeSchema(endpoint),
      config: { endpoint },
      onRequest: (request, reply) => admit(endpoint, request, reply),
      async handler(request, reply) {
        const { caller, params, query } = request;
        const context = {
          ...servicesFor(endpoint, services),
          now: services.clock(),
          t: askedLanguage(request),
          caller,
          orgId: caller?.orgId,
          actorId: caller?.id,
        };
        const body = endpoint.body === 'bytes' ? uploadOf(request) : request.body;
        // While a long import or course is worked on, the silence is ours and not a dead connection's.
        if (endpoint.body !== 'bytes') reply.raw.on('timeout', stayOpen);
        try {
          const answer = await route.handle(context, { params, query, body });
          return endpoint.response === 'bytes' ? sendDownload(reply, answer as Download) : answer;
        } finally {
          reply.raw.off('timeout', stayOpen);
        }
      },
    });
  }

  const takesJson = ({ endpoint }: Route): boolean => typeof endpoint.body === 'object';
  for (const route of routes) if (takesJson(route)) add(api, route);
  await api.register((unparsed, _, done) => {
    unparsed.removeAllContentTypeParsers();
    unparsed.addContentTypeParser('*', (_request, _body, leaveUnread) => leaveUnread(null));
    for (const route of routes) if (!takesJson(route)) add(unparsed, route);
    done();
  });
}
