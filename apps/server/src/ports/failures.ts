import { addAbortListener } from 'node:events';

export interface Failure {
  code: string | number;
  /** Trying again cannot help, so the server does not. */
  permanent?: boolean;
}

/** A provider's own words may hold an address or a key, so only its code is logged or shown. */
export function codeOf(error: unknown): string {
  const { responseCode, code, status, statusCode, cause } = Object(error) as Record<
    string,
    string | number | undefined
  >;
  const own = responseCode ?? code ?? status ?? statusCode;
  return String(own ?? (cause ? codeOf(cause) : 'error')).slice(0, 40);
}

/** Waits for a provider until `signal` aborts. One that ignores the signal is left behind. */
export function untilAborted<T>(signal: AbortSignal, work: Promise<T>): Promise<T> {
  const givenUp = new Promise<never>((_, reject) => {
    addAbortListener(signal, () =>
      reject(Object.assign(new Error('The provider did not answer.'), { code: 'ETIMEDOUT' })),
    );
  });
  return Promise.race([work, givenUp]);
}
