import { READINESS_STATUSES } from '@safety/domain';
import { z } from 'zod';
import { endpoint, supervisors } from '../core/endpoint';
import { saying } from '../core/problems';
import { calendarDate, id, PAGE_SIZE, pageOf, pageQuery, text } from '../core/schemas';
import { qualificationSchema, standingSchema } from './readiness';

/** `expiring` is anyone, ready or not, for whom something required runs out within 30 days. */
export const MATRIX_STATUSES = ['ready', 'notReady', 'expiring', 'unset'] as const;
export type MatrixStatus = (typeof MATRIX_STATUSES)[number];

/** Also the parameters of the app's /matrix address. */
export const matrixFilterSchema = z
  .object({
    search: text(200),
    teamId: id,
    siteId: id,
    jobTitle: text(200),
    status: z.enum(MATRIX_STATUSES),
    /** Only those who need this certificate type, course or procedure and do not have it. */
    lacking: id,
    /** Today, or a later day. */
    date: calendarDate,
  })
  .partial();
export type MatrixFilter = z.output<typeof matrixFilterSchema>;

const matrixRowSchema = z.object({
  id,
  name: z.string(),
  jobTitle: z.string().nullable(),
  siteId: id.nullable(),
  employeeNumber: z.string().nullable(),
  status: z.enum(READINESS_STATUSES),
  /** One for each thing that is required of the person at their own site. */
  cells: z.array(standingSchema),
});
export type MatrixRow = z.infer<typeof matrixRowSchema>;

export const listMatrix = endpoint({
  method: 'GET',
  path: '/matrix',
  summary:
    'Active people whose records the caller may read, by name, with where each stands. userIds is comma-separated',
  access: supervisors,
  query: matrixFilterSchema.extend({
    ...pageQuery.shape,
    userIds: z
      .string()
      .refine(
        (list) => z.array(id).max(PAGE_SIZE).safeParse(list.split(',')).success,
        saying('Give up to 25 ids, separated by commas.'),
      )
      .optional(),
  }),
  response: pageOf(matrixRowSchema),
});

const matrixTotalsSchema = z.object({
  date: calendarDate,
  counts: z.record(z.enum(MATRIX_STATUSES), z.int()),
  people: z.int(),
  /** What is required of any of them: of how many, and how many of those have it. */
  columns: z.array(qualificationSchema.extend({ required: z.int(), met: z.int() })),
  /** In the order of the rows, so that a screen can jump to any of them. */
  userIds: z.array(z.string()).optional(),
});
export type MatrixTotals = z.infer<typeof matrixTotalsSchema>;

export const getMatrixTotals = endpoint({
  method: 'GET',
  path: '/matrix/totals',
  summary: "The matrix's columns and totals, and with include=userIds the order of its rows",
  access: supervisors,
  query: matrixFilterSchema.extend({ include: z.literal('userIds').optional() }),
  response: matrixTotalsSchema,
});
