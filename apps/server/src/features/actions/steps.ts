// Each step runs in a transaction, and locks the action before it looks at its state.
import type { Action, ActionAssignment, ActionCompletion, ActionVerdict } from '@safety/contract';
import { capAt } from '@safety/domain';
import { sql, type UpdateObject } from 'kysely';
import type { CallerContext, OrgContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { attachFiles } from '../../core/files/attachments';
import { findWrite } from '../../core/history';
import { conflict, forbidden, invalid, notFound } from '../../core/http/refusals';
import { readUser } from '../people';
import { chaseAfresh, checkDueOn } from './chase';
import { recordEvents } from './events';
import { tell } from './mail';
import { checkOwner } from './owners';
import { actionFiles, hasOwned, mayRead, readableAction, selectActions } from './queries';
import { changeOfHands, transferActions } from './transfer';

const MOVED_ON = 'This action has changed since you opened it. Look at it again.';

async function update(
  { db, orgId }: OrgContext,
  id: string,
  changes: UpdateObject<DB, 'actions'>,
): Promise<void> {
  await db
    .updateTable('actions')
    .set(changes)
    .where((eb) => eb.and({ orgId, id }))
    .execute();
}

async function lock(context: CallerContext, id: string, seenRound?: number): Promise<Action> {
  const action = await readableAction(context, id).forUpdate().executeTakeFirstOrThrow(notFound);
  if (action.state === 'closed') throw conflict('This action has already been closed.');
  if (action.round !== (seenRound ?? action.round)) throw conflict(MOVED_ON);
  return action;
}

export async function assign(
  context: CallerContext,
  id: string,
  wanted: ActionAssignment,
): Promise<void> {
  // Before the action, which is the order in which a deactivation locks the two.
  if (wanted.ownerId) await checkOwner(context, wanted.ownerId);
  const before = await lock(context, id);
  if (before.state !== 'open')
    throw conflict('This action has been completed. Send it back first.');
  const { ownerId = before.ownerId, dueOn = before.dueOn } = wanted;
  const changesHands = ownerId !== before.ownerId;
  if (dueOn !== before.dueOn) checkDueOn(context, dueOn);
  else if (!changesHands) return;

  await update(context, id, {
    dueOn,
    ...chaseAfresh(context, dueOn),
    ...(changesHands && changeOfHands(ownerId)),
  });
  const kind = changesHands ? 'assigned' : 'rescheduled';
  await recordEvents(context, [{ action: { id, ownerId }, kind, data: { ownerId, dueOn } }]);
  await tell(context, kind, [[ownerId, id]]);
}

/**
 * Every report is kept. It completes the action only if that still stands as its author saw it.
 * Answers whether it did, and gives a repeat the first answer.
 */
export async function complete(
  context: CallerContext,
  id: string,
  report: ActionCompletion,
): Promise<boolean> {
  const { caller, now } = context;
  const action = await selectActions(context)
    .select([mayRead(caller).as('readable'), hasOwned(caller).as('owned')])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  const supervises = action.readable && caller.role !== 'worker';
  if (!action.owned && !supervises) {
    throw action.readable ? forbidden('Only its owner or a supervisor completes it.') : notFound();
  }
  const { fingerprint, recordedAs } = await findWrite(context, id, report);
  if (recordedAs) return recordedAs === 'completed';

  const { note, photoKey, round = action.round } = report;
  const doneAt = capAt(report.at, now);
  const counts =
    action.state === 'open' &&
    round === action.round &&
    (supervises || action.ownerId === caller.id);
  if (photoKey) await attachFiles(context, actionFiles, id, [photoKey]);
  if (counts) {
    await update(context, id, {
      state: 'completed',
      completedBy: caller.id,
      completedAt: doneAt,
      completionNote: note,
      completionPhotoKey: photoKey,
    });
  }
  const kind = counts ? 'completed' : 'overtaken';
  await recordEvents(context, [{ action, kind, data: { note, photoKey, doneAt }, fingerprint }]);
  const readers = counts ? [action.supervisorId] : [action.supervisorId, action.ownerId];
  await tell(
    context,
    kind,
    readers.map((userId) => [userId, id]),
  );
  return counts;
}

export async function close(
  context: CallerContext,
  id: string,
  { note, round }: ActionVerdict,
): Promise<void> {
  const { caller, now: closedAt } = context;
  const action = await lock(context, id, round);
  if (action.state === 'open' && !note) {
    throw invalid({ note: 'Say why it is closed without being completed.' });
  }
  await update(context, id, { state: 'closed', closedBy: caller.id, closedAt, closingNote: note });
  await recordEvents(context, [{ action, kind: 'closed', data: { note } }]);
}

export async function sendBack(
  context: CallerContext,
  id: string,
  { note, round }: ActionVerdict,
): Promise<void> {
  const action = await lock(context, id, round);
  if (action.state !== 'completed') throw conflict('Only a completed action can be sent back.');
  await update(context, id, {
    ...chaseAfresh(context, action.dueOn),
    state: 'open',
    round: sql`round + 1`,
    sentBackReason: note,
    completedBy: null,
    completedAt: null,
    completionNote: null,
    completionPhotoKey: null,
  });
  await recordEvents(context, [{ action, kind: 'reopened', data: { note } }]);
  await tell(context, 'reopened', [[action.ownerId, id]]);
  const owner = await readUser(context, action.ownerId);
  await transferActions(context, { before: owner, after: owner });
}
