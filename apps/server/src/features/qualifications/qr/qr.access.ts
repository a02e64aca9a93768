import { randomUUID } from 'node:crypto';
import { getQr, listScans, logUncheckedScan, verifyQr } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

const codeOf = async (person) => (await person.call(getQr, {})).code;

export const cases: AccessCase[] = [
  {
    endpoint: getQr,
    by: 'worker',
    arrange: async ({ worker }) => ({ secret: (await codeOf(worker)).split('.')[1] }),
    colleague: 'unaware',
    outsider: 'unaware',
  },
  {
    endpoint: verifyQr,
    by: 'supervisor',
    arrange: async ({ worker }) => ({ body: { code: await codeOf(worker) }, secret: worker.name }),
    colleague: 'allowed',
    outsider: 'refused',
  },
  {
    endpoint: logUncheckedScan,
    by: 'supervisor',
    arrange: async ({ worker }, { clock }) => ({
      params: { id: randomUUID() },
      body: { outcome: 'unanswered', code: await codeOf(worker), siteId: null, at: clock.now() },
      secret: worker.id,
    }),
    colleague: 'unaware',
    outsider: 'unaware',
  },
  {
    endpoint: listScans,
    by: 'supervisor',
    async arrange({ supervisor, worker }) {
      await supervisor.call(verifyQr, { body: { code: await codeOf(worker) } });
      return { secret: worker.id };
    },
    colleague: 'unaware',
    outsider: 'unaware',
  },
];
