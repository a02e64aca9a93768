import {
  addSubmissionNote,
  createSubmission,
  getSubmission,
  listSubmissionNotes,
  listSubmissions,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { publishTemplate, submissionOf } from '@safety/testing/forms';

async function arrange({ admin, worker }) {
  const template = await publishTemplate(admin, { title: 'Injury report' });
  const body = submissionOf(template, { notes: 'Cut hand' });
  await worker.call(createSubmission, { body });
  return { params: { id: body.id }, query: { userId: worker.id }, body, secret: template.title };
}
const read = async (org) => ({ ...(await arrange(org)), body: undefined });

async function withNote(org) {
  const { params } = await arrange(org);
  const body = { id: crypto.randomUUID(), kind: 'comment', text: 'Sent to the clinic' };
  await org.supervisor.call(addSubmissionNote, { params, body });
  return { params, body, secret: body.text };
}
const refused = { by: 'supervisor', colleague: 'refused', outsider: 'refused' };

export const cases: AccessCase[] = [
  { endpoint: addSubmissionNote, arrange: withNote, ...refused },
  {
    endpoint: listSubmissionNotes,
    arrange: async (org) => ({ ...(await withNote(org)), body: undefined }),
    ...refused,
  },
  { endpoint: createSubmission, by: 'worker', arrange, colleague: 'refused', outsider: 'refused' },
  {
    endpoint: getSubmission,
    by: 'supervisor',
    arrange: read,
    colleague: 'refused',
    outsider: 'refused',
  },
  {
    endpoint: listSubmissions,
    by: 'worker',
    arrange: read,
    colleague: 'unaware',
    outsider: 'unaware',
  },
];
