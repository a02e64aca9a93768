import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { check, VIEWABLE_TYPES } from '@safety/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Services } from '../context';
import { createAdmission, type Authenticate } from './admission';
import { answerError } from './errors';
import { routeSchema, serveOpenApi } from './openapi';
import { invalid, notFound } from './refusals';
import type { Download, Route, Upload } from './route';

export interface ApiOptions {
  services: Services;
  routes: readonly Route[];
  authenticate: Authenticate;
}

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
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
  });
  await api.register(rateLimit, { global: false, timeWindow: 60_000 });
  await serveOpenApi(api);
  const admit = createAdmission(api, services, authenticate);

  api.setNotFoundHandler((request, reply) => answerError(notFound(), request, reply));
  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const { value, problems } = check(schema, input);
    return problems ? { error: invalid(problems) } : { value };
  });
  api.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );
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
          ...services,
          now: services.clock(),
          caller,
          orgId: caller?.orgId,
          actorId: caller?.id,
        };
        const body = endpoint.body === 'bytes' ? uploadOf(request) : request.body;
        const answer = await route.handle(context, { params, query, body });
        void reply.header('cache-control', 'no-store');
        return endpoint.response === 'bytes' ? sendDownload(reply, answer as Download) : answer;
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
