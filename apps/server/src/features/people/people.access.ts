import { createUser, putTeam } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

export const cases: AccessCase[] = [
  {
    endpoint: createUser,
    by: 'admin',
    arrange: async () => ({ body: { name: 'New Hire', role: 'worker' } }),
    colleague: 'allowed',
    outsider: 'unaware',
  },
  {
    endpoint: putTeam,
    by: 'admin',
    arrange: async ({ team }) => ({ params: { id: team.id }, body: { ...team, name: 'Renamed' } }),
    colleague: 'allowed',
    outsider: 'refused',
  },
];
