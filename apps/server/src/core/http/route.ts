import type { Readable } from 'node:stream';
import type { Endpoint } from '@safety/contract';
import type { z } from 'zod';
import type { CallerContext, Services } from '../context';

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

type Handler<E extends Endpoint> = (
  context: E['access'] extends 'public' ? PublicContext : CallerContext,
  request: Request<E>,
) => Promise<E['response'] extends 'bytes' ? Download : z.input<E['response']>>;

export interface Route {
  endpoint: Endpoint;
  handle(context: PublicContext, request: object): Promise<unknown>;
}

/** A handler runs only after the pipeline has checked the caller and the input against `endpoint`. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  return { endpoint, handle };
}
