import swagger from '@fastify/swagger';
import { errorBodySchema, type Endpoint } from '@safety/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

function describeAccess({ access }: Endpoint): string {
  if (access === 'public') return 'Needs no sign-in.';
  return `Roles: ${access.roles.join(', ')}.${access.paid ? ' Needs an active pro plan.' : ''}`;
}

/** An endpoint in Fastify's terms, which both validation and the OpenAPI document read. */
export function routeSchema(endpoint: Endpoint): FastifySchema {
  const { path, summary, access, params, query, body, response } = endpoint;
  return {
    summary,
    description: describeAccess(endpoint),
    tags: path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(typeof body === 'object' && { body }),
    response: { ...(response !== 'bytes' && { 200: response }), '4xx': errorBodySchema },
  };
}

const BYTES = { type: 'string', format: 'binary' };
const OCTET_STREAM = 'application/octet-stream';

export async function serveOpenApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Training Safety Compliance', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      const { body, response } = document.route.config?.endpoint ?? {};
      if (body === 'bytes') Object.assign(schema, { consumes: [OCTET_STREAM], body: BYTES });
      if (response === 'bytes') {
        const file = { description: 'The file', content: { [OCTET_STREAM]: { schema: BYTES } } };
        Object.assign(schema.response as object, { 200: file });
      }
      return { schema, url };
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
