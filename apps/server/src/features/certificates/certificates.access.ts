import { getCertificate, listCertificates, putCertificate } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { certificateInput, saveCertificate } from '@safety/testing/certificates';

async function arrange({ worker }) {
  const { id, name } = await saveCertificate(worker, { name: 'Blasting licence' });
  return { ...certificateInput({ id }), query: { userId: worker.id }, secret: name };
}
const read = async (org) => ({ ...(await arrange(org)), body: undefined });

export const cases: AccessCase[] = [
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
