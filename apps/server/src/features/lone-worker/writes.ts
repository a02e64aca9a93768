import type { LoneEvent, LoneSession, LoneTap } from '@safety/contract';
import {
  beginWatch,
  capAt,
  toInstant,
  type CheckInSchedule,
  type Instant,
  type Watch,
} from '@safety/domain';
import type { CallerContext, OrgContext } from '../../core/context';
import { jsonb } from '../../core/database/sql';
import { lockAlertsAbout } from '../alerts';
import { selectSessions } from './queries';
import { advanceSessions } from './sweep';

/**
 * Begins each change that a worker makes, and answers their running session. A deadline that has
 * passed is dealt with first, so an alert never depends on whether the sweep or the tap came first.
 */
export async function holdOwnSession(context: CallerContext): Promise<LoneSession | undefined> {
  const { db, orgId, caller } = context;
  await lockAlertsAbout(context, caller.id);
  const running = await db
    .selectFrom('loneSessions')
    .select('id')
    .where((eb) => eb.and({ orgId, userId: caller.id }))
    .where('state', '!=', 'ended')
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!running) return undefined;
  await advanceSessions(context, caller.id);
  return findSession(context, running.id);
}

export function findSession(context: OrgContext, id: string): Promise<LoneSession | undefined> {
  return selectSessions(context).where('id', '=', id).executeTakeFirst();
}

export async function insertSession(
  { db, orgId, caller, now }: CallerContext,
  { id, note, ...schedule }: CheckInSchedule & { id: string; note: string },
): Promise<void> {
  await db
    .insertInto('loneSessions')
    .values({ ...beginWatch(schedule, now), orgId, id, note, userId: caller.id, startedAt: now })
    .execute();
}

export async function changeSession(
  { db, orgId }: OrgContext,
  id: string,
  changes: Partial<Watch> & { note?: string },
): Promise<void> {
  await db
    .updateTable('loneSessions')
    // With no changes the row is still stamped, so that the worker's devices pull it again.
    .set({ ...changes, id })
    .where((eb) => eb.and({ orgId, id }))
    .execute();
}

/** Keeps only the newest position, and takes none for a session that has ended. */
export async function keepPosition(
  { db, orgId, now }: OrgContext,
  session: LoneSession,
  { location, at }: Pick<LoneTap, 'location' | 'at'>,
): Promise<void> {
  if (!location) return;
  const position = { ...location, at: capAt(location.at ?? at, now) };
  // A fix at time zero comes from an unset clock, and its age is unknown.
  if (position.at < (session.lastLocation?.at ?? toInstant(1))) return;
  await db
    .updateTable('loneSessions')
    .set({ lastLocation: jsonb(position) })
    .where((eb) => eb.and({ orgId, id: session.id }))
    .where('state', '!=', 'ended')
    .execute();
}

export async function logEvent(
  { db, orgId, actorId, now }: OrgContext,
  sessionId: string,
  kind: LoneEvent['kind'],
  tap?: { tapId: string; tappedAt?: Instant },
): Promise<void> {
  await db
    .insertInto('loneEvents')
    .values({ ...tap, orgId, sessionId, kind, actorId, at: now })
    .execute();
}

/** The id of the session in which this tap was counted, if it has arrived before. */
export async function countedIn(
  { db, caller }: CallerContext,
  kind: LoneEvent['kind'],
  tapId: string,
): Promise<string | undefined> {
  const event = await db
    .selectFrom('loneEvents')
    .select('sessionId')
    .where((eb) => eb.and({ tapId, kind, actorId: caller.id }))
    .executeTakeFirst();
  return event?.sessionId;
}
