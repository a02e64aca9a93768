import { setTimeout as sleep } from 'node:timers/promises';
import type { Delivery } from '@safety/contract';
import { later, MINUTE, SECOND } from '@safety/domain';
import type { Language } from '@safety/language';
import { sql, type Updateable } from 'kysely';
import { systemContext, type Services } from '../../core/context';
import type { AlertDeliveries } from '../../core/database/tables';
import { inLanguage } from '../../core/language';
import type { Timer } from '../../core/timers';
import { codeOf, untilAborted, type Failure } from '../../ports/failures';
import type { Channel } from './channels';
import { composeMessage } from './message';

/** What a killed server had claimed is free again after this. A try is given up a little sooner. */
const LEASE_MS = 30 * SECOND;
const TIMEOUT_MS = 25 * SECOND;
/** How long a shutdown waits for the tries under way. */
const GRACE_MS = 2 * SECOND;
const LONGEST_WAIT_MS = MINUTE;
/** About three days of trying. The timeline then shows the delivery as failed. */
const MAX_ATTEMPTS = 4320;

interface Claim extends Record<Channel['address'], string | null> {
  id: number;
  orgId: string;
  eventId: number;
  attempts: number;
  name: string;
  language: Language;
}

async function claim({ db, clock }: Services, channel: Channel, limit: number): Promise<Claim[]> {
  const now = clock();
  const { rows } = await sql<Claim>`
    with due as materialized (
      select id from alert_deliveries
      where result = 'pending' and channel = ${channel.name} and try_at <= ${now}
      order by urgent desc, try_at limit ${limit} for update skip locked
    ), claimed as (
      update alert_deliveries d set attempts = attempts + 1, try_at = ${later(now, LEASE_MS)}
      from due where d.id = due.id returning d.*
    )
    select d.id, d.org_id, d.event_id, d.attempts, u.name, u.language, u.email, u.phone, p.token
    from claimed d
    left join users u on u.id = d.user_id and u.active
    left join sessions s on s.id = d.session_id and s.user_id = u.id and s.expires_at > ${now}
    left join push_tokens p on p.session_id = s.id
    order by d.id`.execute(db);
  return rows;
}

async function send(
  services: Services,
  channel: Channel,
  claimed: Claim,
  signal: AbortSignal,
): Promise<Delivery['result']> {
  const { orgId, eventId, name, language, [channel.address]: address } = claimed;
  if (!channel.send) return 'not_set_up';
  if (!address) return 'no_address';
  const context = systemContext(services, orgId);
  const message = await composeMessage(context, eventId, inLanguage[language]);
  return channel.send(services, { name, address }, { ...message, deliveryId: claimed.id }, signal);
}

/** Logs a failed try, and answers what becomes of its delivery. */
export function afterFailure(
  { clock, log }: Services,
  { id, attempts, channel }: { id: number; attempts: number; channel: Channel['name'] },
  error: unknown,
): Updateable<AlertDeliveries> {
  const code = codeOf(error);
  const { permanent } = Object(error) as Partial<Failure>;
  log.warn({ channel, deliveryId: id, code }, 'alert not delivered');
  return {
    result: attempts < MAX_ATTEMPTS && !permanent ? 'pending' : 'failed',
    error: code,
    tryAt: later(clock(), Math.min(2 ** attempts * SECOND, LONGEST_WAIT_MS)),
  };
}

/** One try, and its result. */
async function attempt(
  services: Services,
  channel: Channel,
  claimed: Claim,
  abort: AbortController,
): Promise<void> {
  const { id, attempts } = claimed;
  const patience = setTimeout(() => abort.abort(), TIMEOUT_MS);
  let outcome: Updateable<AlertDeliveries>;
  try {
    const result = await untilAborted(abort.signal, send(services, channel, claimed, abort.signal));
    outcome = { result, error: null };
  } catch (error) {
    outcome = afterFailure(services, { id, attempts, channel: channel.name }, error);
  } finally {
    clearTimeout(patience);
  }
  // If the lease ran out and another server has claimed it since, the result is theirs to write.
  await services.db
    .updateTable('alertDeliveries')
    .set(outcome)
    .where((eb) => eb.and({ id, attempts }))
    .execute();
}

/** Sends one channel's deliveries. One that hangs holds up neither the others nor another channel. */
export function deliveryTimer(channel: Channel): Timer {
  const underWay = new Map<AbortController, Promise<void>>();
  function begin(services: Services, claimed: Claim): void {
    const abort = new AbortController();
    const work = attempt(services, channel, claimed, abort)
      .catch((err: unknown) => services.log.error({ err }, 'result of a delivery not stored'))
      .finally(() => underWay.delete(abort));
    underWay.set(abort, work);
  }

  return {
    name: `delivery of alerts by ${channel.name}`,
    async run(services, stopping) {
      while (!stopping.aborted && underWay.size < channel.atOnce) {
        const room = channel.atOnce - underWay.size;
        const claims = await claim(services, channel, room);
        for (const claimed of claims) begin(services, claimed);
        if (claims.length < room) return;
        await Promise.race([...underWay.values(), sleep(SECOND)]);
      }
    },
    async finish() {
      await Promise.race([Promise.all(underWay.values()), sleep(GRACE_MS, null, { ref: false })]);
      for (const abort of underWay.keys()) abort.abort();
      await Promise.all(underWay.values());
    },
  };
}
