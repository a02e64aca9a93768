// A browser keeps a downloaded course in the app's own storage, out of every course's reach.
import { NoConnection, type MessageFromHost, type PackageIndex } from '@safety/contract';
import type { Transfer } from '@safety/sync';
import { partsAfter } from './download-parts';
import { openKeyValues } from './key-values.web';
import { downloadBlob } from './file-storage.web';

type Courses = ReturnType<typeof openKeyValues<Blob>>;

// A part's key starts with its package's id, and the keys sort as the parts follow each other.
const keyOf = (packageId: string, start: number): string =>
  `${packageId} ${String(start).padStart(12, '0')}`;
const partsOf = (packageId: string): IDBKeyRange => IDBKeyRange.bound(packageId, `${packageId}~`);

function withCourses<T>(userId: string, work: (courses: Courses) => Promise<T>): Promise<T> {
  const courses = openKeyValues<Blob>(`courses-${userId}`);
  return work(courses).finally(() => courses.close());
}

/** Opens the host page out of sight, so that it installs the service worker that offline play needs. */
async function installPlayer(playerUrl: string, signal: AbortSignal): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    src: `${playerUrl}?relay`,
  });
  const listening = new AbortController();
  const installed = await new Promise<boolean>((resolve) => {
    const hear = ({ source, origin, data }: MessageEvent<MessageFromHost>): void => {
      if (source === frame.contentWindow && origin === new URL(playerUrl).origin)
        resolve(data.type === 'ready');
    };
    addEventListener('message', hear, listening);
    signal.addEventListener('abort', () => resolve(false));
    document.body.append(frame);
  });
  listening.abort();
  frame.remove();
  if (!installed) throw new NoConnection();
}

export function dropCourses(userId: string, packageId?: string): Promise<void> {
  return withCourses(userId, (courses) =>
    courses.write([[packageId ? partsOf(packageId) : IDBKeyRange.lowerBound(''), null]]),
  );
}

export async function keepCourse(
  userId: string,
  index: PackageIndex,
  transfer: Transfer,
): Promise<void> {
  await installPlayer(index.playerUrl, transfer.signal);
  const held = await keptContent(userId, index.packageId);
  for (const part of partsAfter(held.size, index.contentBytes, transfer)) {
    const bytes = await downloadBlob(part.size, part);
    const key = keyOf(index.packageId, part.start);
    await withCourses(userId, (courses) => courses.write([[key, bytes]]));
  }
}

/** As much of it as has arrived. */
export async function keptContent(userId: string, packageId: string): Promise<Blob> {
  return new Blob(await withCourses(userId, (courses) => courses.getAll(partsOf(packageId))));
}
