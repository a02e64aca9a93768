// A browser keeps a downloaded course in the app's own storage, out of every course's reach.
import { NoConnection, type MessageFromHost, type PackageIndex } from '@safety/contract';
import type { Transfer } from '@safety/sync';
import { openKeyValues } from './key-values.web';
import { downloadBlob } from './shelf.web';

type Courses = ReturnType<typeof openKeyValues<Blob>>;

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
    courses.write([[packageId ?? IDBKeyRange.lowerBound(''), null]]),
  );
}

export async function keepCourse(
  userId: string,
  index: PackageIndex,
  transfer: Transfer,
): Promise<void> {
  await installPlayer(index.playerUrl, transfer.signal);
  const content = await downloadBlob(index.contentBytes, transfer);
  await withCourses(userId, (courses) => courses.write([[index.packageId, content]]));
}

export function keptContent(userId: string, packageId: string): Promise<Blob | undefined> {
  return withCourses(userId, (courses) => courses.get(packageId));
}
