import { randomUUID } from 'node:crypto';
import { createSubmission, putFolder, putTemplate } from '@safety/contract';

/** A field whose label is its key, unless `more` gives another. */
export const field = (key: string, type: string, more = {}) => ({
  key,
  label: key,
  type,
  required: false,
  ...more,
});

/** Publishes a template, in a new folder unless `folderId` names one. */
export async function publishTemplate(admin, { id = randomUUID(), folderId, ...changes } = {}) {
  if (!folderId) {
    folderId = randomUUID();
    const body = { name: `Inspections ${folderId.slice(0, 4)}`, parentId: null };
    await admin.call(putFolder, { params: { id: folderId }, body });
  }
  const fields = [field('notes', 'text')];
  return admin.call(putTemplate, {
    params: { id },
    body: { folderId, title: 'Ladder inspection', language: 'en', fields, ...changes },
  });
}

/** The body of a new submission of this template version. */
export function submissionOf(template, values = {}, changes = {}) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    templateId: template.id,
    templateVersion: template.version,
    values,
    attachments: [],
    createdAt: now,
    submittedAt: now,
    ...changes,
  };
}

export const submit = (person, ...parts) =>
  person.call(createSubmission, { body: submissionOf(...parts) });
