import { z } from 'zod';

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** The server's refusal, as the client throws it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** What is wrong with each field, by its dotted path in the request. */
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** Our server did not answer: no network, a time-out, or somebody else's page, such as a Wi-Fi portal. */
export class NoConnection extends Error {
  constructor(cause?: unknown) {
    super('The server could not be reached.', { cause });
  }
}
