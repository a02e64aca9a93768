import { getSystemStatus } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

export const cases: AccessCase[] = [
  { endpoint: getSystemStatus, by: 'admin', colleague: 'allowed', outsider: 'unaware' },
];
