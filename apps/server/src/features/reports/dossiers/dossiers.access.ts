import {
  getAuditPackProgress,
  getLoneSessionPdf,
  getSubmissionPdf,
  getTrainingRecordPdf,
  makeAuditPack,
  sizeAuditPack,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { packOf } from '@safety/testing/dossiers';
import { publishTemplate, submit } from '@safety/testing/forms';
import { loneSession } from '@safety/testing/lone-worker';

const refused = { by: 'supervisor', colleague: 'refused', outsider: 'refused' };

const about = (endpoint, make) => ({
  endpoint,
  arrange: async (org, server) => ({ params: { id: (await make(org, server)).id } }),
  ...refused,
});

const ofWorker = async ({ worker }) => ({
  params: { id: crypto.randomUUID() },
  body: { of: 'people', userIds: [worker.id] },
});

export const cases: AccessCase[] = [
  about(getSubmissionPdf, async ({ admin, worker }) =>
    submit(worker, await publishTemplate(admin)),
  ),
  about(getTrainingRecordPdf, ({ worker }) => worker),
  about(getLoneSessionPdf, ({ worker }, server) => loneSession(server, worker).start()),
  about(getAuditPackProgress, ({ supervisor }, server) => packOf(server, supervisor, { of: 'me' })),
  { endpoint: sizeAuditPack, arrange: ofWorker, ...refused },
  { endpoint: makeAuditPack, arrange: ofWorker, ...refused },
];
