import type {
  CoursePackage,
  CourseProgress,
  Enrollment,
  Input,
  putAttempt,
} from '@safety/contract';
import {
  judgeAttempt,
  mergeSave,
  courseStanding,
  withAttempt,
  type ItemProgress,
} from '@safety/domain';
import type { Entry } from '@safety/sync';

type AttemptEntry = Entry<Input<typeof putAttempt>>;

/** What the device holds of its user's own training. */
export interface OwnRecords {
  packages: readonly CoursePackage[];
  progress: readonly CourseProgress[];
  entries: readonly AttemptEntry[];
}

/** An attempt's progress by item: the server's, with the saves that it has yet to confirm. */
export function progressOf(
  attemptId: string,
  contents: CoursePackage,
  records: Omit<OwnRecords, 'packages'>,
): Map<number, ItemProgress> {
  const items = new Map<number, ItemProgress>();
  for (const row of records.progress) if (row.attemptId === attemptId) items.set(row.item, row);
  for (const { input } of records.entries) {
    const { save } = input.body;
    if (save && input.params.id === attemptId)
      items.set(save.item, mergeSave(contents, items.get(save.item), save));
  }
  return items;
}

/** The enrollment as the server will have it once the outbox is sent. */
export function withUnsent(
  enrollment: Enrollment,
  records: OwnRecords,
): Enrollment & { entry?: Entry } {
  const unsent = records.entries.filter(({ input }) => input.body.enrollmentId === enrollment.id);
  const begun = new Map(unsent.map(({ input }) => [input.params.id, input.body]));
  let { attempts } = enrollment;
  for (const [id, start] of begun) {
    const contents = records.packages.find((version) => version.id === start.packageId);
    // The device no longer has all the progress of an attempt that a retake has followed.
    if (!contents || start.number < enrollment.attempt) continue;
    const progress = [...progressOf(id, contents, records).values()];
    attempts = withAttempt(attempts, judgeAttempt({ ...start, id }, contents, progress));
  }
  const entry = unsent.find(({ failure }) => failure) ?? unsent[0];
  return { ...enrollment, ...courseStanding(attempts), attempts, entry };
}
