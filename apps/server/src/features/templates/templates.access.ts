import { fileTemplate, getTemplate, putTemplate } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { publishTemplate } from '@safety/testing/forms';

async function arrange({ admin }) {
  const { id, ...body } = await publishTemplate(admin, { title: 'Blast plan' });
  return { params: { id }, body, secret: body.title };
}
const read = async (org) => ({ ...(await arrange(org)), body: undefined });

export const cases: AccessCase[] = [
  { endpoint: putTemplate, by: 'admin', arrange, colleague: 'allowed', outsider: 'refused' },
  { endpoint: fileTemplate, by: 'admin', arrange, colleague: 'allowed', outsider: 'refused' },
  { endpoint: getTemplate, by: 'worker', arrange: read, colleague: 'allowed', outsider: 'refused' },
];
