// A phone keeps a downloaded course as a folder, with the host page beside the course's files.
import { MB, NoConnection, type PackageFile, type PackageIndex } from '@safety/contract';
import type { Transfer } from '@safety/sync';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { partsAfter } from './download-parts';
import { fileIn } from './file-in';
import { downloadTo, noConnection } from './file-storage';

function folderIn(root: Directory, userId: string, packageId?: string): Directory {
  return new Directory(root, 'courses', userId, ...(packageId ? [packageId] : []));
}

export const courseFolder = (userId: string, packageId: string): Directory =>
  folderIn(Paths.document, userId, packageId);

async function fetchPlayer(url: string, file: File, signal: AbortSignal): Promise<void> {
  await File.downloadFileAsync(url, file, { signal }).catch(noConnection);
  // A Wi-Fi portal's page is not ours.
  if (!(await file.text()).includes('data-app-origin')) throw new NoConnection();
}

async function append(
  content: File,
  { start, size }: Pick<PackageFile, 'start' | 'size'>,
  file: File,
  breathe: () => Promise<void>,
): Promise<void> {
  if (!file.exists) file.create({ intermediates: true });
  const [source, target] = [content.open(), file.open(FileMode.Append)];
  try {
    source.offset = start;
    for (let left = size; left > 0; left -= MB) {
      target.writeBytes(source.readBytes(Math.min(left, MB)));
      await breathe();
    }
  } finally {
    source.close();
    target.close();
  }
}

/** Removes one of the account's courses, or all of them, with whatever a broken download left. */
export function dropCourses(userId: string, packageId?: string): Promise<void> {
  for (const root of [Paths.document, Paths.cache]) {
    const folder = folderIn(root, userId, packageId);
    if (folder.exists) folder.delete();
  }
  return Promise.resolve();
}

/** Resolves once the device has all that it needs to play the course with no connection. It goes on from what a broken download left. */
export async function keepCourse(
  userId: string,
  index: PackageIndex,
  transfer: Transfer,
): Promise<void> {
  const folder = courseFolder(userId, index.packageId);
  const scratch = folderIn(Paths.cache, userId, index.packageId);
  if (folder.exists) folder.delete();
  for (const made of [folder, scratch]) made.create({ intermediates: true, idempotent: true });
  const content = new File(scratch, 'content');
  await fetchPlayer(index.playerUrl, new File(folder, 'player.html'), transfer.signal);

  // Lets the screen answer, and tells the transfer that it has not stalled.
  async function breathe(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve));
    if (transfer.signal.aborted) throw new NoConnection();
    transfer.onProgress(content.size);
  }
  for (const part of partsAfter(content.exists ? content.size : 0, index.contentBytes, transfer)) {
    const arriving = new File(scratch, 'part');
    if (arriving.exists) arriving.delete();
    await downloadTo(arriving, part.size, part);
    await append(arriving, { start: 0, size: part.size }, content, breathe);
  }
  for (const file of index.files)
    await append(content, file, fileIn(folder, `files/${file.path}`), breathe);
  scratch.delete();
}
