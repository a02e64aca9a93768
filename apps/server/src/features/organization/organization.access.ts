import { randomUUID } from 'node:crypto';
import { getPlan, listTimeZones, putOrganization, putPlan, putSite } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

export const cases: AccessCase[] = [
  { endpoint: listTimeZones, by: 'admin', colleague: 'allowed', outsider: 'unaware' },
  { endpoint: getPlan, by: 'worker', colleague: 'allowed', outsider: 'unaware' },
  {
    endpoint: putPlan,
    by: 'admin',
    arrange: async () => ({ body: { plan: 'pro', planActive: false } }),
    colleague: 'allowed',
    outsider: 'unaware',
  },
  {
    endpoint: putOrganization,
    by: 'admin',
    arrange: async ({ id }) => ({ body: { name: 'Renamed', timeZone: 'UTC' }, secret: id }),
    colleague: 'allowed',
    outsider: 'unaware',
  },
  {
    endpoint: putSite,
    by: 'admin',
    async arrange({ admin }) {
      const params = { id: randomUUID() };
      await admin.call(putSite, { params, body: { name: 'Quarry' } });
      return { params, body: { name: 'Renamed' }, secret: 'Quarry' };
    },
    colleague: 'allowed',
    outsider: 'unaware',
  },
];
