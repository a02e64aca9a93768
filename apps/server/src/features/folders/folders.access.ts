import { fileFolder, findFolderItems, listFolderItems, putFolder } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { saveFolder } from '@safety/testing/folders';

async function arrange({ admin }) {
  const { id, name } = await saveFolder(admin, { name: 'Blasting plans' });
  await saveFolder(admin, { name, parentId: id });
  return { params: { id }, query: { search: 'blasting' }, secret: name };
}
const openToAll = { arrange, colleague: 'allowed', outsider: 'unaware' } as const;

export const cases: AccessCase[] = [
  {
    ...openToAll,
    endpoint: putFolder,
    by: 'admin',
    arrange: async (org) => ({ ...(await arrange(org)), body: { name: 'Renamed' } }),
  },
  {
    endpoint: fileFolder,
    by: 'admin',
    arrange: async (org) => ({ ...(await arrange(org)), body: { archived: true } }),
    colleague: 'allowed',
    outsider: 'refused',
  },
  { ...openToAll, endpoint: listFolderItems, by: 'worker', outsider: 'refused' },
  { ...openToAll, endpoint: findFolderItems, by: 'worker' },
];
