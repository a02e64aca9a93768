import {
  deleteRequirement,
  getMatrixTotals,
  getReadiness,
  listMatrix,
  listUserSignatures,
  putRequirement,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { saveType } from '@safety/testing/certificates';
import { saveDocument, sign } from '@safety/testing/folders';
import { saveRequirement } from '@safety/testing/requirements';

const required = async ({ admin }) => saveRequirement(admin, 'certificate', await saveType(admin));
const hidden = { colleague: 'unaware', outsider: 'unaware' };

export const cases: AccessCase[] = [
  {
    endpoint: putRequirement,
    by: 'admin',
    async arrange(org) {
      const { id, kind, targetId } = await required(org);
      return { params: { id }, body: { kind, targetId, jobTitle: 'Rigger' } };
    },
    colleague: 'allowed',
    outsider: 'refused',
  },
  {
    endpoint: deleteRequirement,
    by: 'admin',
    arrange: async (org) => ({ params: { id: (await required(org)).id } }),
    colleague: 'allowed',
    outsider: 'refused',
  },
  {
    endpoint: getReadiness,
    by: 'supervisor',
    arrange: async ({ worker }) => ({ params: { id: worker.id } }),
    colleague: 'refused',
    outsider: 'refused',
  },
  {
    endpoint: listUserSignatures,
    by: 'supervisor',
    async arrange({ admin, worker }) {
      const { documentId, signedAt } = await sign(worker, await saveDocument(admin));
      return { params: { id: worker.id }, query: { documentId }, secret: signedAt };
    },
    ...hidden,
  },
  {
    endpoint: listMatrix,
    by: 'supervisor',
    arrange: async ({ worker }) => ({ query: { userIds: worker.id }, secret: worker.name }),
    ...hidden,
  },
  {
    endpoint: getMatrixTotals,
    by: 'supervisor',
    arrange: async ({ worker, team }) => ({
      query: { teamId: team.id, include: 'userIds' },
      secret: worker.id,
    }),
    ...hidden,
  },
];
