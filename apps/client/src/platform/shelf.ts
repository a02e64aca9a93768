import { NoConnection } from '@safety/contract';
import type { FileShelf } from '@safety/sync';
import { Directory, File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';

// Worked out on each use, because iOS moves the app's folders when the app is updated.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'files', userId);

function noConnection(cause: unknown): never {
  throw new NoConnection(cause);
}

export function openShelf(userId: string): FileShelf {
  folderOf(userId).create({ intermediates: true, idempotent: true });
  const fileOf = (key: string): File => new File(folderOf(userId), key);
  const discard = (file: File): void => (file.exists ? file.delete() : undefined);

  return {
    async add(key, source) {
      const file = fileOf(key);
      if (typeof source === 'string') await new File(source).copy(file);
      else file.write(source);
      return file.size;
    },
    has: (key) => Promise.resolve(fileOf(key).exists),
    remove: (key) => Promise.resolve(discard(fileOf(key))),
    upload: (key, { url, headers, signal, onProgress }) =>
      fileOf(key)
        .upload(url, {
          httpMethod: 'PUT',
          headers,
          signal,
          // iOS's background session waits for a connection instead of reporting that there is none.
          sessionType: 'foreground',
          onProgress: ({ bytesSent }) => onProgress(bytesSent),
        })
        .catch(noConnection),
    async download({ key, size }, { url, headers, signal, onProgress }) {
      const partial = new File(Paths.cache, uuid());
      try {
        await File.downloadFileAsync(url, partial, {
          headers,
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        }).catch(noConnection);
        if (partial.size !== size) throw new NoConnection();
        await partial.move(fileOf(key), { overwrite: true });
      } catch (error) {
        discard(partial);
        throw error;
      }
    },
  };
}

/** An address at which a view can show a file of the shelf, until `release` is called. */
export function lendFile(userId: string, key: string): Promise<{ uri: string; release(): void }> {
  return Promise.resolve({ uri: new File(folderOf(userId), key).uri, release: () => undefined });
}
