import { createImport } from '@safety/contract';

/** Uploads a file, or lines of text, and imports it. */
export async function importFile(admin, kind, content: string[] | Uint8Array, choices = {}) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  const body = { kind, fileKey: await admin.upload(bytes), ...choices };
  return admin.call(createImport, { body });
}

export const countsOf = ({ created, updated, unchanged, rejectedCount }) => ({
  created,
  updated,
  unchanged,
  rejected: rejectedCount,
});
