import { coursesFeed, FILE_MISSING, type Course, type CourseWrite } from '@safety/contract';
import type { SelectQueryBuilder } from 'kysely';
import { feedSource, type Stamped } from '../../core/changes/feed-source';
import { inTransaction, type CallerContext, type OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { isAnyOf } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import { readableFile } from '../../core/files/attachments';
import { eraseLooseFiles } from '../../core/files/erase-files';
import { recordHistory } from '../../core/history';
import { Refusal } from '../../core/http/refusals';
import { addPackage } from './packages';
import { BadPackage } from './scorm/bad-package';
import { unpack } from './scorm/unpack';

type StoredCourse = Course & Stamped & { manifestTitle: string };

function selectCourses({
  db,
  orgId,
}: OrgContext): SelectQueryBuilder<DB, 'courses' | 'coursePackages', StoredCourse> {
  return db
    .selectFrom('courses')
    .innerJoin('coursePackages', (current) =>
      current
        .onRef('coursePackages.orgId', '=', 'courses.orgId')
        .onRef('coursePackages.id', '=', 'packageId'),
    )
    .selectAll('courses')
    .select(['packageKey', 'sizeBytes', 'manifestTitle'])
    .where('courses.orgId', '=', orgId);
}

export const courseSource = feedSource(coursesFeed, selectCourses);

/** Reads a course, and keeps others from changing it until the transaction ends. */
export async function holdCourse(
  context: OrgContext,
  id: string,
): Promise<StoredCourse | undefined> {
  await takeLock(context, id);
  return selectCourses(context).where('courses.id', '=', id).executeTakeFirst();
}

async function writeCourse(
  context: OrgContext,
  id: string,
  before: Course | undefined,
  { packageKey, topic, ...write }: CourseWrite,
  { packageId, manifestTitle }: Pick<StoredCourse, 'packageId' | 'manifestTitle'>,
): Promise<Course> {
  const { db, orgId } = context;
  const { validMonths = before?.validMonths ?? null, retired = before?.retired ?? false } = write;
  const title = write.title ?? (manifestTitle || topic);
  const values = { title, topic, validMonths, retired, packageId };
  const fields = Object.keys(values) as (keyof typeof values)[];
  if (before && fields.every((field) => before[field] === values[field])) return before;
  await db
    .insertInto('courses')
    .values({ ...values, orgId, id })
    .onConflict((row) => row.columns(['orgId', 'id']).doUpdateSet(values))
    .execute();
  await recordHistory(context, {
    kind: 'course',
    recordId: id,
    action: before ? 'changed' : 'created',
    data: { ...values, packageKey },
  });
  if (before?.retired && !retired) {
    for (const { onRestored } of context.features) await onRestored?.(context, [id]);
  }
  return selectCourses(context).where('courses.id', '=', id).executeTakeFirstOrThrow();
}

/** Unpacking takes a while, so it comes before the transaction and holds no connection. */
async function publishVersion(
  context: CallerContext,
  id: string,
  write: CourseWrite,
): Promise<Course> {
  const zip = await readableFile(context, write.packageKey).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(422, FILE_MISSING, 'The package has not been uploaded.');
  });
  const unpacked = await unpack(context.files, zip).catch(async (error: unknown) => {
    if (error instanceof BadPackage) {
      await inTransaction(context, (tx) => eraseLooseFiles(tx, isAnyOf('key', [zip.key])));
    }
    throw error;
  });
  // Set before the commit: one whose answer is lost may still have happened.
  let used = false;
  return inTransaction(context, async (tx) => {
    const before = await holdCourse(tx, id);
    // The same request, sent twice at once, makes one version.
    if (before?.packageKey === zip.key) return writeCourse(tx, id, before, write, before);
    const packageId = await addPackage(tx, id, zip, unpacked);
    const course = await writeCourse(tx, id, before, write, { ...unpacked, packageId });
    used = true;
    return course;
  }).finally(async () => {
    if (!used) await context.files.remove(unpacked.content);
  });
}

export async function saveCourse(
  context: CallerContext,
  id: string,
  write: CourseWrite,
): Promise<Course> {
  const edited = await inTransaction(context, async (tx) => {
    const before = await holdCourse(tx, id);
    return before?.packageKey === write.packageKey
      ? writeCourse(tx, id, before, write, before)
      : null;
  });
  return edited ?? publishVersion(context, id, write);
}
