import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@safety/contract';
import { later, SESSION_LIFETIME_MS, type Instant } from '@safety/domain';
import type { Caller, CallerContext, Services } from '../../core/context';
import { prepared } from '../../core/database/sql';
import type { Authenticate } from '../../core/http/admission';
import { readUser } from '../people';

const findCaller = prepared<[sessionId: string, userId: string, now: Instant], Caller>(
  'find-caller',
  `select u.id, u.org_id as "orgId", u.role, s.id as "sessionId",
          o.plan, o.plan_active as "planActive", o.time_zone as "timeZone"
   from sessions s
   join users u on u.id = s.user_id
   join organizations o on o.id = u.org_id
   where s.id = $1 and s.user_id = $2 and s.expires_at > $3 and u.active`,
);

/** Reads the session on every request, so that a sign-out or a change of role holds at once. */
export const authenticate: Authenticate = async ({ tokens, pool, clock }, token) => {
  const { sid, sub } = tokens.verify('session', token) ?? {};
  if (!sid || !sub) return null;
  const [caller] = await findCaller(pool, sid, sub, clock());
  return caller ?? null;
};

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
): Promise<SignedIn> {
  const createdAt = services.clock();
  const session = {
    id: randomUUID(),
    orgId: user.orgId,
    userId: user.id,
    createdAt,
    expiresAt: later(createdAt, SESSION_LIFETIME_MS),
  };
  await services.db.insertInto('sessions').values(session).execute();
  return signedIn(services, session);
}

export async function extendSession(context: CallerContext): Promise<SignedIn> {
  const { db, orgId, caller, now } = context;
  const expiresAt = later(now, SESSION_LIFETIME_MS);
  await db.updateTable('sessions').set({ expiresAt }).where('id', '=', caller.sessionId).execute();
  return signedIn(context, { id: caller.sessionId, orgId, userId: caller.id, expiresAt });
}

export async function endSession({ db, caller }: CallerContext): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
}
