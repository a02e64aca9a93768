import { id } from '@safety/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { OrgContext } from '../context';
import { isAnyOf } from '../database/sql';
import { job } from '../jobs';
import type { FileRule } from './attachments';

/** Bytes cannot be rolled back, so they go only once the erasure has committed. */
export const removeBytesJob = job(
  'remove-file-bytes',
  z.object({ erased: z.array(z.object({ orgId: id, key: id, sha256: z.hash('sha256') })) }),
  async ({ files }, { erased }) => {
    for (const file of erased) await files.remove(file);
  },
);

/** No record has this row of `files`, and none has had it. */
export const isLoose = sql<boolean>`not exists (
  select from file_links l where (l.org_id, l.file_key) = (files.org_id, files.key)
)`;

/** Erases those of the chosen files that no record has. */
export async function eraseLooseFiles(
  context: OrgContext,
  chosen: Expression<SqlBool>,
): Promise<void> {
  const erased = await context.db
    .deleteFrom('files')
    .where('orgId', '=', context.orgId)
    .where(chosen)
    .where(isLoose)
    .returning(['orgId', 'key', 'sha256'])
    .execute();
  if (erased.length === 0) return;
  const keys = erased.map(({ key }) => key);
  await context.db
    .deleteFrom('uploads')
    .where('orgId', '=', context.orgId)
    .where(isAnyOf('key', keys))
    .execute();
  await removeBytesJob.enqueue(context, { erased });
}

/**
 * For an erasure rule: takes from these records every file that they have ever had, or `only` some,
 * and erases those that no other record has. Clear any column that names them first.
 */
export async function eraseAttachments(
  context: OrgContext,
  { kind }: FileRule,
  recordIds: readonly string[],
  only?: readonly string[],
): Promise<void> {
  const all = context.db
    .deleteFrom('fileLinks')
    .where((eb) => eb.and({ orgId: context.orgId, kind }))
    .where(isAnyOf('recordId', recordIds))
    .returning('fileKey');
  const links = await (only ? all.where(isAnyOf('fileKey', only)) : all).execute();
  const keys = links.map(({ fileKey }) => fileKey);
  await eraseLooseFiles(context, isAnyOf('key', keys));
}
