import {
  fileDocument,
  getSigningProgress,
  listDocumentSignatures,
  listOwedSignatures,
  publishRevision,
  putDocument,
  requestSignatures,
  signDocument,
  withdrawSignatureRequests,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { makeImage, makePdf } from '@safety/testing/files';
import { askFor, saveDocument, sign } from '@safety/testing/folders';

const adminWrite = (endpoint, bodyOf): AccessCase => ({
  endpoint,
  by: 'admin',
  async arrange(org) {
    const saved = await saveDocument(org.admin, { title: 'Blasting plan' });
    return { params: { id: saved.id }, body: await bodyOf(saved, org), secret: saved.title };
  },
  colleague: 'allowed',
  outsider: 'refused',
});

const supervisorRead = (endpoint, { signed = false, secretOf }): AccessCase => ({
  endpoint,
  by: 'supervisor',
  async arrange(org) {
    const saved = await saveDocument(org.admin);
    await askFor(org.admin, saved, { userIds: [org.worker.id] });
    if (signed) await sign(org.worker, saved);
    return { params: { id: saved.id }, query: { revision: 1 }, secret: secretOf(org) };
  },
  colleague: 'unaware',
  outsider: 'refused',
});

const namingTheWorker = (_, { worker }) => ({ userIds: [worker.id] });

export const cases: AccessCase[] = [
  adminWrite(putDocument, (saved) => ({ ...saved, title: 'Plan' })),
  adminWrite(fileDocument, () => ({ archived: true })),
  adminWrite(publishRevision, async (saved, { admin }) => {
    const body = { revision: 2, note: 'Wider', fileKey: await admin.upload(await makePdf('Two')) };
    await admin.call(publishRevision, { params: { id: saved.id }, body });
    return body;
  }),
  adminWrite(requestSignatures, namingTheWorker),
  adminWrite(withdrawSignatureRequests, namingTheWorker),
  {
    endpoint: signDocument,
    by: 'worker',
    async arrange({ admin, worker }) {
      const { id, publishedAt: signedAt } = await saveDocument(admin);
      const fileKey = await worker.upload(await makeImage());
      return { params: { id }, body: { revision: 1, userId: worker.id, fileKey, signedAt } };
    },
    colleague: 'refused',
    outsider: 'refused',
  },
  supervisorRead(getSigningProgress, { secretOf: () => '"asked":1' }),
  supervisorRead(listOwedSignatures, { secretOf: ({ worker }) => worker.id }),
  supervisorRead(listDocumentSignatures, { signed: true, secretOf: ({ worker }) => worker.id }),
];
