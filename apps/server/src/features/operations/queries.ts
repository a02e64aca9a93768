import type { ChannelStatus, SystemStatus } from '@safety/contract';
import { later, MINUTE, type Instant } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { OrgContext, Services } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { STALLED_AFTER_MS } from '../../core/timers';

export async function readSweep({ db, clock }: Services): Promise<SystemStatus['sweep']> {
  const { at } = await db.selectFrom('lastSweep').select('at').executeTakeFirstOrThrow();
  if (!at) return { state: 'unknown', at };
  const ageMs = Date.parse(clock()) - Date.parse(at);
  // A time in the future comes from a wrong clock, and proves nothing.
  if (ageMs < -STALLED_AFTER_MS) return { state: 'unknown', at: null };
  return { state: ageMs > STALLED_AFTER_MS ? 'stopped' : 'running', at };
}

function deliveries(
  { db, orgId }: OrgContext,
  channel: ChannelStatus['id'],
): SelectQueryBuilder<DB, 'alertDeliveries' | 'alertEvents', object> {
  return db
    .selectFrom('alertDeliveries')
    .innerJoin('alertEvents', (event) =>
      event.on('alertEvents.orgId', '=', orgId).onRef('alertEvents.id', '=', 'eventId'),
    )
    .where('alertDeliveries.orgId', '=', orgId)
    .where('channel', '=', channel);
}

export async function readWaiting(
  context: OrgContext,
  channel: ChannelStatus['id'],
): Promise<ChannelStatus['waiting']> {
  const isStuck = sql`error is not null or at < ${later(context.now, -MINUTE)}`;
  const { since, ...waiting } = await deliveries(context, channel)
    .select([sql<number>`count(*)`.as('count'), sql<Instant | null>`min(at)`.as('since')])
    .select(sql<boolean>`bool_or(${isStuck})`.as('stuck'))
    .where('result', '=', 'pending')
    .executeTakeFirstOrThrow();
  return since ? { ...waiting, since } : null;
}

export async function readLastFailure(
  context: OrgContext,
  channel: ChannelStatus['id'],
): Promise<ChannelStatus['lastFailure']> {
  const failure = await deliveries(context, channel)
    .innerJoin('users', 'users.id', 'userId')
    .select(['name', 'result', 'error', 'at as queuedAt'])
    .where(sql<boolean>`(error is not null or attempts > 1)`)
    .orderBy('alertDeliveries.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return failure ?? null;
}
