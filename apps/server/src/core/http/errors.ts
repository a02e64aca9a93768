import { MAX_JSON_BYTES, MB } from '@safety/contract';
import { phrase } from '@safety/language';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { askedLanguage } from './accept-language';
import { Refusal } from './refusals';

const DATA_EXCEPTION = '22';

function refusalFor(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  // A device retries a 5xx for ever, so a value that PostgreSQL will never take must be a 4xx.
  if (error instanceof pg.DatabaseError && error.code.startsWith(DATA_EXCEPTION)) {
    return new Refusal(422, 'invalid', 'The request holds a value that cannot be stored.');
  }
  if (error.statusCode === 413) {
    const max = MAX_JSON_BYTES / MB;
    const words = phrase('The request is over the limit of {{max}} MB.', { max });
    return new Refusal(413, 'too_large', words);
  }
  if (error.statusCode && error.statusCode < 500) {
    const words = phrase('The request cannot be read: {{reason}}', { reason: error.message });
    return new Refusal(error.statusCode, 'bad_request', words);
  }
  return undefined;
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { status, code, words, fields } =
    refusal ?? new Refusal(500, 'server_error', 'The server had a problem. Try again shortly.');
  const t = askedLanguage(request);
  const said =
    fields && Object.entries(fields).map(([path, problem]) => [path, t(problem)] as const);
  void reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message: t(words), fields: said && Object.fromEntries(said) } });
}
