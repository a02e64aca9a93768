import { LANGUAGES, type Language } from '@safety/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { inLanguage, type Translate } from '../language';

/** The language that the request asks for. English if it names none of ours. */
export function askedLanguage({ raw }: FastifyRequest): Translate {
  const best = new Negotiator(raw).language([...LANGUAGES]) as Language | undefined;
  return inLanguage[best ?? 'en'];
}
