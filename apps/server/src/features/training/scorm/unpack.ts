import { randomUUID } from 'node:crypto';
import { unescape } from 'node:querystring';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { MB, type PackageFile } from '@safety/contract';
import { packagePath } from '@safety/domain';
import mime from 'mime';
import type { FileStore, StoredFile } from '../../../core/files/file-store';
import { withArchive, type ArchivedFile } from './archive';
import { BadPackage, naming } from './bad-package';
import { readManifest, type Manifest } from './manifest';
import { outsideHostsIn } from './outside-hosts';

const MANIFEST = 'imsmanifest.xml';
const MAX_MANIFEST_BYTES = 5 * MB;
const MAX_NAMED_HOSTS = 10;
const OTHER_FORMATS = { xAPI: /(^|\/)(tincan|cmi5)\.xml$/, AICC: /\.crs$/ };

export interface Unpacked extends Manifest {
  content: StoredFile & { size: number };
  files: PackageFile[];
  outsideHosts: string[];
}

function noManifest(paths: string[]): BadPackage {
  const [kind = ''] =
    Object.entries(OTHER_FORMATS).find(([, sign]) => paths.some((path) => sign.test(path))) ?? [];
  const reason = kind
    ? 'This is an {{kind}} package. Export the course as SCORM 1.2 or SCORM 2004.'
    : 'The zip has no manifest (imsmanifest.xml). Export the course as SCORM 1.2 or SCORM 2004.';
  return new BadPackage(reason, { kind });
}

/** People zip the course's folder rather than its contents, so the manifest may be further down. */
function courseFolder(archive: Map<string, ArchivedFile>): Map<string, ArchivedFile> {
  if (archive.has(MANIFEST)) return archive;
  const [folder = '', ...others] = [...archive.keys()]
    .filter((path) => path.endsWith(`/${MANIFEST}`))
    .map((path) => path.slice(0, -MANIFEST.length))
    .sort();
  if (others.some((other) => !other.startsWith(folder))) {
    throw new BadPackage('The zip holds several courses. Upload each by itself.');
  }
  const inside = [...archive].filter(([path]) => path.startsWith(folder));
  return new Map(inside.map(([path, file]) => [path.slice(folder.length), file]));
}

async function checkedManifest(folder: Map<string, ArchivedFile>): Promise<Manifest> {
  const file = folder.get(MANIFEST);
  if (!file) throw noManifest([...folder.keys()]);
  if (file.size > MAX_MANIFEST_BYTES)
    throw new BadPackage('The manifest is over the limit of 5 MB.');
  const manifest = readManifest(await buffer(file.read()));
  // Real packages list files that they lack, and play all the same. Only launch files must be there.
  for (const { href } of manifest.items) {
    const path = unescape(href.replace(/[?#].*/, ''));
    if (!folder.has(packagePath(path))) {
      throw new BadPackage('The launch file “{{name}}” is not in the zip.', naming(path));
    }
  }
  return manifest;
}

/**
 * Checks a zip, and stores its files end to end as one new file. Any range of any of them can then
 * be read at once, on the server and on a device, and no name from the zip reaches this disk.
 */
export function unpack(store: FileStore, zip: StoredFile): Promise<Unpacked> {
  return withArchive(store.pathOf(zip), async (archive) => {
    const folder = courseFolder(archive);
    const manifest = await checkedManifest(folder);
    const files: PackageFile[] = [];
    const hosts = new Set<string>();

    async function* endToEnd(): AsyncIterable<Buffer> {
      let start = 0;
      for (const [path, file] of folder) {
        const type = mime.getType(path) ?? 'application/octet-stream';
        files.push({ path, type, start, size: file.size });
        start += file.size;
        for await (const chunk of file.read()) {
          for (const host of outsideHostsIn(type, chunk)) {
            if (hosts.size < MAX_NAMED_HOSTS) hosts.add(host);
          }
          yield chunk;
        }
      }
    }

    const upload = {
      stream: Readable.from(endToEnd(), { objectMode: false, highWaterMark: MB }),
      declaredSize: NaN,
    };
    const content = await store
      .write({ orgId: zip.orgId, key: randomUUID() }, upload, Infinity)
      .catch((error: unknown) => {
        throw upload.stream.errored ?? error;
      });
    return { ...manifest, content, files, outsideHosts: [...hosts].sort() };
  });
}
