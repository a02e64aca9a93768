// Call these in the transaction that makes the change, so that the alert exists exactly if it does.
import { randomUUID } from 'node:crypto';
import { later, MINUTE } from '@safety/domain';
import type { RuleSentence } from '@safety/language';
import { sql } from 'kysely';
import type { CallerContext, OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { jsonb } from '../../core/database/sql';
import type { AlertKind } from '../../core/feature';
import { invalid } from '../../core/http/refusals';
import { addRecipients, announce, type AlertContext } from './events';
import { isReachable, respondersOf } from './responders';

export const REMIND_AFTER_MS = 5 * MINUTE;

/** Makes what a person reports and what responders do about that person take turns. */
export function lockAlertsAbout(context: OrgContext, subjectId: string): Promise<void> {
  return takeLock(context, `alerts ${subjectId}`);
}

interface Cause {
  orgId: string;
  recordId: string;
  subjectId: string;
}

/**
 * Alerts each subject's responders. A record that has an open alert of this kind gets no second.
 * No erasure reaches `titleValues`, so they must name nobody.
 */
export async function raiseAlerts(
  context: AlertContext,
  { name, urgent }: Pick<AlertKind, 'name' | 'urgent'>,
  title: RuleSentence,
  causes: readonly Cause[],
  titleValues: Record<string, string> = {},
): Promise<void> {
  if (causes.length === 0) return;
  const { db, now } = context;
  const column = (key: keyof Cause): unknown => sql`${causes.map((cause) => cause[key])}::uuid[]`;
  const remindAt = urgent ? later(now, REMIND_AFTER_MS) : null;
  const { rows: raised } = await sql<{ orgId: string; id: string }>`
    insert into alerts
      (org_id, record_id, subject_id, kind, title, title_values, urgent, raised_at, remind_at)
    select *, ${name}, ${title}, ${jsonb(titleValues)}, ${urgent}, ${now}, ${remindAt}
    from unnest(${column('orgId')}, ${column('recordId')}, ${column('subjectId')})
    on conflict (org_id, record_id, kind) where closed_at is null do nothing
    returning org_id, id`.execute(db);
  await addRecipients(context, raised, respondersOf(sql`a.org_id`, sql`a.subject_id`));
  await announce(context, raised, { kind: 'raised' });
}

/** Sounds an open alert anew. It has to be acknowledged again, and its escalation is never put off. */
export async function raiseAgain(
  context: OrgContext,
  id: string,
  title: RuleSentence,
): Promise<void> {
  const { db, orgId } = context;
  await db
    .updateTable('alerts')
    .set((eb) => ({
      title,
      round: eb('round', '+', 1),
      acknowledgedAt: null,
      acknowledgedBy: null,
    }))
    .where((eb) => eb.and({ orgId, id }))
    .execute();
  // The first responders may have left since.
  await addRecipients(context, [{ orgId, id }], respondersOf(orgId, sql`a.subject_id`));
  await announce(context, [{ orgId, id }], { kind: 'raised' });
}

/** Gives an open alert's recipients news that does not change the alert. */
export function passOn(context: OrgContext, id: string, message: RuleSentence): Promise<void> {
  return announce(context, [{ orgId: context.orgId, id }], { kind: 'updated', message });
}

/** Travels and sounds like a real alarm, but is not repeated. Answers its id. */
export async function raiseTestAlert(
  context: CallerContext,
  recipientId: string | null,
): Promise<string> {
  const { db, orgId, now, caller } = context;
  const reachable = await db
    .selectFrom('users as u')
    .select('id')
    .where('orgId', '=', orgId)
    .where(isReachable)
    .execute();
  const everyone = reachable.map(({ id }) => id);
  if (recipientId && !everyone.includes(recipientId)) {
    throw invalid({ recipientId: 'Choose a supervisor or admin who has an e-mail address.' });
  }
  const alert = { orgId, id: randomUUID() };
  await db
    .insertInto('alerts')
    .values({
      ...alert,
      recordId: alert.id,
      kind: 'test',
      title: 'Test alert' satisfies RuleSentence,
      urgent: true,
      raisedAt: now,
    })
    .execute();
  const recipients = recipientId ? [caller.id, recipientId] : everyone;
  await addRecipients(context, [alert], sql`${recipients}::uuid[]`);
  await announce(context, [alert], { kind: 'raised' });
  return alert.id;
}
