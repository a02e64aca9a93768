import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export function makeZip(
  files: Record<string, string | Buffer>,
  { compress = true } = {},
): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(files))
    zip.addBuffer(Buffer.from(content), path, { compress });
  zip.end();
  return buffer(zip.outputStream);
}
