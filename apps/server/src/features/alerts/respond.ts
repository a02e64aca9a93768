import type { Alert, AlertClosing } from '@safety/contract';
import { sql, type Updateable } from 'kysely';
import type { CallerContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import type { Alerts } from '../../core/database/tables';
import type { AlertKind } from '../../core/feature';
import { conflict } from '../../core/http/refusals';
import { addRecipients, announce } from './events';
import { kindOf, readAlert } from './queries';
import { lockAlertsAbout } from './raise';

/** The alert as it stands, once nothing else can change it. */
async function holdOpenAlert(
  context: CallerContext,
  id: string,
  seenRound: number | undefined,
): Promise<Alert> {
  await lockAlertsAbout(context, (await readAlert(context, id)).subjectId ?? id);
  const alert = await readAlert(context, id);
  if (alert.state === 'closed') throw conflict('This alert has already been closed.');
  // Otherwise a new call for help could be closed by someone who never saw it.
  if (seenRound !== undefined && seenRound !== alert.round) {
    throw conflict('This alert has just been raised again. Look at what is new first.');
  }
  return alert;
}

/** Whoever responds also hears what happens next. */
async function respond(
  context: CallerContext,
  id: string,
  response: Updateable<Alerts>,
): Promise<void> {
  const { db, orgId, caller } = context;
  await db
    .updateTable('alerts')
    .set(response)
    .where((eb) => eb.and({ orgId, id }))
    .execute();
  await addRecipients(context, [{ orgId, id }], sql`${[caller.id]}::uuid[]`);
}

export async function acknowledge(
  context: CallerContext,
  id: string,
  round: number | undefined,
): Promise<Alert> {
  const { orgId, now, caller } = context;
  const alert = await holdOpenAlert(context, id, round);
  if (alert.state === 'acknowledged') return alert;
  await respond(context, id, { acknowledgedAt: now, acknowledgedBy: caller.id });
  await announce(context, [{ orgId, id }], { kind: 'acknowledged', silent: true });
  await kindOf(context, alert.kind)?.onAcknowledged?.(context, alert.recordId);
  return readAlert(context, id);
}

export async function close(
  context: CallerContext,
  id: string,
  { round, outcome, note, resume }: AlertClosing,
): Promise<Alert> {
  const { orgId, now, caller } = context;
  const alert = await holdOpenAlert(context, id, round);
  const kind = kindOf(context, alert.kind);
  await respond(context, id, {
    closedAt: now,
    closedBy: caller.id,
    outcome,
    closingNote: note,
    remindAt: null,
  });
  // The others may be on their way to the worker.
  await announce(context, [{ orgId, id }], { kind: 'closed', silent: !kind?.urgent });
  await kind?.onClosed?.(context, alert.recordId, { resume });
  return readAlert(context, id);
}

/** Closes alerts whose cause the caller has dealt with elsewhere. An urgent one is never closed so. */
export async function closeAlertsAbout(
  context: CallerContext,
  { name: kind }: Pick<AlertKind, 'name'>,
  recordIds: readonly string[],
  note: string,
): Promise<void> {
  const { db, orgId, now, caller } = context;
  const closed = await db
    .updateTable('alerts')
    .set({ closedAt: now, closedBy: caller.id, outcome: 'done', closingNote: note })
    .where((eb) => eb.and({ orgId, kind, urgent: false }))
    .where(isAnyOf('recordId', recordIds))
    .where('closedAt', 'is', null)
    .returning(['orgId', 'id'])
    .execute();
  await announce(context, closed, { kind: 'closed', silent: true });
}
