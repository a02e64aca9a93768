import {
  getActionOverview,
  getExpiryOverview,
  getHistoryEntry,
  getReadinessOverview,
  listHistory,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { openByHand } from '@safety/testing/actions';
import { saveCertificate } from '@safety/testing/certificates';

const ownTeams = { by: 'supervisor', colleague: 'unaware', outsider: 'unaware' };

export const cases: AccessCase[] = [
  {
    endpoint: listHistory,
    by: 'admin',
    arrange: async ({ admin, team }) => ({ query: { actorId: admin.id }, secret: team.id }),
    colleague: 'allowed',
    outsider: 'unaware',
  },
  {
    endpoint: getHistoryEntry,
    by: 'admin',
    async arrange({ admin }) {
      const [{ id, record }] = (await admin.call(listHistory, { query: {} })).items;
      return { params: { id }, secret: record.id };
    },
    colleague: 'allowed',
    outsider: 'refused',
  },
  {
    endpoint: getReadinessOverview,
    arrange: async ({ team }) => ({ secret: team.id }),
    ...ownTeams,
  },
  {
    endpoint: getExpiryOverview,
    async arrange({ worker }) {
      await saveCertificate(worker, { expiresOn: '2021-01-15' });
      return { secret: '"expired":1' };
    },
    ...ownTeams,
  },
  {
    endpoint: getActionOverview,
    async arrange({ supervisor, worker }) {
      await openByHand(supervisor, worker);
      return { secret: worker.id };
    },
    ...ownTeams,
  },
];
