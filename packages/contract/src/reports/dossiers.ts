import { z } from 'zod';
import { endpoint, everyone, type SignedInAccess } from '../core/endpoint';
import { MB } from '../core/files';
import { saying } from '../core/problems';
import { calendarDate, daysInOrder, id, idParams } from '../core/schemas';

const pdf = { method: 'GET', access: everyone, params: idParams, response: 'bytes' } as const;

export const getSubmissionPdf = endpoint({
  ...pdf,
  path: '/submissions/:id/pdf',
  summary: 'A submission as a PDF, with its photos, signatures, comments and corrections',
});

export const getTrainingRecordPdf = endpoint({
  ...pdf,
  path: '/users/:id/training-record',
  summary: "A person's readiness, certificates, courses and signed procedures as a PDF",
});

export const getLoneSessionPdf = endpoint({
  ...pdf,
  path: '/lone/sessions/:id/pdf',
  summary: "A session's timeline as a PDF, with those of its alerts that the caller may read",
});

export const PACK_KINDS = [
  'training',
  'submissions',
  'procedures',
  'sessions',
  'actions',
  'stops',
] as const;
export type PackKind = (typeof PACK_KINDS)[number];

/** `files` and `bytes` are those of the source files. */
export const PACK_LIMITS = { records: 25_000, files: 50_000, bytes: 4096 * MB };

/** `all` is everyone whose records the caller may read. Both days are included; null leaves that end open. */
export const packScope = z
  .object({
    of: z.enum(['all', 'people', 'site', 'me']),
    teamIds: z.array(id).max(1000).default([]),
    userIds: z.array(id).max(10_000).default([]),
    siteId: id.nullable().default(null),
    from: calendarDate.nullable().default(null),
    to: calendarDate.nullable().default(null),
  })
  .refine(({ of, userIds, teamIds }) => of !== 'people' || userIds.length + teamIds.length > 0, {
    path: ['userIds'],
    error: saying('Choose at least one person or team.'),
  })
  .refine(({ of, siteId }) => of !== 'site' || siteId, {
    path: ['siteId'],
    error: saying('Choose a site.'),
  })
  .check(daysInOrder('from', 'to'));
export type PackScope = z.output<typeof packScope>;

const sizeSchema = z.object({
  /** Each stops counting just past the limit. */
  counts: z.record(z.enum(PACK_KINDS), z.int()),
  records: z.int(),
  files: z.int(),
  bytes: z.int(),
  /** The limit that it is past. Past that on records, files are not counted. */
  over: z.enum(['records', 'files', 'bytes']).nullable(),
});
export type PackSize = z.infer<typeof sizeSchema>;

/** These are POSTs only because a list of people is too long for an address. */
const reading: SignedInAccess = { ...everyone, withoutMfa: false };

export const sizeAuditPack = endpoint({
  method: 'POST',
  path: '/audit-packs/size',
  summary: 'How many records and source files an audit pack would hold',
  access: reading,
  body: packScope,
  response: sizeSchema,
});

export const makeAuditPack = endpoint({
  method: 'POST',
  path: '/audit-packs/:id/zip',
  summary:
    'A zip of the chosen records that the caller may read, with source files and an index. Each call needs a new id',
  access: reading,
  params: idParams,
  body: packScope,
  response: 'bytes',
});

const progressSchema = z.object({
  records: z.int(),
  done: z.int(),
  /** How many rows of the index name a problem. */
  problems: z.int(),
  finished: z.boolean(),
});
export type PackProgress = z.infer<typeof progressSchema>;

export const getAuditPackProgress = endpoint({
  method: 'GET',
  path: '/audit-packs/:id',
  summary: 'How far an audit pack that the caller asked for has got',
  access: reading,
  params: idParams,
  response: progressSchema,
});
