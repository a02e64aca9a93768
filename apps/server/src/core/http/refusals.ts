import { MB } from '@safety/contract';
import { phrase } from '@safety/language';
import { inLanguage, type Words } from '../language';

/** What a handler throws to say no. The pipeline puts it into the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly words: Words,
    /** What is wrong with each field, by its dotted path in the request. */
    readonly fields?: Record<string, Words>,
  ) {
    super(inLanguage.en(words));
  }
}

/** Also the answer for a record that exists but is not the caller's to read. */
export function notFound(): Refusal {
  return new Refusal(404, 'not_found', 'This does not exist, or is not yours to see.');
}

export function forbidden(words: Words): Refusal {
  return new Refusal(403, 'forbidden', words);
}

export function planRequired(): Refusal {
  return new Refusal(403, 'plan_required', 'This needs an active Pro plan.');
}

export function conflict(words: Words): Refusal {
  return new Refusal(409, 'conflict', words);
}

export function fileTooLarge(maxBytes: number): Refusal {
  const words = phrase('The file is over the limit of {{max}} MB.', { max: maxBytes / MB });
  return new Refusal(413, 'too_large', words);
}

/** Input that can never be stored, with what is wrong with each field. */
export function invalid(fields: Record<string, Words>): Refusal {
  return new Refusal(422, 'invalid', 'Some details need correcting.', fields);
}
