import { z } from 'zod';
import { admins, endpoint, everyone } from './core/endpoint';
import { id, idParams, instant, pageOf, pageQuery, text } from './core/schemas';

/** Whether training and signed safety records stay under the person's name. */
const keptRecords = z.enum(['named', 'anonymous']);
export type KeptRecords = z.infer<typeof keptRecords>;

const deletionRequestSchema = z.object({
  id,
  userId: id,
  name: z.string(),
  /** Where the decision is mailed. */
  email: z.string().nullable(),
  requestedBy: id,
  requestedAt: instant,
  reason: z.string(),
  state: z.enum(['open', 'withdrawn', 'declined', 'approved']),
  closedBy: id.nullable(),
  closedAt: instant.nullable(),
  /** Why it was declined. */
  answer: z.string(),
  records: keptRecords.nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

const words = text(2000).trim();

export const requestDeletion = endpoint({
  method: 'POST',
  path: '/deletion-requests',
  summary: "Ask for one's data to be deleted. An admin may ask for someone else",
  access: everyone,
  body: z.object({ userId: id.optional(), reason: words.default('') }),
  response: deletionRequestSchema,
});

export const listDeletionRequests = endpoint({
  method: 'GET',
  path: '/deletion-requests',
  summary: "Deletion requests, newest first: one's own, or everyone's for an admin",
  access: everyone,
  query: pageQuery.extend({ userId: id.optional(), status: z.enum(['open', 'closed']).optional() }),
  response: pageOf(deletionRequestSchema),
});

export const getDeletionRequest = endpoint({
  method: 'GET',
  path: '/deletion-requests/:id',
  summary: 'One deletion request',
  access: everyone,
  params: idParams,
  response: deletionRequestSchema,
});

export const withdrawDeletion = endpoint({
  method: 'POST',
  path: '/deletion-requests/:id/withdraw',
  summary: 'Take back a request that has not been decided',
  access: everyone,
  params: idParams,
  response: deletionRequestSchema,
});

export const declineDeletion = endpoint({
  method: 'POST',
  path: '/deletion-requests/:id/decline',
  summary: 'Decline a request. The person is mailed the answer',
  access: admins,
  params: idParams,
  body: z.object({ answer: words.min(1) }),
  response: deletionRequestSchema,
});

export const approveDeletion = endpoint({
  method: 'POST',
  path: '/deletion-requests/:id/approve',
  summary: 'Deactivate the person and erase their data, from the history too. It cannot be undone',
  access: admins,
  params: idParams,
  body: z.object({ records: keptRecords }),
  response: deletionRequestSchema,
});
