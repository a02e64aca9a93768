import {
  ApiError,
  headersOf,
  getFile,
  getFileInfo,
  putFile,
  readAnswer,
  urlOf,
  type Call,
  type Connection,
  type Endpoint,
  type FileInfo,
  type Parts,
  type RawAnswer,
} from '@safety/contract';
import { DAY, MINUTE } from '@safety/domain';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { OWN, ownCollection, put, remove } from '../store/collection';
import { NotSaved, type DeviceStore } from '../store/device-store';

/** The code of the one refusal that comes from the device itself. */
export const FILE_LOST = 'file_lost';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** Where one account's file bytes lie. A transfer that breaks off throws NoConnection. */
export interface FileStorage {
  /** Keeps a copy of the bytes, or of the file at a local address, and answers its size. */
  add(key: string, source: string | Uint8Array, type: string): Promise<number>;
  has(key: string): Promise<boolean>;
  remove(key: string): Promise<void>;
  upload(key: string, transfer: Transfer): Promise<RawAnswer>;
  /** Keeps what arrives only if it has the file's size, which a portal's page has not. */
  download(file: FileInfo, transfer: Transfer): Promise<void>;
}

const deviceFileSchema = z.object({
  id: z.string(),
  type: z.string(),
  size: z.number(),
  onServer: z.boolean(),
  storedAt: z.number(),
});
type DeviceFile = z.infer<typeof deviceFileSchema>;

/** The files on the device, by key. A row is written only after its bytes. */
export const deviceFiles = ownCollection('files', deviceFileSchema);

export class FileTooLarge extends Error {
  constructor(readonly maxBytes: number) {
    super('The file is too large.');
  }
}

/** A transfer may be slow, but is given up when nothing has moved for this long. */
const STALL_MS = MINUTE;
/** How long a file that nothing asks for stays, so that recent work can be looked at offline. */
const LINGER_MS = 14 * DAY;
const KEYS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

type OnProgress = (fraction: number) => void;

export class DeviceFiles {
  private readonly fetching = new Map<
    string,
    { file: Promise<FileInfo>; listeners: OnProgress[] }
  >();

  constructor(
    private readonly store: DeviceStore,
    private readonly fileStorage: FileStorage,
    private readonly connection: Connection,
    private readonly call: Call,
  ) {}

  /** Keeps a new file under a key of its own, whatever it was called. */
  async add(source: string | Uint8Array, type: string, maxBytes: number): Promise<FileInfo> {
    const key = uuid();
    try {
      const size = await this.fileStorage.add(key, source, type).catch((cause: unknown) => {
        throw new NotSaved(cause);
      });
      if (size > maxBytes) throw new FileTooLarge(maxBytes);
      await this.note({ key, type, size }, false);
      return { key, type, size };
    } catch (error) {
      await this.fileStorage.remove(key).catch(() => undefined);
      throw error;
    }
  }

  /** Makes sure that the file is on the device, downloading it if need be. Callers share one download. */
  fetch(key: string, onProgress?: OnProgress): Promise<FileInfo> {
    let fetching = this.fetching.get(key);
    if (!fetching) {
      const listeners: OnProgress[] = [];
      const file = this.obtain(key, (fraction) => listeners.forEach((tell) => tell(fraction)));
      fetching = { listeners, file: file.finally(() => this.fetching.delete(key)) };
      this.fetching.set(key, fetching);
    }
    if (onProgress) fetching.listeners.push(onProgress);
    return fetching.file;
  }

  private async obtain(key: string, onProgress: OnProgress): Promise<FileInfo> {
    const held = await this.held(key);
    if (held) return { key, type: held.type, size: held.size };
    const file = await this.call(getFileInfo, { params: { key } });
    await this.transfer(
      getFile,
      key,
      (transfer) => this.fileStorage.download(file, transfer),
      (bytes) => onProgress(bytes / file.size),
    );
    await this.note(file, true);
    return file;
  }

  /**
   * Makes sure that the server has the file. One that was not made here is taken to be there
   * already, unless the server has said that it is `missing`.
   */
  async send(key: string, { missing = false } = {}): Promise<void> {
    if (!missing && this.store.get(deviceFiles, key)?.onServer !== false) return;
    if (!(await this.held(key))) {
      throw new ApiError(
        422,
        FILE_LOST,
        'A file that belongs to this is no longer on this device.',
      );
    }
    const answer = await this.transfer(putFile, key, (transfer) =>
      this.fileStorage.upload(key, transfer),
    );
    const file = readAnswer(putFile.response, answer);
    // A full disk must not keep work from leaving: at worst the file is sent twice.
    await this.note(file, true).catch(() => undefined);
  }

  /** Removes the files that nothing asks for. */
  async tidy(wanted: readonly string[], lingerMs = LINGER_MS): Promise<void> {
    const keep = new Set(wanted);
    const idle = (await this.store.read(deviceFiles)).filter(
      ({ id, storedAt }) => !keep.has(id) && Math.abs(Date.now() - storedAt) >= lingerMs,
    );
    if (idle.length === 0) return;
    // Any mention counts, so a file is safe whichever feature's draft holds it, even an unreadable one.
    for (const { table, json } of await this.store.scan(OWN)) {
      if (table !== deviceFiles.table) for (const key of json.match(KEYS) ?? []) keep.add(key);
    }
    const unused = idle.filter(({ id }) => !keep.has(id));
    for (const { id } of unused) await this.fileStorage.remove(id);
    await this.store.write(unused.map(({ id }) => remove(deviceFiles, id)));
  }

  private async held(key: string): Promise<DeviceFile | undefined> {
    const file = this.store.get(deviceFiles, key);
    return file && (await this.fileStorage.has(key)) ? file : undefined;
  }

  private note({ key, type, size }: FileInfo, onServer: boolean): Promise<void> {
    return this.store.write([
      put(deviceFiles, { id: key, type, size, onServer, storedAt: Date.now() }),
    ]);
  }

  /** Moves a file's bytes to or from the server, giving up when they stall or `abort` is called. */
  async transfer<T>(
    endpoint: Endpoint,
    keyOrInput: string | Parts,
    move: (transfer: Transfer) => Promise<T>,
    report?: (bytes: number) => void,
    abort = new AbortController(),
  ): Promise<T> {
    const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => abort.abort(), STALL_MS);
    const input = typeof keyOrInput === 'string' ? { params: { key: keyOrInput } } : keyOrInput;
    let stall = watch();
    try {
      return await move({
        url: urlOf(this.connection, endpoint, input),
        headers: headersOf(this.connection),
        signal: abort.signal,
        onProgress(bytes) {
          clearTimeout(stall);
          stall = watch();
          report?.(bytes);
        },
      });
    } finally {
      clearTimeout(stall);
    }
  }
}
