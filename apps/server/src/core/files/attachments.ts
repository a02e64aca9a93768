import { FILE_MISSING, type FileInfo } from '@safety/contract';
import { phrase } from '@safety/language';
import type { CallerContext } from '../context';
import { isAnyOf } from '../database/sql';
import { fileTooLarge, notFound, Refusal } from '../http/refusals';

/** Which files a kind of record takes, and who may read them. */
export interface FileRule {
  kind: string;
  maxBytes: number;
  /** Media types, as read from the bytes. Without it, any file is taken. */
  types?: readonly string[];
  mayRead(context: CallerContext, recordId: string): Promise<boolean>;
}

function checkFile(file: FileInfo, { maxBytes, types }: FileRule): void {
  if (file.size > maxBytes) throw fileTooLarge(maxBytes);
  if (types && !types.includes(file.type)) {
    const names = types.map((type) => type.replace(/.*\//, '').toUpperCase());
    const words = phrase('The file must be a {{names, list(type: disjunction)}}.', { names });
    throw new Refusal(422, 'file_type', words);
  }
}

/**
 * Hands files over to a record, after which they follow its read rule. Only a file's uploader may
 * do so. Call it in the transaction that writes the record.
 */
export async function attachFiles(
  { db, orgId, caller }: CallerContext,
  rule: FileRule,
  recordId: string,
  keys: readonly string[],
): Promise<FileInfo[]> {
  if (keys.length === 0) return [];
  const { kind } = rule;
  const alreadyAttached = db
    .selectFrom('fileLinks')
    .select('fileKey')
    .where((eb) => eb.and({ orgId, kind, recordId }))
    .where(isAnyOf('fileKey', keys));
  const files = await db
    .selectFrom('files')
    .select(['key', 'type', 'size'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('key', keys))
    .where((eb) => eb('uploaderId', '=', caller.id).or('key', 'in', alreadyAttached))
    // Upkeep must not remove one between here and its link.
    .forKeyShare()
    .execute();
  if (files.length < new Set(keys).size) {
    throw new Refusal(422, FILE_MISSING, 'A file that belongs to this has not been uploaded.');
  }
  for (const file of files) checkFile(file, rule);
  await db
    .insertInto('fileLinks')
    .values(files.map(({ key }) => ({ orgId, fileKey: key, kind, recordId })))
    .onConflict((link) => link.doNothing())
    .execute();
  return files;
}

/** The file, if the caller may read a record that has it, or uploaded it and has yet to attach it. */
export async function readableFile(
  context: CallerContext,
  key: string,
): Promise<FileInfo & { orgId: string; sha256: string }> {
  const { db, orgId, caller, features } = context;
  const links = await db
    .selectFrom('files')
    .leftJoin('fileLinks', (link) =>
      link.onRef('fileLinks.orgId', '=', 'files.orgId').onRef('fileKey', '=', 'key'),
    )
    .select(['files.orgId', 'key', 'type', 'size', 'sha256', 'uploaderId', 'kind', 'recordId'])
    .where('files.orgId', '=', orgId)
    .where('key', '=', key)
    .execute();
  const rules = features.flatMap((feature) => feature.fileRules ?? []);
  for (const { kind, recordId, uploaderId, ...file } of links) {
    const rule = rules.find((candidate) => candidate.kind === kind);
    if (recordId ? await rule?.mayRead(context, recordId) : uploaderId === caller.id) return file;
  }
  throw notFound();
}
