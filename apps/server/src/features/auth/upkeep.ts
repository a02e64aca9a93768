import { sql } from 'kysely';
import { deleteLapsed } from '../../core/database/delete-lapsed';
import { recurring } from '../../core/jobs';

export const signInUpkeep = recurring('sign-in-upkeep', async ({ db, clock }) => {
  const now = clock();
  const expired = sql<boolean>`expires_at < ${now}`;
  await deleteLapsed(db, 'mfaChallenges', expired);
  await deleteLapsed(db, 'sessions', expired);
  await deleteLapsed(db, 'throttles', sql`forget_at < ${now}`);
  // The last expired invitation tells "expired" from "never sent". One that has yet to expire cannot
  // stand in for it, since it is taken back if its mail fails.
  await deleteLapsed(
    db,
    'passwordLinks',
    sql`${expired} and (purpose = 'reset' or exists (
      select from password_links newer
      where (newer.org_id, newer.user_id) = (password_links.org_id, password_links.user_id)
        and newer.purpose = 'invitation'
        and newer.expires_at > password_links.expires_at and newer.expires_at < ${now}
    ))`,
  );
});
