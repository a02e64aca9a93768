import pino, { type DestinationStream, type Level, type Logger } from 'pino';

/** Drivers hang queries and row values on their errors, so only these parts are kept. */
function describeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** JSON lines. Nothing may log a body, a header, a query string or a mail: they carry secrets. */
export function createLog(
  level: Level,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
