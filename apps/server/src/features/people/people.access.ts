import {
  createUser,
  deleteTeam,
  getUser,
  listSupervisors,
  listUsers,
  putTeam,
  updateProfile,
  updateUser,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

const anyAdmin = { by: 'admin', colleague: 'allowed' } as const;

export const cases: AccessCase[] = [
  {
    ...anyAdmin,
    endpoint: createUser,
    arrange: async () => ({ body: { name: 'New Hire', role: 'worker' } }),
    outsider: 'unaware',
  },
  {
    ...anyAdmin,
    endpoint: updateUser,
    arrange: async ({ worker }) => ({ params: { id: worker.id }, body: { active: false } }),
    outsider: 'refused',
  },
  {
    ...anyAdmin,
    endpoint: getUser,
    arrange: async ({ worker }) => ({ params: { id: worker.id }, secret: worker.email }),
    outsider: 'refused',
  },
  { ...anyAdmin, endpoint: listUsers, outsider: 'unaware' },
  { ...anyAdmin, endpoint: listSupervisors, outsider: 'unaware' },
  {
    endpoint: updateProfile,
    by: 'worker',
    arrange: async () => ({ body: { phone: '604 555 0100' } }),
    colleague: 'unaware',
    outsider: 'unaware',
  },
  {
    ...anyAdmin,
    endpoint: putTeam,
    arrange: async ({ team }) => ({ params: { id: team.id }, body: { ...team, name: 'Renamed' } }),
    outsider: 'refused',
  },
  {
    ...anyAdmin,
    endpoint: deleteTeam,
    arrange: async ({ team }) => ({ params: { id: team.id } }),
    outsider: 'unaware',
  },
];
