import { SECOND } from '@safety/domain';
import { z } from 'zod';
import { endpoint, everyone } from './core/endpoint';
import { id, text } from './core/schemas';
import { formValues, templateVersion } from './templates';

export const MAX_DESCRIPTION_LENGTH = 4000;
/** How long the server waits for the assistant. */
export const ASSISTANT_TIMEOUT_MS = 30 * SECOND;

// Nothing here is queued, so nothing is lost by refusing a person who owes a second factor.
const access = { ...everyone, paid: true, withoutMfa: false };

export const getAssistant = endpoint({
  method: 'GET',
  path: '/assistant',
  summary: 'Whether this server has a form assistant',
  access,
  response: z.object({ setUp: z.boolean() }),
});

export const suggestAnswers = endpoint({
  method: 'POST',
  path: '/assistant/suggestions',
  summary: 'Suggest answers to a form from a description of the situation. It changes no record',
  access,
  body: z.object({
    templateId: id,
    templateVersion,
    description: text(MAX_DESCRIPTION_LENGTH).trim().min(1),
  }),
  response: z.object({ values: formValues }),
});
