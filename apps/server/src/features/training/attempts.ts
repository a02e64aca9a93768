import { isDeepStrictEqual } from 'node:util';
import {
  courseProgressFeed,
  type Answer,
  type AttemptWrite,
  type CourseProgress,
  type Enrollment,
  type putAttempt,
} from '@safety/contract';
import {
  capAt,
  judgeAttempt,
  mergeSave,
  courseStanding,
  withAttempt,
  type Attempt,
  type AttemptStart,
  type CourseContents,
  type ItemSave,
} from '@safety/domain';
import type { SelectQueryBuilder } from 'kysely';
import { feedSource, type Stamped } from '../../core/changes/feed-source';
import type { CallerContext, OrgContext } from '../../core/context';
import { jsonb } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import type { Erasure } from '../../core/feature';
import { recordHistory } from '../../core/history';
import { conflict, invalid, notFound } from '../../core/http/refusals';
import { selectEnrollments } from './enrollments';
import { selectPackages } from './packages';

export const progressSource = feedSource(courseProgressFeed, ({ db, orgId, caller }) =>
  db
    .selectFrom('courseProgress')
    .selectAll()
    .select('superseded as gone')
    .where((eb) => eb.and({ orgId, userId: caller.id }))
    .$castTo<CourseProgress & Stamped>(),
);

/** Results are the training record and stay. What a course stored may hold a name or typed answers. */
export async function eraseProgress({ db, orgId }: OrgContext, { userId }: Erasure): Promise<void> {
  await db
    .updateTable('courseProgress')
    .set({ data: '{}' })
    .where((eb) => eb.and({ orgId, userId }))
    .execute();
}

function progressIn(
  { db, orgId }: OrgContext,
  enrollmentId: string,
  attemptId: string,
): SelectQueryBuilder<DB, 'courseProgress', object> {
  return db.selectFrom('courseProgress').where((eb) => eb.and({ orgId, enrollmentId, attemptId }));
}

async function saveItem(
  context: OrgContext,
  enrollment: Enrollment,
  attempt: AttemptStart,
  contents: CourseContents,
  save: ItemSave,
): Promise<CourseProgress> {
  const { db, orgId, now } = context;
  if (!contents.items[save.item]) throw invalid({ 'save.item': 'The course has no such item.' });
  const stored = await progressIn(context, enrollment.id, attempt.id)
    .selectAll()
    .where('item', '=', save.item)
    .$castTo<CourseProgress>()
    .executeTakeFirst();
  const merged = mergeSave(contents, stored, { ...save, at: capAt(save.at, now) });
  if (merged === stored) return stored;
  const values = {
    ...merged,
    data: JSON.stringify(merged.data),
    results: jsonb(merged.results),
    superseded: attempt.number < enrollment.attempt,
  };
  return db
    .insertInto('courseProgress')
    .values({
      ...values,
      orgId,
      userId: enrollment.userId,
      enrollmentId: enrollment.id,
      attemptId: attempt.id,
    })
    .onConflict((row) =>
      row.columns(['orgId', 'enrollmentId', 'attemptId', 'item']).doUpdateSet(values),
    )
    .returningAll()
    .$castTo<CourseProgress>()
    .executeTakeFirstOrThrow();
}

async function recordAttempt(
  context: OrgContext,
  enrollment: Enrollment,
  before: Attempt | undefined,
  attempt: Attempt,
): Promise<Enrollment> {
  const { db, orgId, now } = context;
  const { id, userId } = enrollment;
  if (before?.outcome !== 'open' || attempt.outcome !== 'open') {
    const opened = before ? 'reopened' : 'started';
    const action = attempt.outcome === 'open' ? opened : attempt.outcome;
    await recordHistory(context, {
      kind: 'enrollment',
      recordId: id,
      subjectId: userId,
      action,
      data: attempt,
    });
  }
  if (attempt.number > enrollment.attempt) {
    await db
      .updateTable('courseProgress')
      .set({ superseded: true })
      .where((eb) => eb.and({ orgId, enrollmentId: id, superseded: false }))
      .where('attemptId', '!=', attempt.id)
      .execute();
  }
  const attempts = withAttempt(enrollment.attempts, attempt);
  return db
    .updateTable('enrollments')
    .set({ ...courseStanding(attempts), attempts: jsonb(attempts), updatedAt: now })
    .where((eb) => eb.and({ orgId, id }))
    .returningAll()
    .$castTo<Enrollment>()
    .executeTakeFirstOrThrow();
}

/** Work done offline is taken even if the course has since been replaced, retired or withdrawn. */
export async function saveAttempt(
  context: CallerContext,
  id: string,
  { enrollmentId, packageId, number, startedAt, save }: AttemptWrite,
): Promise<Answer<typeof putAttempt>> {
  const enrollment = await selectEnrollments(context)
    .where((eb) => eb.and({ id: enrollmentId, userId: context.caller.id }))
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  const contents = await selectPackages(context)
    .where((eb) => eb.and({ id: packageId, courseId: enrollment.courseId }))
    .executeTakeFirstOrThrow(() => invalid({ packageId: 'Name a version of this course.' }));
  const before = enrollment.attempts.find((attempt) => attempt.id === id);
  if (before && (before.packageId !== packageId || before.number !== number)) {
    throw conflict('An attempt keeps its number and its version of the course.');
  }

  const start = before ?? { id, number, packageId, startedAt: capAt(startedAt, context.now) };
  const progress = save && (await saveItem(context, enrollment, start, contents, save));
  const results = await progressIn(context, enrollmentId, id)
    .select('results')
    .$castTo<Pick<CourseProgress, 'results'>>()
    .execute();
  const attempt = judgeAttempt(start, contents, results);
  if (isDeepStrictEqual(attempt, before)) return { enrollment, progress };
  return { enrollment: await recordAttempt(context, enrollment, before, attempt), progress };
}
