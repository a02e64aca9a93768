import { ApiError } from '@safety/contract';
import { later, MINUTE } from '@safety/domain';
import { sql } from 'kysely';
import type { PublicContext } from '../../core/http/route';
import { sha256 } from '../../core/tokens';

const MAX_ATTEMPTS = 10;
const LOCK_MS = 15 * MINUTE;

/**
 * Counts an attempt, or refuses it if the address is locked. It is counted before it is judged, so
 * that guesses sent all at once get no more tries than guesses sent in turn.
 */
export async function countAttempt({ db, now }: PublicContext, email: string): Promise<void> {
  const forgetAt = later(now, LOCK_MS);
  const earlier = sql<number>`
    case when sign_in_attempts.forget_at > ${now} then sign_in_attempts.attempts else 0 end`;
  const counted = await db
    .insertInto('signInAttempts')
    .values({ emailHash: sha256(email), attempts: 1, forgetAt })
    .onConflict((row) =>
      row
        .column('emailHash')
        .doUpdateSet({ attempts: sql`${earlier} + 1`, forgetAt })
        .where(earlier, '<', MAX_ATTEMPTS),
    )
    .returning('attempts')
    .executeTakeFirst();
  if (!counted) {
    throw new ApiError(
      423,
      'locked',
      'This account is locked after too many failed attempts. Try again in 15 minutes.',
    );
  }
}

export async function forgetAttempts({ db }: PublicContext, email: string): Promise<void> {
  await db.deleteFrom('signInAttempts').where('emailHash', '=', sha256(email)).execute();
}
