import { randomUUID } from 'node:crypto';
import { getChanges, getFile, getFileInfo, putFile } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

const secret = 'private bytes';
const ownFile = async ({ worker }) => ({
  params: { key: await worker.upload(Buffer.from(secret)) },
  secret,
});

export const cases: AccessCase[] = [
  {
    endpoint: getChanges,
    by: 'worker',
    arrange: async ({ worker }) => ({ secret: worker.email }),
    colleague: 'unaware',
    outsider: 'unaware',
  },
  {
    endpoint: putFile,
    by: 'worker',
    arrange: async () => ({ params: { key: randomUUID() }, body: secret }),
    colleague: 'unaware',
    outsider: 'unaware',
  },
  { endpoint: getFile, by: 'worker', arrange: ownFile, colleague: 'refused', outsider: 'refused' },
  {
    endpoint: getFileInfo,
    by: 'worker',
    arrange: ownFile,
    colleague: 'refused',
    outsider: 'refused',
  },
];
