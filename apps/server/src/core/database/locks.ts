import { sql } from 'kysely';
import pg from 'pg';
import type { OrgContext } from '../context';
import { Refusal } from '../http/refusals';
import type { Words } from '../language';

const LOCK_NOT_AVAILABLE = '55P03';

/** Held until the transaction ends. It is on a key, so it also guards a row that does not exist yet. */
export async function takeLock({ db, orgId }: OrgContext, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${orgId + key}, 0))`.execute(db);
}

/** Waits for `takeLock` and keeps it waiting, but not others who share. */
export async function shareLock({ db, orgId }: OrgContext, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${orgId + key}, 0))`.execute(db);
}

/** Gives up on a lock that an import holds for long, so that waiting cannot use up the connections. */
export async function lockOrRefuse(
  { db }: OrgContext,
  lock: () => Promise<void>,
  refusal: Words,
): Promise<void> {
  await sql`set local lock_timeout = '3s'`.execute(db);
  await lock().catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE)) throw error;
    throw new Refusal(503, 'busy', refusal);
  });
  await sql`set local lock_timeout to default`.execute(db);
}
