import { PACK_KINDS, PACK_LIMITS, type PackScope, type PackSize } from '@safety/contract';
import { sql } from 'kysely';
import type { OrgContext } from '../../../../core/context';
import { isAnyOf } from '../../../../core/database/sql';
import { inForce } from '../records/certificates';
import type { Choice } from './choice';

export async function sizeOf(
  { db, orgId }: OrgContext,
  scope: PackScope,
  choice: Choice,
): Promise<PackSize> {
  const counts = Object.fromEntries(
    PACK_KINDS.map((kind) => [kind, choice[kind].length]),
  ) as PackSize['counts'];
  const records = Object.values(counts).reduce((sum, count) => sum + count);
  if (records > PACK_LIMITS.records)
    return { counts, records, files: 0, bytes: 0, over: 'records' };

  const signatureIds = choice.procedures.flatMap((sheet) => sheet.signatureIds);
  const keys = sql<{ key: string }>`(
    with signatures as (select * from document_signatures where org_id = ${orgId} and ${isAnyOf('id', signatureIds)})
    select file_key as key from signatures
    union all
    select file_key from document_revisions
    where (org_id, document_id, revision) in (select org_id, document_id, revision from signatures)
    union all
    select file_key from certificates
    where org_id = ${orgId} and ${isAnyOf('userId', choice.training)} and not deleted and ${inForce(scope)}
    union all
    select file_key from file_links
    where org_id = ${orgId} and ${isAnyOf('recordId', [...choice.submissions, ...choice.actions])}
  )`;
  const { files, bytes } = await db
    .selectFrom('files')
    .innerJoin(keys.as('source'), 'source.key', 'files.key')
    .select([
      sql<number>`count(*)`.as('files'),
      sql<number>`coalesce(sum(size), 0)::bigint`.as('bytes'),
    ])
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  // An erased signature has no file, but a list of them that was cut short must still be refused.
  const tooMany = Math.max(files, signatureIds.length) > PACK_LIMITS.files;
  const over = tooMany ? 'files' : bytes > PACK_LIMITS.bytes ? 'bytes' : null;
  return { counts, records, files, bytes, over };
}
