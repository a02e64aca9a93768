import { randomUUID } from 'node:crypto';
import { putCertificate } from '@safety/contract';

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

export const saveCertificate = (person, changes = {}) =>
  person.call(putCertificate, certificateInput(changes));
