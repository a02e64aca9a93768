import type { CoursePackage } from '@safety/contract';
import { judgeItem, type AttemptStart, type ItemReport, type ItemSave } from '@safety/domain';
import { entriesOf, outbox, remove, type Sync } from '@safety/sync';
import { v5 as uuidFrom } from 'uuid';
import type { Training } from './data';
import { courseProgress, saveAttempt } from './offline';
import { progressOf } from './unsent';

export type OwnAttempt = AttemptStart & { enrollmentId: string };
export type LaunchReport = ItemReport & Pick<ItemSave, 'item' | 'launchId'>;

/** Its id follows from the rest, so two devices that each begin it offline begin the same attempt. */
function newAttempt(
  sync: Sync,
  { id: enrollmentId, course: { packageId } }: Training,
  number: number,
): OwnAttempt {
  const id = uuidFrom(`${number} ${packageId}`, enrollmentId);
  return { id, enrollmentId, number, packageId, startedAt: sync.now() };
}

/** The first attempt is stored with its first save, so a course that never opened stays not started. */
export function currentAttempt(sync: Sync, training: Training): OwnAttempt {
  const current = training.attempts.at(-1);
  if (!current) return newAttempt(sync, training, 1);
  const { id, number, packageId, startedAt } = current;
  return { id, enrollmentId: training.id, number, packageId, startedAt };
}

export function beginRetake(sync: Sync, training: Training): Promise<void> {
  const { id, ...body } = newAttempt(sync, training, training.attempt + 1);
  return sync.enqueue(saveAttempt, { params: { id }, body });
}

/** A save is the item's whole state, so it takes the place of the same launch's earlier one. */
export async function saveReport(
  sync: Sync,
  { id, ...attempt }: OwnAttempt,
  contents: CoursePackage,
  report: LaunchReport,
): Promise<void> {
  const entries = entriesOf(saveAttempt, await sync.store.read(outbox));
  const known = progressOf(id, contents, {
    entries,
    progress: await sync.store.read(courseProgress),
  });
  const sequence = 1 + Math.max(0, ...Array.from(known.values(), (item) => item.sequence));
  const last = known.get(report.item)?.results[report.launchId];
  const { status } = judgeItem(contents, report.item, report);
  const save = { ...report, sequence, at: last?.status === status ? last.at : sync.now() };
  const replaced = entries.filter(({ record }) => record === report.launchId);
  await sync.enqueue(
    saveAttempt,
    { params: { id }, body: { ...attempt, save } },
    { along: replaced.map((entry) => remove(outbox, entry.id)) },
  );
}
