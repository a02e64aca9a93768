import { randomUUID } from 'node:crypto';
import { putDocument, putFolder } from '@safety/contract';
import { makePdf } from './files';

export const saveFolder = (admin, { id = randomUUID(), ...changes } = {}) =>
  admin.call(putFolder, { params: { id }, body: { name: 'Procedures', ...changes } });

/** Makes a folder and a file for the document, unless it is given them. */
export async function saveDocument(admin, { id = randomUUID(), ...changes } = {}) {
  const body = { title: 'Lockout', kind: 'sop', ...changes };
  body.folderId ??= (await saveFolder(admin)).id;
  body.fileKey ??= await admin.upload(await makePdf(body.title));
  return admin.call(putDocument, { params: { id }, body });
}
