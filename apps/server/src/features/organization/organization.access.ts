import { getPlan, putPlan } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

export const cases: AccessCase[] = [
  { endpoint: getPlan, by: 'worker', colleague: 'allowed', outsider: 'unaware' },
  {
    endpoint: putPlan,
    by: 'admin',
    arrange: async () => ({ body: { plan: 'pro', planActive: false } }),
    colleague: 'allowed',
    outsider: 'unaware',
  },
];
