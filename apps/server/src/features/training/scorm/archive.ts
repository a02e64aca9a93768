import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import { crc32 } from 'node:zlib';
import { MB } from '@safety/contract';
import { packagePath } from '@safety/domain';
import type { Sentence } from '@safety/language';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { BadPackage, naming } from './bad-package';

const MAX_FILES = 20_000;
const MAX_UNPACKED_BYTES = 2048 * MB;
const MAX_PATH_BYTES = 700;
const TOO_MANY = 'The package is over the limit of 20,000 files.';
const DAMAGED = 'The zip is damaged. Export the course again.';

export interface ArchivedFile {
  size: number;
  read(): AsyncIterable<Buffer>;
}

/** A failing disk is our trouble. Anything else that goes wrong while reading is the zip's. */
function blame(error: unknown, reason: Sentence): unknown {
  return error instanceof BadPackage || 'syscall' in (error as Error)
    ? error
    : new BadPackage(reason);
}

function pathOf({ fileNameRaw, generalPurposeBitFlag, extraFields }: Entry): string {
  // macOS writes UTF-8 names without saying so.
  const name = isUtf8(fileNameRaw)
    ? fileNameRaw.toString().replaceAll('\\', '/')
    : yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
  if (yauzl.validateFileName(name) !== null || name.includes('\0')) {
    throw new BadPackage('The zip has a path that leaves its folder: “{{name}}”.', naming(name));
  }
  if (Buffer.byteLength(name) > MAX_PATH_BYTES) {
    const values = { ...naming(name), max: MAX_PATH_BYTES };
    throw new BadPackage('The path “{{name}}” is over the limit of {{max}} bytes.', values);
  }
  return packagePath(posix.normalize(name));
}

/** yauzl stops a file that outgrows its stated size, so the limits hold for a zip that lies. */
async function* bytesOf(zip: ZipFile, entry: Entry): AsyncIterable<Buffer> {
  let checksum = 0;
  try {
    for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw blame(error, DAMAGED);
  }
  if (checksum !== entry.crc32) throw new BadPackage(DAMAGED);
}

async function listFiles(zip: ZipFile): Promise<Map<string, ArchivedFile>> {
  // Folders are entries too.
  if (zip.entryCount > 3 * MAX_FILES) throw new BadPackage(TOO_MANY);
  const files = new Map<string, ArchivedFile>();
  let bytes = 0;
  for await (const entry of zip.eachEntry()) {
    const path = pathOf(entry);
    if (path.endsWith('/') || path.startsWith('__macosx/')) continue;
    if (entry.isEncrypted()) throw new BadPackage('The zip is locked with a password.');
    if (!entry.canDecodeFileData()) {
      throw new BadPackage('The zip uses a compression other than Deflate. Zip the course again.');
    }
    files.set(path, { size: entry.uncompressedSize, read: () => bytesOf(zip, entry) });
    bytes += entry.uncompressedSize;
    if (files.size > MAX_FILES) throw new BadPackage(TOO_MANY);
    if (bytes > MAX_UNPACKED_BYTES) {
      throw new BadPackage('Unpacked, the package is over the limit of 2 GB.');
    }
  }
  return files;
}

/** Hands `work` the zip's files by path, once their names and sizes have been checked. */
export async function withArchive<T>(
  path: string,
  work: (files: Map<string, ArchivedFile>) => Promise<T>,
): Promise<T> {
  const zip = await yauzl
    .openPromise(path, { autoClose: false, decodeStrings: false })
    .catch((error: unknown) => {
      throw blame(error, 'This is not a zip file. Choose the SCORM zip that the course came as.');
    });
  try {
    const files = await listFiles(zip).catch((error: unknown) => {
      throw blame(error, DAMAGED);
    });
    return await work(files);
  } finally {
    zip.close();
  }
}
