import { z } from 'zod';
import { endpoint, everyone } from '../core/endpoint';
import { feed, rowVersion } from '../core/feed';
import { saying } from '../core/problems';
import { id, idParams, instant, label, pageOf, pageQuery, text } from '../core/schemas';

export const MAX_ASSET_FIELDS = 100;
export const MAX_ASSET_LABELS = 1000;
export const MAX_QUEUED_ASSET_EDITS = 100;

const access = { ...everyone, paid: true };

export const assetFieldValue = z.union([z.string(), z.number(), z.boolean(), z.null()]);

const assetSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  tag: z.string(),
  serial: z.string(),
  assignedUserId: id.nullable(),
  fields: z.record(z.string(), assetFieldValue),
  parentId: id.nullable(),
  formTemplateIds: z.array(id),
  requiredTypeId: id.nullable(),
  retired: z.boolean(),
  updatedAt: instant,
  rowVersion,
});
export type Asset = z.infer<typeof assetSchema>;

export const assetsFeed = feed('assets', assetSchema);

/** One field, as a person types it. */
export const assetFieldSchema = z.object({ name: label, value: text(2000) });

const code = text(200)
  .trim()
  .nullable()
  .transform((value) => value ?? '');

/** `tag`, `requiredTypeId` and `retired` stay as they are when they are left out. */
export const assetContentSchema = z.object({
  name: label,
  tag: code.optional(),
  serial: code.default(''),
  assignedUserId: id.nullable().default(null),
  fields: z
    .record(
      assetFieldSchema.shape.name,
      z.union([assetFieldSchema.shape.value, z.number(), z.boolean(), z.null()]),
    )
    .refine((fields) => Object.keys(fields).length <= MAX_ASSET_FIELDS, {
      error: saying('An asset has at most {{max}} fields.'),
      params: { max: MAX_ASSET_FIELDS },
    })
    .default({}),
  parentId: id.nullable().default(null),
  formTemplateIds: z
    .array(id)
    .max(100)
    .transform((ids) => [...new Set(ids)])
    .default([]),
  requiredTypeId: id.nullable().optional(),
  retired: z.boolean().optional(),
});

export const putAsset = endpoint({
  method: 'PUT',
  path: '/assets/:id',
  summary:
    "Create or change an asset. The latest updatedAt wins. A worker creates only sub-assets, and a worker's edit leaves parent, forms, required certificate and retirement as they are",
  access,
  params: idParams,
  body: assetContentSchema.extend({
    updatedAt: instant,
    /** What the author was looking at. It tells what they changed, and which edits they never saw. */
    basedOn: z
      .object({
        content: assetContentSchema,
        rowVersion: z.int32().min(0),
        /** The `updatedAt` of the author's own edits that lay, still unsent, over that row. */
        queued: z.array(instant).max(MAX_QUEUED_ASSET_EDITS).default([]),
      })
      .optional(),
  }),
  response: assetSchema,
});
export type AssetWrite = z.output<typeof putAsset.body>;

const assetWithStatus = assetSchema.extend({ outOfService: z.boolean() });

export const getAsset = endpoint({
  method: 'GET',
  path: '/assets/:id',
  summary: 'One asset, with its service status',
  access,
  params: idParams,
  response: assetWithStatus,
});

export const listAssets = endpoint({
  method: 'GET',
  path: '/assets',
  summary: "The organization's assets, retired ones too, by name",
  access,
  query: pageQuery,
  response: pageOf(assetWithStatus),
});

export const checkAssetOperator = endpoint({
  method: 'GET',
  path: '/assets/:id/operators/:userId',
  summary:
    'Whether a person has the certificate that an asset requires, and nothing else of theirs',
  access,
  params: idParams.extend({ userId: id }),
  response: z.object({ requiredTypeId: id.nullable(), qualified: z.boolean() }),
});

export const LABEL_PAPERS = ['A4', 'LETTER'] as const;
export type LabelPaper = (typeof LABEL_PAPERS)[number];

export const printAssetLabels = endpoint({
  method: 'POST',
  path: '/asset-labels',
  summary: 'A PDF of QR labels for these assets, in this order',
  access: { ...access, withoutMfa: false },
  body: z.object({
    assetIds: z.array(id).min(1).max(MAX_ASSET_LABELS),
    paper: z.enum(LABEL_PAPERS),
  }),
  response: 'bytes',
});
