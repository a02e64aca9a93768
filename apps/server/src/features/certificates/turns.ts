// Which certificate has a type, and which supersedes which, is worked out from other rows. These
// locks keep those rows still meanwhile.
import { sql } from 'kysely';
import pg from 'pg';
import type { OrgContext } from '../../core/context';
import { takeTurn } from '../../core/database/sql';
import { Refusal } from '../../core/http/refusals';

const ALL = 'certificates';
const LOCK_NOT_AVAILABLE = '55P03';

/** For a change to many people's certificates. */
export const lockAll = (context: OrgContext): Promise<void> => takeTurn(context, ALL);

/** For a change to one. It gives up on a long import, so that waiting cannot use up the connections. */
export async function lockOne(context: OrgContext, id: string): Promise<void> {
  const { db, orgId } = context;
  await sql`set local lock_timeout = '3s'`.execute(db);
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${orgId + ALL}, 0))`
    .execute(db)
    .catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE)) throw error;
      throw new Refusal(503, 'busy', 'Many certificates are being updated. Try again shortly.');
    });
  await sql`set local lock_timeout to default`.execute(db);
  await takeTurn(context, id);
}

/** After `lockOne`, and before the write. */
export const lockHolder = (context: OrgContext, userId: string): Promise<void> =>
  takeTurn(context, ALL + userId);
