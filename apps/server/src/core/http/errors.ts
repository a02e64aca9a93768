import { ApiError, MAX_JSON_BYTES } from '@safety/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { tooLarge } from './refusals';

const DATA_EXCEPTION = '22';

function refusalFor(error: FastifyError | ApiError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  // A device retries a 5xx for ever, so a value that PostgreSQL will never take must be a 4xx.
  if (error instanceof pg.DatabaseError && error.code.startsWith(DATA_EXCEPTION)) {
    return new ApiError(422, 'invalid', 'The request holds a value that cannot be stored.');
  }
  if (error.statusCode === 413) return tooLarge('The request', MAX_JSON_BYTES);
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  return undefined;
}

export function answerError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { status, code, message, fields } =
    refusal ?? new ApiError(500, 'server_error', 'The server had a problem. Try again shortly.');
  void reply.code(status).type('application/json').send({ error: { code, message, fields } });
}
