import type { CallerContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';

/** A sign-in has one token and a token one sign-in, so a shared phone alerts only its latest user. */
export async function savePushToken(context: CallerContext, token: string): Promise<void> {
  const { db, orgId, caller } = context;
  const owner = { orgId, userId: caller.id, sessionId: caller.sessionId };
  await takeLock(context, `push ${caller.sessionId}`);
  await db.deleteFrom('pushTokens').where('sessionId', '=', caller.sessionId).execute();
  await db
    .insertInto('pushTokens')
    .values({ ...owner, token })
    .onConflict((taken) => taken.column('token').doUpdateSet(owner))
    .execute();
}
