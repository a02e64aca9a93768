import { randomUUID } from 'node:crypto';
import type { ActionByHand, Submission } from '@safety/contract';
import { defaultDueOn, type FailedCheck } from '@safety/domain';
import type { Insertable } from 'kysely';
import { todayOf, type CallerContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { checkReferences } from '../../core/database/references';
import type { DB } from '../../core/database/tables';
import { attachFiles } from '../../core/files/attachments';
import { newFingerprint } from '../../core/history';
import { conflict } from '../../core/http/refusals';
import { chaseAfresh, checkDueOn } from './chase';
import { recordEvents } from './events';
import { tell } from './mail';
import { checkOwner, supervisorFor } from './owners';
import { actionFiles, selectActions } from './queries';

/** Keeps a statement under PostgreSQL's limit on parameters. */
const ROWS_AT_ONCE = 1000;

type NewAction = ActionByHand &
  Pick<Insertable<DB['actions']>, 'critical' | 'supervisorId' | 'submissionId' | 'formTitle'>;

async function open(
  context: CallerContext,
  actions: readonly NewAction[],
  fingerprint?: string,
): Promise<void> {
  const { db, orgId, caller, now } = context;
  const rows = actions.map((action) => ({
    ...action,
    ...chaseAfresh(context, action.dueOn),
    orgId,
    openedBy: caller.id,
    openedAt: now,
  }));
  while (rows.length > 0) {
    await db.insertInto('actions').values(rows.splice(0, ROWS_AT_ONCE)).execute();
  }
  for (const { id, photoKey } of actions) {
    if (photoKey) await attachFiles(context, actionFiles, id, [photoKey]);
  }
  await recordEvents(
    context,
    actions.map(({ id, title, ownerId, dueOn }) => ({
      action: { id, ownerId },
      kind: 'opened',
      data: { title, ownerId, dueOn },
      fingerprint,
    })),
  );
  await tell(
    context,
    'assigned',
    actions.map(({ id, ownerId }) => [ownerId, id]),
  );
}

/** Call it once, in the transaction that first stores the submission. */
export async function openActionsFor(
  context: CallerContext,
  { id: submissionId, title: formTitle, assetId, siteId }: Submission,
  failures: readonly FailedCheck[],
): Promise<void> {
  const { caller } = context;
  const ownerId = await supervisorFor(context, caller.id);
  // From the day of arrival, since nobody could act while the form waited on a device.
  const today = todayOf(context);
  const shared = { submissionId, formTitle, assetId, siteId, ownerId, supervisorId: ownerId };
  await open(
    context,
    failures.map(({ label, note, photo, critical }) => ({
      ...shared,
      id: randomUUID(),
      title: label,
      note,
      photoKey: photo,
      critical,
      dueOn: defaultDueOn(today, critical),
    })),
  );
}

export async function openByHand(context: CallerContext, write: ActionByHand): Promise<void> {
  const { id } = write;
  await takeLock(context, `action ${id}`);
  const fingerprint = await newFingerprint(context, id, write);
  if (!fingerprint) return;
  if (await selectActions(context).where('id', '=', id).executeTakeFirst()) {
    throw conflict('This action has already been opened.');
  }
  await checkReferences(context, write);
  checkDueOn(context, write.dueOn);
  await checkOwner(context, write.ownerId);
  await open(
    context,
    [{ ...write, critical: false, supervisorId: context.caller.id }],
    fingerprint,
  );
}
