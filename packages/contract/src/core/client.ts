import type { z } from 'zod';
import type { Answer, Endpoint, Input, JsonEndpoint } from './endpoint';
import { ApiError, errorBodySchema, NoConnection } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface Connection {
  serverUrl: string;
  token?: () => string;
  /** The language in which the server is to answer, as `fr` or `fr-CA`. */
  language?: () => string;
  fetch?: typeof fetch;
}

/** Calls an endpoint. Throws ApiError if the server refuses, and NoConnection if it is not heard. */
export type Call = <E extends JsonEndpoint>(
  endpoint: E,
  input: Input<E>,
  options?: { timeoutMs?: number },
) => Promise<Answer<E>>;

/** Any endpoint's input. */
export interface Parts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

export function urlOf({ serverUrl }: Connection, { path }: Endpoint, parts: Parts): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(parts.params?.[name] ?? ''),
  );
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parts.query ?? {})) {
    if (value !== undefined && value !== null) query.set(name, String(value));
  }
  const search = query.toString();
  return `${serverUrl}/api${filled}${search && `?${search}`}`;
}

export function headersOf({ token, language }: Connection): Record<string, string> {
  return {
    ...(token && { authorization: `Bearer ${token()}` }),
    ...(language && { 'accept-language': language() }),
  };
}

export interface RawAnswer {
  status: number;
  body: string;
}

/** Only our server's own JSON counts as an answer, whatever the status says. */
export function readAnswer<S extends z.ZodType>(
  schema: S,
  { status, body }: RawAnswer,
): z.output<S> {
  let refusal: z.infer<typeof errorBodySchema>['error'];
  try {
    const json: unknown = JSON.parse(body);
    if (status >= 200 && status < 300) return schema.parse(json);
    refusal = errorBodySchema.parse(json).error;
  } catch (cause) {
    throw new NoConnection(cause);
  }
  throw new ApiError(status, refusal.code, refusal.message, refusal.fields);
}

export function createClient(connection: Connection): Call {
  async function send(endpoint: Endpoint, parts: Parts, timeoutMs: number): Promise<RawAnswer> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await (connection.fetch ?? fetch)(urlOf(connection, endpoint, parts), {
        method: endpoint.method,
        headers: {
          ...headersOf(connection),
          ...(parts.body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(parts.body),
        signal: abort.signal,
      });
      return { status: response.status, body: await response.text() };
    } catch (cause) {
      throw new NoConnection(cause);
    } finally {
      clearTimeout(timer);
    }
  }

  return async (endpoint, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
    const answer = await send(endpoint, input as Parts, timeoutMs);
    return readAnswer<(typeof endpoint)['response']>(endpoint.response, answer);
  };
}
