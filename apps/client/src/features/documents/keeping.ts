import { ApiError, type Document } from '@safety/contract';
import { deviceFiles, put, remove, type DeviceStore, type Sync } from '@safety/sync';
import { folders, pathFinder } from '../folders';
import { documents, fileKeysOf, keepChoices, keepRule, keptFiles } from './offline';

/** What a choice about `id` covers: one document, or everything in and below a folder. */
export async function coveredBy(
  store: DeviceStore,
  id: string,
): Promise<{ ids: Set<string>; documents: Document[] }> {
  const allFolders = await store.read(folders);
  const pathTo = pathFinder(allFolders);
  const folderIds = new Set(
    allFolders
      .filter((folder) => pathTo(folder.id).some((above) => above.id === id))
      .map((folder) => folder.id),
  );
  const covered = (await store.read(documents)).filter(
    (document) => document.id === id || (!document.archived && folderIds.has(document.folderId)),
  );
  return {
    ids: new Set([...folderIds, ...covered.map((document) => document.id)]),
    documents: covered,
  };
}

/** A choice about a folder replaces the earlier ones within it. */
async function choose(store: DeviceStore, id: string, keep: boolean): Promise<Document[]> {
  const covered = await coveredBy(store, id);
  const replaced = (await store.read(keepChoices)).filter((choice) => covered.ids.has(choice.id));
  await store.write([
    ...replaced.map((choice) => remove(keepChoices, choice.id)),
    put(keepChoices, { id, keep }),
  ]);
  return covered.documents;
}

export const sizeOf = (some: readonly Document[]): number =>
  some.reduce((sum, { fileSize }) => sum + fileSize, 0);

/** In bytes. */
export interface DownloadProgress {
  done: number;
  total: number;
}

/**
 * Keeps a document or a folder on the device, and downloads it now. If that fails the choice stands,
 * and the rest is fetched after a later pull.
 */
export async function keepOffline(
  { store, files }: Sync,
  id: string,
  report?: (progress: DownloadProgress) => void,
): Promise<void> {
  const covered = await choose(store, id, true);
  const missing = covered.filter(({ fileKey }) => !store.get(deviceFiles, fileKey));
  const pathTo = pathFinder(await store.read(folders));
  const total = sizeOf(missing);
  let done = 0;
  let refusal: ApiError | undefined;
  for (const document of missing) {
    const advance = (fraction: number): void =>
      report?.({ done: done + fraction * document.fileSize, total });
    advance(0);
    try {
      const isStillKept = keepRule(await store.read(keepChoices), pathTo);
      if (isStillKept(document)) await files.fetch(document.fileKey, advance);
    } catch (error) {
      // One file that the server cannot give must not hold back the rest.
      if (!(error instanceof ApiError)) throw error;
      refusal = error;
    }
    done += document.fileSize;
  }
  if (refusal) throw refusal;
}

/** Stops keeping a document or a folder, and frees its space at once. */
export async function stopKeeping({ store, files }: Sync, id: string): Promise<void> {
  const unwanted = new Set((await choose(store, id, false)).flatMap(fileKeysOf));
  // Another document may have the same file.
  for (const key of await keptFiles(store)) unwanted.delete(key);
  const stored = (await store.read(deviceFiles)).map((file) => file.id);
  await files.tidy(
    stored.filter((key) => !unwanted.has(key)),
    0,
  );
}
