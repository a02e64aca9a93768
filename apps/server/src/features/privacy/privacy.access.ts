import {
  approveDeletion,
  declineDeletion,
  getDeletionRequest,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletion,
} from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

const asked =
  (body?: object) =>
  async ({ worker }) => {
    const { id, reason } = await worker.call(requestDeletion, { body: { reason: 'Emigrating' } });
    return { params: { id }, body: body && { userId: worker.id, ...body }, secret: reason };
  };

const own = { by: 'worker', arrange: asked(), colleague: 'refused', outsider: 'refused' } as const;
const anyAdmin = { by: 'admin', colleague: 'allowed', outsider: 'refused' } as const;

export const cases: AccessCase[] = [
  { ...own, endpoint: requestDeletion, arrange: asked({}) },
  { ...own, endpoint: getDeletionRequest },
  { ...own, endpoint: withdrawDeletion },
  { ...own, endpoint: listDeletionRequests, colleague: 'unaware', outsider: 'unaware' },
  { ...anyAdmin, endpoint: declineDeletion, arrange: asked({ answer: 'A claim is open.' }) },
  { ...anyAdmin, endpoint: approveDeletion, arrange: asked({ records: 'named' }) },
];
