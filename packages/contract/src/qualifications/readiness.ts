import { QUALIFICATION_KINDS, QUALIFICATION_STATES, READINESS_STATUSES } from '@safety/domain';
import { z } from 'zod';
import { calendarDate, id } from '../core/schemas';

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
