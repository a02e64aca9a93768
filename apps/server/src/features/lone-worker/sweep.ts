import { ALERT_AFTER_MS, later, OVERDUE_AFTER_MS, SECOND } from '@safety/domain';
import { sql } from 'kysely';
import { inTransaction, type OrgContext, type Services } from '../../core/context';
import type { Timer } from '../../core/timers';
import { raiseAlerts } from '../alerts';

export const LONE_WORKER_ALERT = { name: 'lone_worker', urgent: true };

/** So that after a long stop the first alerts go out while the rest are being raised. */
const PER_TRANSACTION = 1000;
/** Every server sweeps each second, and they need not all write that down. */
const NOTE_EVERY_MS = 5 * SECOND;

/**
 * Moves on the sessions whose time has come, everyone's or one person's, and answers how many.
 * Call it in a transaction: state, event and alert then exist together or not at all. It works
 * from the stored deadlines alone, so it does not matter which server runs it, or how late.
 */
export async function advanceSessions(
  { db, now }: Pick<OrgContext, 'db' | 'now'>,
  userId?: string,
): Promise<number> {
  const isAlert = sql`due_at <= ${later(now, -ALERT_AFTER_MS)}`;
  const { rows } = await sql<{
    orgId: string;
    recordId: string;
    subjectId: string;
    alert: boolean;
  }>`
    with due as materialized (
      select org_id, id, ${isAlert} as alert from lone_sessions
      where state in ('active', 'overdue') and due_at <= ${later(now, -OVERDUE_AFTER_MS)}
        and (state = 'active' or ${isAlert}) and ${userId ? sql`user_id = ${userId}` : true}
      order by due_at limit ${PER_TRANSACTION} for no key update skip locked
    ), moved as (
      update lone_sessions s set
        state = case when alert then 'alert' else 'overdue' end::lone_state,
        alarm_at = case when alert then ${now}::timestamptz end
      from due where (s.org_id, s.id) = (due.org_id, due.id)
      returning s.org_id, s.id, s.user_id, alert
    ), logged as (
      insert into lone_events (org_id, session_id, kind, at)
      select org_id, id, case when alert then 'missed' else 'overdue' end::lone_event_kind, ${now}
      from moved
    )
    select org_id, id as record_id, user_id as subject_id, alert from moved`.execute(db);
  const missed = rows.filter(({ alert }) => alert);
  await raiseAlerts({ db, now, actorId: null }, LONE_WORKER_ALERT, 'Missed check-in', missed);
  return rows.length;
}

export async function sweep(services: Services): Promise<void> {
  const batch = (): Promise<number> =>
    inTransaction(services, ({ db, clock }) => advanceSessions({ db, now: clock() }));
  // A backlog is worked off on two connections, which pass over each other's rows as two servers do.
  for (let moved = [await batch()]; moved.includes(PER_TRANSACTION);) {
    moved = await Promise.all([batch(), batch()]);
  }
}

async function noteSweep({ db, clock }: Services): Promise<void> {
  const at = clock();
  const isFresh = sql`at between ${later(at, -NOTE_EVERY_MS)} and ${later(at, NOTE_EVERY_MS)}`;
  await db
    .updateTable('lastSweep')
    .set({ at })
    .where(sql<boolean>`(${isFresh}) is not true`)
    .execute();
}

export const sweepTimer: Timer = {
  name: 'lone-worker sweep',
  vital: true,
  run: (services) => sweep(services).then(() => noteSweep(services)),
};
