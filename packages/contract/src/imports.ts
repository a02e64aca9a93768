import { z } from 'zod';
import { admins, endpoint } from './core/endpoint';
import { MB } from './core/files';
import { saying } from './core/problems';
import { id, idParams, instant, pageOf, pageQuery, text } from './core/schemas';

export const MAX_IMPORT_BYTES = 20 * MB;
/** How many rejections, notes and changes an answer lists. The counts are of them all. */
export const MAX_IMPORT_LISTED = 1000;

export const IMPORT_KINDS = ['people', 'certificates', 'assets'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];
const kind = z.enum(IMPORT_KINDS, saying('Choose people, certificates or assets.'));

const WHO = [
  'person',
  'firstName',
  'lastName',
  'secondSurname',
  'email',
  'employeeNumber',
  'personId',
] as const;

/** What a column can hold. */
export const IMPORT_FIELDS = {
  people: [...WHO, 'jobTitle', 'phone', 'site', 'teams', 'role', 'active', 'language', 'ignored'],
  certificates: [
    ...WHO,
    'certificate',
    'issuer',
    'issuedOn',
    'expiresOn',
    'earned',
    'matrix',
    'ignored',
  ],
  assets: ['asset', 'tag', 'serial', 'parent', ...WHO, 'assetId', 'parentId', 'extra', 'ignored'],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];
/** Any other field belongs to one column at most. */
export const REPEATABLE_IMPORT_FIELDS: readonly ImportField[] = [
  'earned',
  'matrix',
  'extra',
  'ignored',
];
const field = z.enum(
  Object.values(IMPORT_FIELDS).flat(),
  saying('This is not a field of an import.'),
);

/** The answers to the questions that a file may raise, and the admin's choices. */
export const importChoicesSchema = z.object({
  sheet: text(200).optional(),
  dateOrder: z
    .enum(
      ['day-first', 'month-first', 'year-first'],
      saying('Choose day-first, month-first or year-first.'),
    )
    .optional(),
  datesAre: z.enum(['completion', 'expiry'], saying('Choose completion or expiry.')).optional(),
  /** By the column's letter. A column that is not named goes by its heading. */
  columns: z.record(z.string().regex(/^[A-Z]{1,3}$/), field).optional(),
  /** The admin vouches for the certificates. */
  verified: z.boolean().optional(),
});
export type ImportChoices = z.output<typeof importChoicesSchema>;

const questionSchema = z.object({
  id: z.enum(['sheet', 'dateOrder', 'datesAre', 'columns']),
  message: z.string(),
  /** To pick one, send the request again with its `answer` added. */
  options: z.array(z.object({ label: z.string(), answer: importChoicesSchema })),
});
export type ImportQuestion = z.output<typeof questionSchema>;

const remarkSchema = z.object({
  /** As the spreadsheet numbers it. */
  row: z.int(),
  /** The person or asset that the row names, as it is written there. */
  name: z.string(),
  /** Such as C5. */
  cell: z.string(),
  column: z.string(),
  value: z.string(),
  reason: z.string(),
});
export type ImportRemark = z.output<typeof remarkSchema>;

const changeSchema = z.object({
  row: z.int(),
  outcome: z.enum(['created', 'updated', 'unchanged']),
  title: z.string(),
  /** All the values of a new record, and those that change in an updated one. */
  values: z.array(z.object({ label: z.string(), from: z.string().optional(), to: z.string() })),
});
export type ImportChange = z.output<typeof changeSchema>;

const counts = { created: z.int(), updated: z.int(), unchanged: z.int(), rejectedCount: z.int() };

const resultSchema = z.object({
  ...counts,
  rejected: z.array(remarkSchema),
  /** While there is one, nothing is stored or counted. */
  questions: z.array(questionSchema),
  /** About rows that were accepted. */
  notes: z.array(remarkSchema),
  changes: z.array(changeSchema),
  columns: z.array(
    z.object({ letter: z.string(), heading: z.string(), example: z.string(), field }),
  ),
  /** A CSV of the rejected rows with their reasons, to mend and import again. */
  rejectedFileKey: id.nullable(),
});
export type ImportResult = z.output<typeof resultSchema>;

export const createImport = endpoint({
  method: 'POST',
  path: '/imports',
  summary: 'Import an uploaded CSV or XLSX file, or with dryRun say what that would do',
  access: admins,
  body: importChoicesSchema.extend({
    kind,
    fileKey: id,
    dryRun: z.boolean().default(false),
    /** For following its progress. */
    id: id.optional(),
    fileName: text(300).optional(),
  }),
  response: resultSchema,
});

const runSchema = z.object({
  ...counts,
  id,
  kind,
  fileName: z.string(),
  /** Null for the command line. */
  userId: id.nullable(),
  startedAt: instant,
  /** `stopped` means that nothing was stored. */
  stage: z.enum(['reading', 'checking', 'storing', 'done', 'stopped']),
  /** How far the stage has come, from 0 to 1. */
  fraction: z.number(),
});
export type ImportRun = z.output<typeof runSchema>;

export const getImport = endpoint({
  method: 'GET',
  path: '/imports/:id',
  summary: 'How far an import or its preview has come',
  access: admins,
  params: idParams,
  response: runSchema,
});

export const listImports = endpoint({
  method: 'GET',
  path: '/imports',
  summary: 'Imports, newest first, without previews',
  access: admins,
  query: pageQuery,
  response: pageOf(runSchema),
});

export const getImportSample = endpoint({
  method: 'GET',
  path: '/imports/samples/:kind',
  summary: 'A CSV file to fill in',
  access: admins,
  params: z.object({ kind }),
  response: 'bytes',
});
