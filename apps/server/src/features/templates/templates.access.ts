import { randomUUID } from 'node:crypto';
import {
  discardTemplateDraft,
  fileTemplate,
  getTemplate,
  getTemplateDraft,
  getWorkbench,
  listEarlierWork,
  listTemplates,
  publishTemplateDraft,
  putTemplate,
  saveTemplateDraft,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { publishTemplate } from '@safety/testing/forms';

/** A template with a draft, and one body that each of the writes takes. */
async function arrange({ admin }) {
  const { id, ...template } = await publishTemplate(admin, { title: 'Blast plan' });
  const params = { id, draftId: randomUUID() };
  const content = { ...template, fields: [] };
  const body = { ...template, ...params, after: null, baseVersion: 1, content };
  await admin.call(saveTemplateDraft, { params, body });
  return { params, body, secret: template.title };
}
const bodiless = async (org) => ({ ...(await arrange(org)), body: undefined });
const write = { by: 'admin', arrange, colleague: 'allowed', outsider: 'refused' };
const read = { ...write, arrange: bodiless };

export const cases: AccessCase[] = [
  { ...write, endpoint: putTemplate },
  { ...write, endpoint: fileTemplate },
  { ...write, endpoint: saveTemplateDraft, outsider: 'unaware' },
  { ...write, endpoint: publishTemplateDraft },
  { ...read, endpoint: discardTemplateDraft },
  { ...read, endpoint: getTemplate, by: 'worker' },
  { ...read, endpoint: getTemplateDraft },
  { ...read, endpoint: getWorkbench, outsider: 'unaware' },
  { ...read, endpoint: listEarlierWork, outsider: 'unaware' },
  { ...read, endpoint: listTemplates, outsider: 'unaware' },
];
