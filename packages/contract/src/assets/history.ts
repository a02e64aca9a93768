import { z } from 'zod';
import { endpoint, everyone } from '../core/endpoint';
import { feed } from '../core/feed';
import { done, id, idParams, instant, pageOf, pageQuery } from '../core/schemas';
import { assetFieldValue } from './register';

const value = z.union([assetFieldValue, z.array(z.string())]);
const changes = z.array(
  z.object({ property: z.string(), field: z.string().optional(), from: value, to: value }),
);

const event = z.object({ id: z.string(), at: instant, userId: id.nullable() });

const assetEventSchema = z.discriminatedUnion('kind', [
  event.extend({ kind: z.literal('created'), assignedUserId: id.nullable() }),
  /** `lost` is an edit that a later one, made without sight of it, has replaced. */
  event.extend({ kind: z.literal('edited'), changes, lost: z.boolean() }),
  event.extend({ kind: z.enum(['stopped', 'returned']), reason: z.string() }),
  event.extend({
    kind: z.literal('inspected'),
    title: z.string(),
    /** `completed` is a form in which no check was passed or failed. */
    outcome: z.enum(['passed', 'failed', 'completed']),
    failedCount: z.int(),
    /** Null unless the caller may read the submission. */
    submissionId: id.nullable(),
  }),
]);
export type AssetEvent = z.infer<typeof assetEventSchema>;

export const listAssetHistory = endpoint({
  method: 'GET',
  path: '/assets/:id/history',
  summary: "An asset's inspections, edits and service status, newest first, without answers",
  access: { ...everyone, paid: true },
  params: idParams,
  query: pageQuery,
  response: pageOf(assetEventSchema),
});

const lostAssetEditSchema = z.object({ id, assetId: id, at: instant, changes });
export type LostAssetEdit = z.infer<typeof lostAssetEditSchema>;

/** The caller's edits that lost, until they say that they have seen them. */
export const lostAssetEditsFeed = feed('lostAssetEdits', lostAssetEditSchema);

export const acknowledgeLostAssetEdit = endpoint({
  method: 'POST',
  path: '/asset-edits/:id/acknowledge',
  summary: 'Say that the caller knows that this edit of theirs was replaced',
  access: everyone,
  params: idParams,
  response: done,
});
