import { ApiError, inEnglish, MB, type Problem } from '@safety/contract';

/** Also the answer for a record that exists but is not the caller's to read. */
export function notFound(): ApiError {
  return new ApiError(404, 'not_found', 'This does not exist, or is not yours to see.');
}

export function forbidden(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

export function planRequired(): ApiError {
  return new ApiError(403, 'plan_required', 'This needs an active Pro plan.');
}

export function conflict(message: string): ApiError {
  return new ApiError(409, 'conflict', message);
}

export function tooLarge(what: string, maxBytes: number): ApiError {
  return new ApiError(413, 'too_large', `${what} is over the limit of ${maxBytes / MB} MB.`);
}

/** Input that can never be stored, with what is wrong with each field. */
export function invalid(problems: Record<string, Problem | string>): ApiError {
  const fields = Object.entries(problems).map(([path, problem]): [string, string] => [
    path,
    typeof problem === 'string' ? problem : inEnglish(problem),
  ]);
  return new ApiError(422, 'invalid', 'Some details need correcting.', Object.fromEntries(fields));
}
