import { closeFirstSteps, getFirstSteps } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

const byAdmins = { by: 'admin', colleague: 'allowed', outsider: 'unaware' };

export const cases: AccessCase[] = [
  { ...byAdmins, endpoint: getFirstSteps, arrange: async () => ({ secret: '"done":true' }) },
  { ...byAdmins, endpoint: closeFirstSteps },
];
