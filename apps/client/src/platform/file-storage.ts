import { MAX_ATTACHMENT_BYTES, NoConnection, type RawAnswer } from '@safety/contract';
import { NotSaved, type FileStorage, type Transfer } from '@safety/sync';
import { Directory, File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';
import { openSpareCopies } from './spare-copies';

// Worked out on each use, because iOS moves the app's folders when the app is updated.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'files', userId);

export function noConnection(cause: unknown): never {
  throw new NoConnection(cause);
}

export function uploadFrom(
  uri: string,
  { url, headers, signal, onProgress }: Transfer,
): Promise<RawAnswer> {
  return new File(uri)
    .upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // iOS's background session waits for a connection instead of reporting that there is none.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    })
    .catch(noConnection);
}

export async function downloadTo(
  file: File,
  size: number,
  { url, headers, signal, onProgress }: Transfer,
): Promise<void> {
  // Each failure of the download itself looks alike, and passes for a lost connection.
  if (Paths.availableDiskSpace < size) throw new NotSaved('The disk is full.');
  await File.downloadFileAsync(url, file, {
    headers,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  }).catch(noConnection);
  if (file.size !== size) throw new NoConnection();
}

export function openFileStorage(userId: string): FileStorage {
  folderOf(userId).create({ intermediates: true, idempotent: true });
  const fileOf = (key: string): File => new File(folderOf(userId), key);
  const discard = (file: File): void => (file.exists ? file.delete() : undefined);
  const spares = openSpareCopies(userId, fileOf);

  return {
    async add(key, source) {
      const file = fileOf(key);
      if (typeof source === 'string') await new File(source).copy(file);
      else file.write(source);
      // A larger file is about to be refused, and may not fit in memory.
      if (file.size <= MAX_ATTACHMENT_BYTES) await spares.keep(key);
      return file.size;
    },
    has: (key) => spares.restored.then(() => fileOf(key).exists),
    async remove(key) {
      await spares.restored;
      await spares.drop(key);
      discard(fileOf(key));
    },
    upload: (key, transfer) => uploadFrom(fileOf(key).uri, transfer),
    async download({ key, size }, transfer) {
      const partial = new File(Paths.cache, uuid());
      try {
        await downloadTo(partial, size, transfer);
        await partial.move(fileOf(key), { overwrite: true });
      } catch (error) {
        discard(partial);
        throw error;
      }
    },
  };
}

/** An address at which a view can show a stored file, until `release` is called. */
export function lendFile(userId: string, key: string): Promise<{ uri: string; release(): void }> {
  return Promise.resolve({ uri: new File(folderOf(userId), key).uri, release: () => undefined });
}
