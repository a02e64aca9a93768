import { decimalMarkOf } from '@safety/domain';
import { languageOf } from '@safety/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { inLanguage, type Translate } from '../language';

const WITH_REGION = /^[a-z]{2}-([a-z]{2}|\d{3})$/i;

/** The language that the request asks for. English if it names none of ours. */
export function askedLanguage({ raw }: FastifyRequest): Translate {
  const tag = new Negotiator(raw).languages().find(languageOf) ?? '';
  const t = inLanguage[languageOf(tag) ?? 'en'];
  return WITH_REGION.test(tag)
    ? Object.assign(t.bind(null), t, { decimalMark: () => decimalMarkOf(tag) })
    : t;
}
