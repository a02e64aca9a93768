import { randomUUID } from 'node:crypto';
import {
  publishRevision,
  putDocument,
  putFolder,
  requestSignatures,
  signDocument,
} from '@safety/contract';
import { makeImage, makePdf } from './files';

export const saveFolder = (admin, { id = randomUUID(), ...changes } = {}) =>
  admin.call(putFolder, { params: { id }, body: { name: 'Procedures', ...changes } });

/** Makes a folder and a file for the document, unless it is given them. */
export async function saveDocument(admin, { id = randomUUID(), ...changes } = {}) {
  const body = { title: 'Lockout', kind: 'sop', ...changes };
  body.folderId ??= (await saveFolder(admin)).id;
  body.fileKey ??= await admin.upload(await makePdf(body.title));
  return admin.call(putDocument, { params: { id }, body });
}

export async function revise(admin, { id, revision }, note = 'A new step 3.') {
  const fileKey = await admin.upload(await makePdf(note));
  const body = { revision: revision + 1, fileKey, note };
  return admin.call(publishRevision, { params: { id }, body });
}

export const askFor = (admin, { id }, signers) =>
  admin.call(requestSignatures, { params: { id }, body: signers });

/** Signs the revision that the given copy of the document has. */
export async function sign(person, { id, revision, publishedAt }, changes = {}) {
  const body = { revision, signedAt: publishedAt, ...changes };
  body.fileKey ??= await person.upload(await makeImage());
  return { ...(await person.call(signDocument, { params: { id }, body })), fileKey: body.fileKey };
}
