import {
  coursePackagesFeed,
  MAX_PACKAGE_BYTES,
  type CoursePackage,
  type FileInfo,
  type PackageFile,
} from '@safety/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { feedSource, type Stamped } from '../../core/changes/feed-source';
import type { CallerContext, OrgContext } from '../../core/context';
import { jsonb } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import { attachFiles, type FileRule } from '../../core/files/attachments';
import { notFound } from '../../core/http/refusals';
import type { Unpacked } from './scorm/unpack';

export function selectPackages({
  db,
  orgId,
}: OrgContext): SelectQueryBuilder<DB, 'coursePackages', CoursePackage & Stamped> {
  return db.selectFrom('coursePackages').selectAll().where('orgId', '=', orgId).$castTo();
}

export const packageSource = feedSource(coursePackagesFeed, selectPackages);

/** Whoever may assign a course may look at it first. */
async function mayPlay({ db, orgId, caller }: CallerContext, courseId: string): Promise<boolean> {
  if (caller.role !== 'worker') return true;
  const enrollment = await db
    .selectFrom('enrollments')
    .select('id')
    .where((eb) => eb.and({ orgId, courseId, userId: caller.id }))
    .executeTakeFirst();
  return enrollment !== undefined;
}

export const zipFiles: FileRule = {
  kind: 'course',
  maxBytes: MAX_PACKAGE_BYTES,
  mayRead: mayPlay,
};

export const contentFiles: FileRule = {
  kind: 'courseContent',
  // The server makes these itself, within the limits of unpacking.
  maxBytes: Infinity,
  mayRead: mayPlay,
};

export async function playablePackage(
  context: CallerContext,
  packageId: string,
): Promise<CoursePackage> {
  const found = await selectPackages(context)
    .where('id', '=', packageId)
    .executeTakeFirstOrThrow(notFound);
  if (!(await mayPlay(context, found.courseId))) throw notFound();
  return found;
}

export function filesOf({ db, orgId }: OrgContext, packageId: string): Promise<PackageFile[]> {
  return db
    .selectFrom('courseFiles')
    .select(['path', 'type', 'start', 'size'])
    .where((eb) => eb.and({ orgId, packageId }))
    .orderBy('start')
    .execute();
}

/** Stores the course's next version, and answers its id. */
export async function addPackage(
  context: CallerContext,
  courseId: string,
  zip: FileInfo,
  { content, files, items, ...described }: Unpacked,
): Promise<string> {
  const { db, orgId, caller, now } = context;
  const id = content.key;
  await db
    .insertInto('files')
    .values({ ...content, type: 'application/octet-stream', uploaderId: caller.id, createdAt: now })
    .execute();
  await attachFiles(context, zipFiles, courseId, [zip.key]);
  await attachFiles(context, contentFiles, courseId, [id]);
  const version = db
    .selectFrom('coursePackages')
    .select(sql<number>`count(*) + 1`.as('next'))
    .where((eb) => eb.and({ orgId, courseId }));
  await db
    .insertInto('coursePackages')
    .values({
      ...described,
      orgId,
      id,
      courseId,
      version,
      items: jsonb(items),
      packageKey: zip.key,
      sizeBytes: zip.size,
      contentBytes: content.size,
      uploadedAt: now,
    })
    .execute();
  await sql`
    insert into course_files (org_id, package_id, path, type, start, size)
    select ${orgId}, ${id}, path, type, start, size
    from jsonb_populate_recordset(null::course_files, ${jsonb(files)})
  `.execute(db);
  return id;
}
