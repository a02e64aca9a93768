import { randomUUID } from 'node:crypto';
import { putCertificate, putCertificateType, verifyCertificate } from '@safety/contract';

export function certificateInput({ id = randomUUID(), ...changes } = {}) {
  return {
    params: { id },
    body: {
      name: 'First aid',
      issuer: 'Harbour School',
      issuedOn: '2020-01-15',
      expiresOn: null,
      fileKey: null,
      updatedAt: new Date().toISOString(),
      deleted: false,
      ...changes,
    },
  };
}

export const saveType = (admin, { id = randomUUID(), ...changes } = {}) =>
  admin.call(putCertificateType, { params: { id }, body: { name: 'First aid', ...changes } });

export const verify = (person, { id, revision }) =>
  person.call(verifyCertificate, { params: { id }, body: { revision } });

/** With someone else's `userId`, it is verified at once. */
export const saveCertificate = (person, changes = {}) =>
  person.call(putCertificate, certificateInput(changes));
