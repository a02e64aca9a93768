import { logout, renewSession } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

export const cases: AccessCase[] = [
  { endpoint: renewSession, by: 'worker', colleague: 'unaware', outsider: 'unaware' },
  { endpoint: logout, by: 'worker', colleague: 'unaware', outsider: 'unaware' },
];
