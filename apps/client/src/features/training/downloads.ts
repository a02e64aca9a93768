import {
  ApiError,
  getFile,
  getPackageIndex,
  NoConnection,
  type CoursePackage,
} from '@safety/contract';
import { cachedCollection, NotSaved, put, remove, type Sync } from '@safety/sync';
import { z } from 'zod';
import { useMe, useSync } from '../../core';
import { ObservableState } from '../../core/observable';
import { dropCourses, keepCourse } from '../../platform/course-storage';

/** The version of each course that is on the device, by course. A row is written only after all its files. */
export const downloaded = cachedCollection(
  'courseDownloads',
  getPackageIndex.response.extend({ id: z.string() }),
);

type Download = { fraction: number; cancel: () => void } | { error: unknown } | undefined;

/** One account's downloads under way, by course. They go on when their screen is left. */
class Downloads extends ObservableState<Record<string, Download>> {
  constructor(
    private readonly sync: Sync,
    private readonly userId: string,
  ) {
    super({});
  }

  async start({ id, courseId }: CoursePackage): Promise<void> {
    const { call, files, store } = this.sync;
    const abort = new AbortController();
    let cancelled = false;
    const cancel = (): void => {
      cancelled = true;
      abort.abort();
    };
    const report = (fraction: number): void => this.update({ [courseId]: { fraction, cancel } });
    const heldId = (): string | undefined => store.get(downloaded, courseId)?.packageId;
    const earlierId = heldId();
    let outcome: { error: unknown } | undefined;
    try {
      report(0);
      const index = await call(getPackageIndex, { params: { id } });
      await files.transfer(
        getFile,
        id,
        (transfer) => keepCourse(this.userId, index, transfer),
        (bytes) => report(bytes / index.contentBytes),
        abort,
      );
      // After a sign-out this fails, and the files go too.
      if (!cancelled) await store.write([put(downloaded, { ...index, id: courseId })]);
    } catch (error) {
      const isNetwork = error instanceof NoConnection || error instanceof ApiError;
      if (!cancelled) outcome = { error: isNetwork ? error : new NotSaved(error) };
    }
    // What a lost connection leaves is kept, for the next try to go on from.
    const brokeOff = outcome?.error instanceof NoConnection;
    try {
      for (const version of brokeOff ? [] : [id, earlierId]) {
        if (version && version !== heldId()) await dropCourses(this.userId, version);
      }
    } finally {
      this.update({ [courseId]: outcome });
    }
  }

  async remove(courseId: string): Promise<void> {
    const { store } = this.sync;
    const held = store.get(downloaded, courseId);
    await store.write([remove(downloaded, courseId)]);
    if (held) await dropCourses(this.userId, held.packageId);
  }
}

const byAccount = new WeakMap<Sync, Downloads>();

function downloadsOf(sync: Sync, userId: string): Downloads {
  const downloads = byAccount.get(sync) ?? new Downloads(sync, userId);
  byAccount.set(sync, downloads);
  return downloads;
}

export const useDownloads = (): Downloads => downloadsOf(useSync(), useMe().id);
