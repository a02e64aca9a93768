import type { PackageFile } from '@safety/contract';
import { packagePath } from '@safety/domain';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { Services } from '../../core/context';
import { prepared } from '../../core/database/sql';
import type { StoredFile } from '../../core/files/file-store';
import { notFound } from '../../core/http/refusals';

const UNSATISFIABLE = -1;

const findFile = prepared<
  [userId: string, packageId: string, path: string],
  PackageFile & StoredFile
>(
  'package-file',
  `select c.path, c.type, c.start, c.size, f.org_id as "orgId", f.key, f.sha256
   from users u
   join course_files c on (c.org_id, c.package_id, c.path) = (u.org_id, $2, $3)
   join files f on (f.org_id, f.key) = (c.org_id, c.package_id)
   where u.id = $1 and u.active`,
);

/** Sends one of a package's files, or the range of it that a video player asks for. */
export async function sendPackageFile(
  { pool, files }: Services,
  { userId, packageId, path }: { userId: string; packageId: string; path: string },
  reply: FastifyReply,
): Promise<FastifyReply> {
  const [file] = await findFile(pool, userId, packageId, packagePath(path));
  if (!file) throw notFound();
  const { headers, method } = reply.request;
  const ranges = parseRange(file.size, headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE)
    return reply.code(416).header('content-range', `bytes */${file.size}`).send();
  const range = typeof ranges === 'object' && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: file.size - 1 };
  const body =
    method === 'HEAD' || file.size === 0
      ? undefined
      : await files.read(file, { start: file.start + start, end: file.start + end });
  if (range) void reply.code(206).header('content-range', `bytes ${start}-${end}/${file.size}`);
  return reply
    .headers({
      'content-type': file.type,
      'content-length': end - start + 1,
      'accept-ranges': 'bytes',
      'cache-control': 'private, max-age=3600',
    })
    .send(body);
}
