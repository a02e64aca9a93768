// Bytes are never removed because the database lacks a row for them, which is as true of an empty or
// an older database. They go only if this very database saw them arrive, and nothing has used them.
import { DAY, later } from '@safety/domain';
import { sql, type RawBuilder } from 'kysely';
import { inTransaction, type Services } from '../context';
import { jsonb } from '../database/sql';
import { recurring } from '../jobs';
import { isLoose } from './erase-files';
import type { StoredFile } from './file-store';

/** A device that comes back later still has the bytes of its unsent work, and uploads them again. */
const UNUSED_FOR_MS = 90 * DAY;
const PER_BATCH = 200;

const thisDatabase = sql<string>`(select database_identity())`;

const isOneOf = (files: readonly StoredFile[]): RawBuilder<boolean> =>
  sql`(org_id, key, sha256) in (
    select * from jsonb_to_recordset(${jsonb(files)}) as given("orgId" uuid, key uuid, sha256 text)
  )`;

/** Call it before the bytes take their name: it waits for an upkeep that is removing that name. */
export async function noteUpload(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { orgId, key, sha256 }: StoredFile,
): Promise<void> {
  const seen = { at: clock(), seenIn: thisDatabase };
  await db
    .insertInto('uploads')
    .values({ orgId, key, sha256, ...seen })
    .onConflict((row) => row.columns(['key', 'orgId', 'sha256']).doUpdateSet(seen))
    .execute();
}

/** Nobody can upload them again until the transaction ends. */
function holdOldUploads({ db, clock }: Services, among?: StoredFile[]): Promise<StoredFile[]> {
  const old = db
    .selectFrom('uploads')
    .select(['orgId', 'key', 'sha256'])
    .where('seenIn', '=', thisDatabase)
    .where('at', '<', later(clock(), -UNUSED_FOR_MS))
    .forUpdate()
    .skipLocked();
  return (among ? old.where(isOneOf(among)) : old.orderBy('at').limit(PER_BATCH)).execute();
}

/** Answers the uploads that it has looked at. */
async function removeUnusedRows(tx: Services): Promise<StoredFile[]> {
  const uploads = await holdOldUploads(tx);
  // Passes over a file that is being attached. The next statement sees links made up to the lock.
  const held = await tx.db
    .selectFrom('files')
    .select(['orgId', 'key', 'sha256'])
    .where(isOneOf(uploads))
    .where(isLoose)
    .forUpdate()
    .skipLocked()
    .execute();
  await tx.db.deleteFrom('files').where(isOneOf(held)).where(isLoose).execute();
  return uploads;
}

async function removeRowlessBytes(tx: Services, uploads: StoredFile[]): Promise<void> {
  const { db, files, log } = tx;
  for (const file of await holdOldUploads(tx, uploads)) {
    const row = db
      .selectFrom('files')
      .select('key')
      .where((eb) => eb.and(file));
    const { used } = await db
      .deleteFrom('uploads')
      .where((eb) => eb.and(file))
      .returning((eb) => eb.exists(row).as('used'))
      .executeTakeFirstOrThrow();
    if (used) continue;
    await files.remove(file);
    log.info({ orgId: file.orgId, key: file.key }, 'unused file removed');
  }
}

export const fileUpkeep = recurring('file-upkeep', async (services) => {
  await services.files.removePartials(later(services.clock(), -DAY));
  for (;;) {
    // Two transactions, since a rollback would bring back a row but not its bytes.
    const uploads = await inTransaction(services, removeUnusedRows);
    await inTransaction(services, (tx) => removeRowlessBytes(tx, uploads));
    if (uploads.length < PER_BATCH) return;
  }
});
