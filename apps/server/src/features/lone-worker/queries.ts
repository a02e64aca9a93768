import {
  loneSessionsFeed,
  type Contact,
  type listLoneSessions,
  type LoneEvent,
  type LoneSession,
  type Page,
  type Position,
} from '@safety/contract';
import { DAY, later } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext, OrgContext } from '../../core/context';
import { readPage } from '../../core/database/paging';
import type { DB } from '../../core/database/tables';
import { notFound } from '../../core/http/refusals';
import { alertedAbout, isReachable, respondersOf } from '../alerts';
import { isReadable } from '../people';
import { LONE_WORKER_ALERT } from './sweep';

type Row = LoneSession & { xid: string };
type Selection = SelectQueryBuilder<DB & { session: Row }, 'session', Row>;

export function selectSessions({ db, orgId }: OrgContext): Selection {
  const sessions = db
    .selectFrom('loneSessions as s')
    .innerJoin('users as worker', 'worker.id', 's.userId')
    .leftJoin('alerts as a', (join) =>
      join
        .onRef('a.orgId', '=', 's.orgId')
        .onRef('a.recordId', '=', 's.id')
        .on('a.kind', '=', LONE_WORKER_ALERT.name)
        .on('a.closedAt', 'is', null),
    )
    .leftJoin('users as responder', 'responder.id', 'a.acknowledgedBy')
    .selectAll('s')
    .select(['worker.name as userName', 'worker.phone as userPhone'])
    .select(['a.id as alertId', 'responder.name as acknowledgedByName'])
    .select(
      sql<Contact[]>`to_json(array(
        select json_build_object('id', u.id, 'name', u.name, 'phone', u.phone)
        from alert_recipients r join users u on u.id = r.user_id
        where (r.org_id, r.alert_id) = (a.org_id, a.id) and ${isReachable} order by u.role, u.name
      ))`.as('alerted'),
    )
    .where('s.orgId', '=', orgId)
    .$narrowType<{ lastLocation: Position | null }>();
  return db.selectFrom(sessions.as('session')).selectAll();
}

export function readSession(context: OrgContext, id: string): Promise<LoneSession> {
  return selectSessions(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** A responder from outside the worker's teams also reads the session that they were alerted to. */
export function readableSessions(context: CallerContext): Selection {
  const { caller } = context;
  return selectSessions(context).where((eb) =>
    eb.or([isReadable(caller, 'session.userId'), alertedAbout(caller, 'session.id')]),
  );
}

// An ended session is sent as a row, not dropped, or an answer that came late could bring it back.
export const sessionSource = feedSource(loneSessionsFeed, (context) =>
  selectSessions(context)
    .select(sql<boolean>`ended_at < ${later(context.now, -DAY)} is true`.as('gone'))
    .where('userId', '=', context.caller.id),
);

const WORST_FIRST = sql`extract(epoch from due_at) + 1e11 * case
  when state <> 'alert' then 2 when acknowledged_by_name is not null then 1 else 0 end`;

type Wanted = Partial<z.output<typeof listLoneSessions.query>>;

export function filterSessions(context: CallerContext, { status, userId }: Wanted): Selection {
  const sessions = readableSessions(context).where((eb) => eb.and({ userId }));
  return status ? sessions.where('state', status === 'past' ? '=' : '!=', 'ended') : sessions;
}

export function findSessions(
  context: CallerContext,
  { cursor, ...wanted }: Wanted,
): Promise<Page<LoneSession>> {
  const past = wanted.status === 'past';
  const sessions = filterSessions(context, wanted);
  const by = past ? sql`started_at` : WORST_FIRST;
  return readPage(sessions, { by, id: 'id', direction: past ? 'desc' : 'asc' }, cursor);
}

export function readEvents(
  { db, orgId }: OrgContext,
  sessionId: string,
  cursor: string | undefined,
): Promise<Page<LoneEvent>> {
  const events = db
    .selectFrom('loneEvents as e')
    .leftJoin('users', 'users.id', 'e.actorId')
    .select(['kind', 'at', 'tappedAt', 'users.name as actorName', sql<string>`e.id::text`.as('id')])
    .where('e.orgId', '=', orgId)
    .where('sessionId', '=', sessionId);
  return readPage(events, { by: sql`e.id`, id: 'e.id', direction: 'desc' }, cursor);
}

export function readResponders({ db, orgId, caller }: CallerContext): Promise<Contact[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'phone'])
    .where(sql<boolean>`id = any(${respondersOf(orgId, caller.id)})`)
    .orderBy('name')
    .execute();
}
