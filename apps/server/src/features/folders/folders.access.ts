import { putFolder } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { saveFolder } from '@safety/testing/folders';

export const cases: AccessCase[] = [
  {
    endpoint: putFolder,
    by: 'admin',
    async arrange({ admin }) {
      const { id, name } = await saveFolder(admin, { name: 'Blasting plans' });
      return { params: { id }, body: { name: 'Renamed' }, secret: name };
    },
    colleague: 'allowed',
    outsider: 'unaware',
  },
];
