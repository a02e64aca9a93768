import { randomUUID } from 'node:crypto';
import { type Page, type SignedIn, type SignIn } from '@safety/contract';
import { later, SESSION_LIFETIME_MS, type Instant } from '@safety/domain';
import { sql } from 'kysely';
import type { CallerContext, Services } from '../../core/context';
import { readPage } from '../../core/database/paging';
import { Refusal } from '../../core/http/refusals';
import { followLanguage, readUser } from '../people';

interface Session {
  id: string;
  orgId: string;
  userId: string;
  expiresAt: Instant;
}

async function signedIn(
  { db, tokens }: Services,
  { id, orgId, userId, expiresAt }: Session,
): Promise<SignedIn> {
  return {
    token: tokens.sign('session', { sub: userId, sid: id }, expiresAt),
    user: await readUser({ db, orgId }, userId),
  };
}

/** For a person who has proved who they are. */
export async function startSession(
  services: Services,
  user: { id: string; orgId: string },
  device?: string,
): Promise<SignedIn> {
  const createdAt = services.clock();
  const session = {
    id: randomUUID(),
    orgId: user.orgId,
    userId: user.id,
    device,
    createdAt,
    expiresAt: later(createdAt, SESSION_LIFETIME_MS),
  };
  await services.db
    .deleteFrom('sessions')
    .where('orgId', '=', user.orgId)
    .where('userId', '=', user.id)
    .where('expiresAt', '<=', createdAt)
    .execute();
  await services.db.insertInto('sessions').values(session).execute();
  return signedIn(services, session);
}

export async function extendSession(context: CallerContext): Promise<SignedIn> {
  const { db, orgId, caller, now } = context;
  const expiresAt = later(now, SESSION_LIFETIME_MS);
  await db.updateTable('sessions').set({ expiresAt }).where('id', '=', caller.sessionId).execute();
  await followLanguage(context, caller.id, context.t.language);
  return signedIn(context, { id: caller.sessionId, orgId, userId: caller.id, expiresAt });
}

/** Makes sure that the caller's sign-in has not ended since the request was admitted. */
export async function holdSession({ db, caller }: CallerContext): Promise<void> {
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', caller.sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new Refusal(401, 'signed_out', 'Sign in to continue.'));
}

/** Ends one of the caller's own sign-ins, if it has not ended yet. */
export async function endSession({ db, caller }: CallerContext, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).where('userId', '=', caller.id).execute();
}

export async function listSessions(
  { db, orgId, caller, now }: CallerContext,
  cursor: string | undefined,
): Promise<Page<SignIn>> {
  const query = db
    .selectFrom('sessions')
    .select(['id', 'device', 'createdAt', 'expiresAt'])
    .where('orgId', '=', orgId)
    .where('userId', '=', caller.id)
    .where('expiresAt', '>', now);
  const page = await readPage(query, { by: sql`created_at`, id: 'id', direction: 'desc' }, cursor);
  const items = page.items.map((session) => ({
    ...session,
    renewedAt: later(session.expiresAt, -SESSION_LIFETIME_MS),
    current: session.id === caller.sessionId,
  }));
  return { ...page, items };
}
