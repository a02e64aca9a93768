import { QUALIFICATION_KINDS, QUALIFICATION_STATES, READINESS_STATUSES } from '@safety/domain';
import { z } from 'zod';
import { endpoint, everyone } from '../core/endpoint';
import { calendarDate, id, idParams, instant, pageOf } from '../core/schemas';

export const qualificationSchema = z.object({
  kind: z.enum(QUALIFICATION_KINDS),
  /** The certificate type, course or document. */
  targetId: id,
  name: z.string(),
  topic: z.string(),
  retired: z.boolean(),
});

export const standingSchema = z.object({
  targetId: id,
  state: z.enum(QUALIFICATION_STATES),
  goodThrough: z.iso.date().nullable(),
  evidenceId: id.nullable(),
});

/** The domain's `Readiness`. */
export const readinessSchema = z.object({
  status: z.enum(READINESS_STATUSES),
  date: calendarDate,
  siteId: id.nullable(),
  standings: z.array(qualificationSchema.extend(standingSchema.shape)),
});

export const getReadiness = endpoint({
  method: 'GET',
  path: '/users/:id/readiness',
  summary:
    'Whether a person is ready, and why not: at their own site and today, unless another site or a later date is given',
  access: everyone,
  params: idParams,
  query: z.object({ siteId: id.optional(), date: calendarDate.optional() }),
  response: readinessSchema,
});

export const listUserSignatures = endpoint({
  method: 'GET',
  path: '/users/:id/signatures',
  summary: "One person's signatures on a document, latest revision first, on one page",
  access: everyone,
  params: idParams,
  query: z.object({ documentId: id }),
  response: pageOf(z.object({ id, revision: z.int(), fileKey: id.nullable(), signedAt: instant })),
});
