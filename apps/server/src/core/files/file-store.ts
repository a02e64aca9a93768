import { createHash, randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, opendir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Instant } from '@safety/domain';
import { fileTypeFromFile } from 'file-type';
import { fileTooLarge, Refusal } from '../http/refusals';
import type { Upload } from '../http/route';
import { StartupError } from '../program';

interface FileName {
  orgId: string;
  key: string;
}

/** The digest is part of the name, so two uploads to one key can never overwrite each other. */
export interface StoredFile extends FileName {
  sha256: string;
}

export interface FileStore {
  /** Resolves once the whole file is on disk under its final name. */
  write(
    name: FileName,
    upload: Upload,
    maxBytes: number,
  ): Promise<StoredFile & { type: string; size: number }>;
  /** A range includes its end. */
  read(file: StoredFile, range?: { start: number; end: number }): Promise<Readable>;
  /** For a reader that must jump about in the file. */
  pathOf(file: StoredFile): string;
  remove(file: StoredFile): Promise<void>;
  /** Removes what a killed server left half written. */
  removePartials(untouchedSince: Instant): Promise<void>;
}

async function receive(
  { stream, declaredSize }: Upload,
  path: string,
  maxBytes: number,
): Promise<{ sha256: string; size: number }> {
  if (declaredSize > maxBytes) throw fileTooLarge(maxBytes);
  const hash = createHash('sha256');
  let size = 0;
  const file = await open(path, 'wx', 0o600);
  try {
    // The connection stays open after a refusal, so that the caller can hear it.
    const chunks = stream.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > maxBytes) throw fileTooLarge(maxBytes);
      hash.update(chunk);
      await file.appendFile(chunk);
    }
    await file.sync();
  } catch (error) {
    if (stream.errored) throw new Refusal(408, 'interrupted', 'The upload was interrupted.');
    stream.resume();
    throw error;
  } finally {
    await file.close();
  }
  if (size === 0) throw new Refusal(422, 'empty_file', 'The file is empty.');
  return { sha256: hash.digest('hex'), size };
}

/** A new name survives a power cut only once its folder has been flushed. */
async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function openFileStore(
  root: string,
  beforeNaming: (file: StoredFile) => Promise<void>,
): Promise<FileStore> {
  const incoming = join(root, 'incoming');
  try {
    await mkdir(incoming, { recursive: true, mode: 0o700 });
    await access(incoming, constants.W_OK);
  } catch {
    throw new StartupError(
      `Cannot write to ${root}: set FILES_DIR to a folder that this user owns.`,
    );
  }
  const pathOf = ({ orgId, key, sha256 }: StoredFile): string =>
    join(root, sha256.slice(0, 3), `${orgId}.${key}.${sha256}`);

  return {
    async write(name, upload, maxBytes) {
      const partial = join(incoming, randomUUID());
      try {
        const file = { ...name, ...(await receive(upload, partial, maxBytes)) };
        const type = (await fileTypeFromFile(partial))?.mime ?? 'application/octet-stream';
        const path = pathOf(file);
        if (await mkdir(dirname(path), { recursive: true })) await flushFolder(root);
        await beforeNaming(file);
        await rename(partial, path);
        await flushFolder(dirname(path));
        return { ...file, type };
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    read: async (file, range) => (await open(pathOf(file))).createReadStream(range),
    pathOf,
    remove: (file) => rm(pathOf(file), { force: true }),
    async removePartials(untouchedSince) {
      for await (const { name } of await opendir(incoming)) {
        const path = join(incoming, name);
        // It may have been finished since it was listed.
        const found = await stat(path).catch(() => undefined);
        if (found?.isFile() && found.mtimeMs < Date.parse(untouchedSince)) {
          await rm(path, { force: true });
        }
      }
    },
  };
}
