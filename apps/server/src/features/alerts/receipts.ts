import { DAY, later, MINUTE, SECOND } from '@safety/domain';
import { sql } from 'kysely';
import { inTransaction, type Services } from '../../core/context';
import type { Timer } from '../../core/timers';
import { codeOf, untilAborted, type Failure } from '../../ports/failures';
import type { PushSender } from '../../ports/senders';
import { afterFailure } from './deliver';

/** Most receipts are ready in seconds, and an admin who sent a test alert is waiting to know. */
const FIRST_CHECK_MS = MINUTE;
const NEXT_CHECK_MS = 15 * MINUTE;
const TIMEOUT_MS = 25 * SECOND;
const AT_ONCE = 300;

interface Ticket {
  ticket: string;
  deliveryId: number;
  token: string | null;
}

interface Claim extends Ticket {
  sentAt: string;
  attempts: number;
}

export async function keepTicket({ db, clock }: Services, sent: Ticket): Promise<void> {
  const now = clock();
  await sql`
    insert into push_tickets (org_id, ticket, delivery_id, token, sent_at, check_at)
    select d.org_id, ${sent.ticket}, d.id, p.token, ${now}, ${later(now, FIRST_CHECK_MS)}
    from alert_deliveries d left join push_tokens p on p.token = ${sent.token}
    where d.id = ${sent.deliveryId}
    on conflict do nothing`.execute(db);
}

async function claim({ db, clock }: Services): Promise<Claim[]> {
  const now = clock();
  const { rows } = await sql<Claim>`
    with due as materialized (
      select ticket from push_tickets where check_at <= ${now}
      order by check_at limit ${AT_ONCE} for update skip locked
    )
    update push_tickets t set check_at = ${later(now, NEXT_CHECK_MS)}
    from due, alert_deliveries d where t.ticket = due.ticket and d.id = t.delivery_id
    returning t.ticket, t.delivery_id, t.token, t.sent_at, d.attempts`.execute(db);
  return rows;
}

/** Takes back the "sent" that the alert's timeline has shown until now. */
async function undelivered(tx: Services, sent: Claim, why: 'dead_token' | Failure): Promise<void> {
  const { deliveryId: id, token, attempts } = sent;
  const dead = why === 'dead_token';
  if (dead) await tx.db.deleteFrom('pushTokens').where('token', '=', token).execute();
  await tx.db
    .updateTable('alertDeliveries')
    .set(dead ? { result: 'no_address' } : afterFailure(tx, { id, attempts, channel: 'push' }, why))
    .where((eb) => eb.and({ id, result: 'sent' }))
    .execute();
  await tx.db.deleteFrom('pushTickets').where('ticket', '=', sent.ticket).execute();
}

async function readReceipts(
  services: Services,
  ask: NonNullable<PushSender['receipts']>,
  stopping: AbortSignal,
): Promise<void> {
  const claims = await claim(services);
  if (claims.length === 0) return;
  const tickets = claims.map(({ ticket }) => ticket);
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  const signal = AbortSignal.any([stopping, timeout]);
  const receipts = await untilAborted(signal, ask(tickets, signal)).catch((error: unknown) => {
    const code = timeout.aborted ? 'ETIMEDOUT' : codeOf(error);
    services.log.warn({ code }, 'push receipts not read');
    return undefined;
  });

  // Providers keep a receipt for about a day.
  const tooOld = later(services.clock(), -DAY);
  const settled: string[] = [];
  for (const sent of claims) {
    const receipt = receipts?.[sent.ticket];
    if (receipt && receipt !== 'sent') {
      await inTransaction(services, (tx) => undelivered(tx, sent, receipt));
    } else if (receipt || sent.sentAt < tooOld) settled.push(sent.ticket);
  }
  await sql`delete from push_tickets where ticket = any(${settled})`.execute(services.db);
}

/** None for a sender that has no receipts. */
export function receiptTimers(push: PushSender | undefined): Timer[] {
  const ask = push?.receipts?.bind(push);
  if (!ask) return [];
  const run: Timer['run'] = (services, stopping) => readReceipts(services, ask, stopping);
  return [{ name: 'reading of push receipts', run }];
}
