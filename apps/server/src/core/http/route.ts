import type { Readable } from 'node:stream';
import { done, type Endpoint } from '@safety/contract';
import type { z } from 'zod';
import { inTransaction, type CallerContext, type Services } from '../context';

/** The body of an endpoint that takes bytes. */
export interface Upload {
  stream: Readable;
  /** What the caller says it will send; NaN if it does not say. */
  declaredSize: number;
}

/** The answer of an endpoint that gives bytes. */
export interface Download {
  stream: Readable;
  type: string;
  size?: number;
}

export type PublicContext = Services & Pick<CallerContext, 'now' | 't'>;

type Request<E extends Endpoint> = {
  [Part in ('params' | 'query' | 'body') & keyof E]: E[Part] extends 'bytes'
    ? Upload
    : z.output<E[Part]>;
};

/** An endpoint that only says `done` needs no answer from its handler. */
type Response<E extends Endpoint> = E['response'] extends 'bytes'
  ? Download
  : E['response'] extends typeof done
    ? unknown
    : z.input<E['response']>;

type Handler<E extends Endpoint> = (
  context: E['access'] extends 'public' ? PublicContext : CallerContext,
  request: Request<E>,
) => Promise<Response<E>>;

export interface Route {
  endpoint: Endpoint;
  handle(context: PublicContext, request: object): Promise<unknown>;
}

/** A handler runs only after the pipeline has checked the caller and the input against `endpoint`. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  const plain: Route = { endpoint, handle };
  if (endpoint.response !== done) return plain;
  return { endpoint, handle: (...input) => plain.handle(...input).then(() => ({ ok: true })) };
}

/** As `route`, with the whole handler in one transaction. */
export function writeRoute<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  return route(endpoint, (context, request) => inTransaction(context, (tx) => handle(tx, request)));
}
