import { accessRefusal, isVital, worksWithoutMfa, type Endpoint } from '@safety/contract';
import { phrase } from '@safety/language';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Services } from '../context';
import { isUsedUp } from '../database/connect';
import { forbidden, planRequired, Refusal } from './refusals';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Says whose token this is, or null if it opens no session. */
export type Authenticate = (services: Services, token: string) => Promise<Caller | null>;

/** For each network address. A whole crew signs in from one at the start of a shift. */
const STRANGER_LIMIT_PER_MIN = 1200;

type Admit = (endpoint: Endpoint, request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** A call for help must not wait behind reports, or behind requests that wait for an import. */
export function servicesFor(endpoint: Endpoint, services: Services): Services {
  return isVital(endpoint) && isUsedUp(services.pool)
    ? { ...services, ...services.reserve }
    : services;
}

/** Decides, before any of the body is read, whether a request may go on. */
export function createAdmission(
  app: FastifyInstance,
  services: Services,
  authenticate: Authenticate,
): Admit {
  app.decorateRequest('caller', null);
  const countUser = app.createRateLimit({
    max: services.settings.RATE_LIMIT_PER_MIN,
    keyGenerator: (request) => request.caller?.id ?? '',
  });
  const countStranger = app.createRateLimit({ max: STRANGER_LIMIT_PER_MIN });

  return async (endpoint, request, reply) => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller =
      endpoint.access !== 'public' && token
        ? await authenticate(servicesFor(endpoint, services), token)
        : null;
    request.caller = caller;

    const unlimited = caller && isVital(endpoint);
    const limit = unlimited ? undefined : await (caller ? countUser : countStranger)(request);
    if (limit && !limit.isAllowed && limit.isExceeded) {
      void reply.header('retry-after', limit.ttlInSeconds);
      throw new Refusal(
        429,
        'rate_limited',
        phrase('The limit is {{max}} requests a minute. Try again shortly.', { max: limit.max }),
      );
    }

    if (endpoint.access === 'public') return;
    if (!caller) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
    const refusal = accessRefusal(endpoint, caller);
    if (refusal === 'role') throw forbidden('Your role does not allow this.');
    if (refusal === 'plan') throw planRequired();
    if (caller.owesMfa && !worksWithoutMfa(endpoint)) {
      throw new Refusal(
        403,
        'mfa_required',
        'Your organization requires multi-factor sign-in. Set it up under Profile, Security.',
      );
    }
  };
}
