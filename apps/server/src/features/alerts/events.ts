// Each statement takes any number of alerts, so that thousands raised together cost a few round trips.
import type { AlertEvent } from '@safety/contract';
import type { Instant } from '@safety/domain';
import type { RuleSentence } from '@safety/language';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/connect';
import { isReachable } from './responders';

/** A transaction, which may span organizations. */
export interface AlertContext {
  db: Database;
  now: Instant;
  actorId: string | null;
}

export interface AlertKey {
  orgId: string;
  id: string;
}

/** A table of these alerts' rows, named `a`. */
function rowsOf(alerts: readonly AlertKey[]): RawBuilder<unknown> {
  const [orgIds, ids] = [alerts.map(({ orgId }) => orgId), alerts.map(({ id }) => id)];
  return sql`unnest(${orgIds}::uuid[], ${ids}::uuid[]) chosen (org_id, id)
    join alerts a using (org_id, id)`;
}

/** Puts the alerts in people's inboxes. `userIds` is an array, and may read the alert as `a`. */
export async function addRecipients(
  { db }: AlertContext,
  alerts: readonly AlertKey[],
  userIds: Expression<unknown>,
): Promise<void> {
  await sql`
    insert into alert_recipients (org_id, alert_id, user_id)
    select a.org_id, a.id, unnest(${userIds}) from ${rowsOf(alerts)}
    on conflict do nothing`.execute(db);
}

interface NewEvent {
  kind: AlertEvent['kind'];
  /** The default is the alert's title. */
  message?: RuleSentence;
  /** Only for the timeline. */
  silent?: boolean;
}

/**
 * Adds an event to each alert's timeline, and queues it for each recipient, channel and device.
 * A reminder is not queued behind a message that is still waiting, so an outage ends in no flood.
 */
export async function announce(
  { db, now, actorId }: AlertContext,
  alerts: readonly AlertKey[],
  { kind, message, silent = false }: NewEvent,
): Promise<void> {
  const nothingWaiting = sql`not exists (
    select from alert_events earlier join alert_deliveries d on d.event_id = earlier.id
    where earlier.alert_id = a.id and d.result = 'pending' and d.user_id = u.id
      and d.channel = c.channel and d.session_id is not distinct from p.session_id
  )`;
  await sql`
    with event as (
      insert into alert_events (org_id, alert_id, kind, at, message, actor_id)
      select a.org_id, a.id, ${kind}, ${now}, coalesce(${message ?? null}, a.title), ${actorId}
      from ${rowsOf(alerts)}
      returning org_id, id, alert_id
    )
    insert into alert_deliveries (org_id, event_id, user_id, channel, session_id, urgent, try_at)
    select a.org_id, event.id, u.id, c.channel, p.session_id, a.urgent, ${now}
    from event
    join alerts a on (a.org_id, a.id) = (event.org_id, event.alert_id)
    join alert_recipients r on (r.org_id, r.alert_id) = (a.org_id, a.id)
    join users u on u.id = r.user_id and (${isReachable} or u.active and not a.urgent)
    join unnest('{email,push,sms}'::delivery_channel[]) c (channel) on a.urgent or c.channel <> 'sms'
    left join push_tokens p on c.channel = 'push' and p.user_id = u.id
    where not ${silent}
      and ${kind === 'closed' ? sql`u.id is distinct from ${actorId}` : true}
      and ${kind === 'reminded' || kind === 'escalated' ? nothingWaiting : true}`.execute(db);
}
