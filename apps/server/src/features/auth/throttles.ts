import { later } from '@safety/domain';
import { sql } from 'kysely';
import type { Services } from '../../core/context';
import { sha256 } from '../../core/tokens';

export interface Throttle {
  key: string;
  limit: number;
  /** The count is forgotten this long after it last went up. */
  restMs: number;
}

/** Adds `amount` to the count, unless it has reached its limit. Answers whether there was room. */
export async function countAttempt(
  { db, clock }: Services,
  { key, limit, restMs }: Throttle,
  amount: 0 | 1 = 1,
): Promise<boolean> {
  const now = clock();
  const forgetAt = later(now, restMs);
  const used = sql<number>`case when throttles.forget_at > ${now} then throttles.used else 0 end`;
  const counted = await db
    .insertInto('throttles')
    .values({ keyHash: sha256(key), used: amount, forgetAt })
    .onConflict((row) =>
      row
        .column('keyHash')
        .doUpdateSet({ used: sql`${used} + ${amount}`, ...(amount > 0 && { forgetAt }) })
        .where(used, '<', limit),
    )
    .returning('used')
    .executeTakeFirst();
  return counted !== undefined;
}

export async function forget({ db }: Services, { key }: Throttle): Promise<void> {
  await db.deleteFrom('throttles').where('keyHash', '=', sha256(key)).execute();
}

/** Strangers can name any number of addresses, so each of their calls clears away some old counts. */
export async function sweepThrottles({ db, clock }: Services): Promise<void> {
  const lapsed = db.selectFrom('throttles').select('keyHash').where('forgetAt', '<', clock());
  await db
    .deleteFrom('throttles')
    .where('keyHash', 'in', lapsed.limit(20).forUpdate().skipLocked())
    .execute();
}
