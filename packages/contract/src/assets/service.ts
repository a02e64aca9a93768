// An asset is out of service while it has a stop that nobody has cleared.
import { z } from 'zod';
import { endpoint, everyone, supervisors } from '../core/endpoint';
import { feed, rowVersion } from '../core/feed';
import { id, idParams, instant, text } from '../core/schemas';

export const MAX_SERVICE_REASON = 2000;

const assetStopSchema = z.object({
  id,
  assetId: id,
  userId: id,
  reason: z.string(),
  at: instant,
  submissionId: id.nullable(),
  returnedAt: instant.nullable(),
  returnedBy: id.nullable(),
  returnReason: z.string().nullable(),
  rowVersion,
});
export type AssetStop = z.infer<typeof assetStopSchema>;

export const assetStopsFeed = feed('assetStops', assetStopSchema);

/** Everyone in the organization can read the reason. */
export const serviceReasonSchema = z.object({ reason: text(MAX_SERVICE_REASON).trim().min(1) });

export const createAssetStop = endpoint({
  method: 'POST',
  path: '/assets/:id/stops',
  summary:
    "Take an asset out of service and alert the caller's supervisor. Taken on any plan, and before the asset itself has arrived",
  access: everyone,
  params: idParams,
  body: serviceReasonSchema.extend({ id, at: instant, submissionId: id.nullable().default(null) }),
  response: assetStopSchema,
});
export type AssetStopWrite = z.output<typeof createAssetStop.body>;

export const returnAssetToService = endpoint({
  method: 'POST',
  path: '/assets/:id/return',
  summary: 'Clear the stops that are named, on any plan. Any other keeps the asset out of service',
  access: { ...supervisors, withoutMfa: true },
  params: idParams,
  body: serviceReasonSchema.extend({ stopIds: z.array(id).min(1).max(10_000), at: instant }),
  /** Those that were named, and any that still stand. */
  response: z.object({ stops: z.array(assetStopSchema) }),
});
export type AssetReturn = z.output<typeof returnAssetToService.body>;

export const getAssetStop = endpoint({
  method: 'GET',
  path: '/asset-stops/:id',
  summary: 'The stop that an alert of the kind asset_stop is about',
  access: { ...everyone, withoutMfa: true },
  params: idParams,
  response: assetStopSchema.extend({
    /** Null until the asset has arrived. */
    asset: z.object({ name: z.string(), tag: z.string(), outOfService: z.boolean() }).nullable(),
  }),
});
