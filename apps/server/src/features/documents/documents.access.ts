import { putDocument } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { saveDocument } from '@safety/testing/folders';

export const cases: AccessCase[] = [
  {
    endpoint: putDocument,
    by: 'admin',
    async arrange({ admin }) {
      const saved = await saveDocument(admin, { title: 'Blasting plan' });
      return { params: { id: saved.id }, body: { ...saved, title: 'Plan' }, secret: saved.title };
    },
    colleague: 'allowed',
    outsider: 'refused',
  },
];
