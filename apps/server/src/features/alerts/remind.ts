import { later } from '@safety/domain';
import { sql } from 'kysely';
import { inTransaction, type Services } from '../../core/context';
import type { Timer } from '../../core/timers';
import { addRecipients, announce, type AlertKey } from './events';
import { REMIND_AFTER_MS } from './raise';
import { everyoneInRole, respondersOf } from './responders';

const PER_RUN = 2000;

async function remind({ db, clock }: Services): Promise<void> {
  const context = { db, now: clock(), actorId: null };
  const { rows: due } = await sql<AlertKey & { answered: boolean }>`
    with due as materialized (
      select org_id, id from alerts where remind_at <= ${context.now}
      order by remind_at limit ${PER_RUN} for no key update skip locked
    )
    update alerts a set remind_at = ${later(context.now, REMIND_AFTER_MS)}
    from due where (a.org_id, a.id) = (due.org_id, due.id)
    returning a.org_id, a.id, a.acknowledged_at is not null as answered`.execute(db);
  if (due.length === 0) return;

  const about = [sql`a.org_id`, sql`a.subject_id`] as const;
  const answered = due.filter((alert) => alert.answered);
  const unanswered = due.filter((alert) => !alert.answered);
  // The first responders may have left since, or there may have been none.
  await addRecipients(context, due, respondersOf(...about));
  await addRecipients(context, unanswered, everyoneInRole('admin', ...about));
  await announce(context, unanswered, { kind: 'escalated' });
  await announce(context, answered, { kind: 'reminded' });
}

/** Repeats urgent alerts until they are closed, and brings in the admins while nobody answers. */
export const reminderTimer: Timer = {
  name: 'escalation of alerts',
  vital: true,
  run: (services) => inTransaction(services, remind),
};
