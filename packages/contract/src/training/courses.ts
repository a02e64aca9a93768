import { SCORM_STANDARDS, type CourseItem } from '@safety/domain';
import { z } from 'zod';
import { admins, endpoint, everyone } from '../core/endpoint';
import { feed } from '../core/feed';
import { saying } from '../core/problems';
import { id, idParams, instant, label } from '../core/schemas';

const courseSchema = z.object({
  id,
  title: z.string(),
  topic: z.string(),
  /** The zip of the current version, and its size. */
  packageKey: id,
  sizeBytes: z.int(),
  packageId: id,
  /** How long a pass lasts. Null is for ever. */
  validMonths: z.int().nullable(),
  retired: z.boolean(),
});
export type Course = z.infer<typeof courseSchema>;

export const coursesFeed = feed('courses', courseSchema);

const itemSchema: z.ZodType<CourseItem> = z.object({
  identifier: z.string(),
  title: z.string(),
  section: z.string(),
  href: z.string(),
  kind: z.enum(['sco', 'asset']),
  passingScore: z.number().nullable(),
  completionThreshold: z.number().nullable(),
  launchData: z.string(),
  objectiveIds: z.array(z.string()),
});

const packageSchema = z.object({
  /** Also the key of its content: one file that holds all of its files, unpacked, end to end. */
  id,
  courseId: id,
  version: z.int(),
  standard: z.enum(SCORM_STANDARDS),
  items: z.array(itemSchema),
  contentBytes: z.int(),
  /** It has sequencing rules, which are not evaluated. */
  sequenced: z.boolean(),
  /** Other hosts that it was seen to load from. */
  outsideHosts: z.array(z.string()),
  uploadedAt: instant,
});
/** One version of a course. It never changes. */
export type CoursePackage = z.infer<typeof packageSchema>;

export const coursePackagesFeed = feed('coursePackages', packageSchema);

export const courseDetailsSchema = z.object({
  title: label.nullish(),
  topic: label,
  validMonths: z.int(saying('Enter a whole number of months.')).min(1).max(600).nullish(),
});

export const putCourse = endpoint({
  method: 'PUT',
  path: '/courses/:id',
  summary:
    "Create, change or retire a course. Another packageKey publishes the next version. The title defaults to the manifest's; validMonths and retired stay as they are if left out",
  access: admins,
  params: idParams,
  body: courseDetailsSchema.extend({ packageKey: id, retired: z.boolean().optional() }),
  response: courseSchema,
});
export type CourseWrite = z.output<typeof putCourse.body>;

export const createCourseTicket = endpoint({
  method: 'POST',
  path: '/course-packages/:id/ticket',
  summary: 'Where the caller can play one version of a course for the next 12 hours',
  access: everyone,
  params: idParams,
  response: z.object({ playerUrl: z.string(), filesUrl: z.string() }),
});

const packageFileSchema = z.object({
  path: z.string(),
  type: z.string(),
  start: z.int(),
  size: z.int(),
});
export type PackageFile = z.infer<typeof packageFileSchema>;

export const getPackageIndex = endpoint({
  method: 'GET',
  path: '/course-packages/:id/index',
  summary: "Where each file lies in a package's content, which is the file with the package's id",
  access: everyone,
  params: idParams,
  response: z.object({
    packageId: id,
    contentBytes: z.int(),
    playerUrl: z.string(),
    files: z.array(packageFileSchema),
  }),
});
export type PackageIndex = z.infer<typeof getPackageIndex.response>;
