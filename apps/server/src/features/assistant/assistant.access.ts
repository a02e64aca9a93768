import { getAssistant, suggestAnswers } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { field, publishTemplate } from '@safety/testing/forms';

export const cases: AccessCase[] = [
  { endpoint: getAssistant, by: 'worker', colleague: 'allowed', outsider: 'unaware' },
  {
    endpoint: suggestAnswers,
    by: 'worker',
    async arrange({ admin }) {
      const fields = [field('pit', 'select', { options: ['Quarry North'] })];
      const { id } = await publishTemplate(admin, { fields });
      const body = { templateId: id, templateVersion: 1, description: 'at the north quarry' };
      return { body, secret: 'Quarry North' };
    },
    colleague: 'allowed',
    outsider: 'refused',
  },
];
