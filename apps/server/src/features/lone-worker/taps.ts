import { randomUUID } from 'node:crypto';
import type { LoneSession, LoneTap, Position } from '@safety/contract';
import {
  afterCheckIn,
  afterEnd,
  afterHelp,
  capAt,
  MIN_INTERVAL_MIN,
  predatesAlarm,
  type Instant,
  type Watch,
} from '@safety/domain';
import type { RuleSentence } from '@safety/language';
import type { CallerContext } from '../../core/context';
import { notFound } from '../../core/http/refusals';
import { passOn, raiseAgain, raiseAlerts } from '../alerts';
import { readSession } from './queries';
import { LONE_WORKER_ALERT } from './sweep';
import {
  changeSession,
  countedIn,
  findSession,
  holdOwnSession,
  insertSession,
  keepPosition,
  logEvent,
} from './writes';

async function ownSession(context: CallerContext, id: string): Promise<LoneSession> {
  const session = await readSession(context, id);
  if (session.userId !== context.caller.id) throw notFound();
  return session;
}

/** Someone with no running session is helped in the one they name, or else in a new one. */
async function sessionForHelp(context: CallerContext, namedId: string): Promise<LoneSession> {
  const named = await findSession(context, namedId);
  if (named?.userId === context.caller.id) return named;
  const id = named ? randomUUID() : namedId;
  await insertSession(context, { id, intervalMin: MIN_INTERVAL_MIN, endsAt: null, note: '' });
  return readSession(context, id);
}

interface TapRule {
  kind: 'checked_in' | 'help' | 'ended';
  session(running: LoneSession | undefined): LoneSession | Promise<LoneSession>;
  change(session: LoneSession, tappedAt: Instant): Partial<Watch>;
  /** Tells the responders, given the session as it was before the tap. */
  tell(session: LoneSession, tappedAt: Instant): Promise<void>;
}

/** Counts a tap once, at its own time but no later than its first arrival. */
async function takeTap(context: CallerContext, tap: LoneTap, rule: TapRule): Promise<LoneSession> {
  const running = await holdOwnSession(context);
  const earlier = await countedIn(context, rule.kind, tap.id);
  if (earlier) return readSession(context, earlier);

  const session = await rule.session(running);
  const tappedAt = capAt(tap.at, context.now);
  await changeSession(context, session.id, rule.change(session, tappedAt));
  await keepPosition(context, session, tap);
  await logEvent(context, session.id, rule.kind, { tapId: tap.id, tappedAt });
  await rule.tell(session, tappedAt);
  return readSession(context, session.id);
}

function passingOn(
  context: CallerContext,
  news: RuleSentence,
  oldNews: RuleSentence,
): TapRule['tell'] {
  return async (session, tappedAt) => {
    if (!session.alertId) return;
    await passOn(context, session.alertId, predatesAlarm(session, tappedAt) ? oldNews : news);
  };
}

export function takeCheckIn(
  context: CallerContext,
  { keepWorking, ...tap }: LoneTap & { keepWorking?: boolean },
): Promise<LoneSession> {
  return takeTap(context, tap, {
    kind: 'checked_in',
    session: () => ownSession(context, tap.sessionId),
    change: (session, tappedAt) => afterCheckIn(session, { tappedAt, keepWorking }, context.now),
    tell: passingOn(context, 'Has checked in', 'A check-in from before the alert arrived late'),
  });
}

export function takeEnd(context: CallerContext, tap: LoneTap): Promise<LoneSession> {
  return takeTap(context, tap, {
    kind: 'ended',
    session: () => ownSession(context, tap.sessionId),
    change: (session, tappedAt) => afterEnd(session, tappedAt, context.now),
    tell: passingOn(
      context,
      'Asks to end the session',
      'A request to end, from before the alert, arrived late',
    ),
  });
}

export function takeHelp(context: CallerContext, tap: LoneTap): Promise<LoneSession> {
  const { orgId, caller } = context;
  const title = 'Needs help';
  return takeTap(context, tap, {
    kind: 'help',
    session: (running) => running ?? sessionForHelp(context, tap.sessionId),
    change: afterHelp,
    tell: ({ id: recordId, alertId }) =>
      alertId
        ? raiseAgain(context, alertId, title)
        : raiseAlerts(context, LONE_WORKER_ALERT, title, [
            { orgId, recordId, subjectId: caller.id },
          ]),
  });
}

export async function takePosition(
  context: CallerContext,
  { sessionId, location }: { sessionId: string; location: Position },
): Promise<LoneSession> {
  await holdOwnSession(context);
  await keepPosition(context, await ownSession(context, sessionId), { location, at: location.at });
  return readSession(context, sessionId);
}
