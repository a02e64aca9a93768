import {
  getCertificate,
  listCertificates,
  listCertificatesToVerify,
  listCertificateTypes,
  listUntypedNames,
  putCertificate,
  putCertificateType,
  rejectCertificate,
  verifyCertificate,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { certificateInput, saveCertificate, saveType } from '@safety/testing/certificates';

async function arrange({ worker }) {
  const { id, name } = await saveCertificate(worker, { name: 'Blasting licence' });
  return { ...certificateInput({ id }), query: { userId: worker.id }, secret: name };
}
const read = async (org) => ({ ...(await arrange(org)), body: undefined });
const judge = async (org) => ({
  ...(await arrange(org)),
  body: { revision: 1, reason: 'Blurred' },
});

async function arrangeType({ admin }) {
  const { id, topic } = await saveType(admin, { topic: 'Explosives' });
  return { params: { id }, query: {}, secret: topic };
}

export const cases: AccessCase[] = [
  ...[verifyCertificate, rejectCertificate].map((endpoint) => ({
    endpoint,
    by: 'supervisor',
    arrange: judge,
    colleague: 'refused',
    outsider: 'refused',
  })),
  {
    endpoint: listCertificatesToVerify,
    by: 'supervisor',
    arrange: read,
    colleague: 'unaware',
    outsider: 'unaware',
  },
  {
    endpoint: putCertificateType,
    by: 'admin',
    arrange: async (org) => ({ ...(await arrangeType(org)), body: { name: 'Blasting' } }),
    colleague: 'allowed',
    outsider: 'unaware',
  },
  {
    endpoint: listCertificateTypes,
    by: 'worker',
    arrange: arrangeType,
    colleague: 'allowed',
    outsider: 'unaware',
  },
  {
    endpoint: listUntypedNames,
    by: 'admin',
    arrange: read,
    colleague: 'allowed',
    outsider: 'unaware',
  },
  { endpoint: putCertificate, by: 'worker', arrange, colleague: 'refused', outsider: 'unaware' },
  {
    endpoint: getCertificate,
    by: 'supervisor',
    arrange: read,
    colleague: 'refused',
    outsider: 'refused',
  },
  {
    endpoint: listCertificates,
    by: 'worker',
    arrange: read,
    colleague: 'unaware',
    outsider: 'unaware',
  },
];
