import { ITEM_STATUSES } from '@safety/domain';
import { z } from 'zod';
import { endpoint, everyone } from '../core/endpoint';
import { feed, rowVersion } from '../core/feed';
import { MAX_JSON_BYTES } from '../core/files';
import { saying } from '../core/problems';
import { id, idParams, instant } from '../core/schemas';
import { enrollmentSchema } from './enrollments';

/** Leaves room in a request for the rest of a save. */
const MAX_DATA_BYTES = MAX_JSON_BYTES - 1024;

/** Values may hold any character: some authoring tools compress their suspend data into text. */
export const scormDataSchema = z
  .record(z.string().regex(/^cmi\.[\w.]{1,100}$/), z.string())
  .refine(
    (data) => new TextEncoder().encode(JSON.stringify(data)).length <= MAX_DATA_BYTES,
    saying('The course reported more than the limit of 1 MB.'),
  );

const progressSchema = z.object({
  id,
  attemptId: id,
  item: z.int(),
  data: z.record(z.string(), z.string()),
  sequence: z.int(),
  launchId: id,
  results: z.record(
    z.string(),
    z.object({
      status: z.enum(ITEM_STATUSES),
      score: z.number().nullable(),
      at: instant,
      sequence: z.int(),
    }),
  ),
  rowVersion,
});
export type CourseProgress = z.infer<typeof progressSchema>;

/** What the caller's own current attempts resume from. */
export const courseProgressFeed = feed('courseProgress', progressSchema);

export const putAttempt = endpoint({
  method: 'PUT',
  path: '/course-attempts/:id',
  summary:
    "Begin one of the caller's attempts, and save an item's progress in it. Saves may repeat and arrive in any order",
  access: everyone,
  params: idParams,
  body: z.object({
    enrollmentId: id,
    packageId: id,
    number: z.int().min(1).max(10_000),
    startedAt: instant,
    save: z
      .object({
        item: z.int().min(0),
        launchId: id,
        sequence: z.int32().min(1),
        at: instant,
        data: scormDataSchema,
        finished: z.boolean(),
      })
      .optional(),
  }),
  response: z.object({ enrollment: enrollmentSchema, progress: progressSchema.optional() }),
});
export type AttemptWrite = z.output<typeof putAttempt.body>;
