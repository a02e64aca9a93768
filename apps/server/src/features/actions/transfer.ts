import { sql, type UpdateObject } from 'kysely';
import type { OrgContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import type { PersonChange } from '../../core/feature';
import { recordEvents } from './events';
import { tell } from './mail';
import { supervisorFor } from './owners';

export function changeOfHands(ownerId: string): UpdateObject<DB, 'actions'> {
  return {
    ownerId,
    formerOwnerIds: sql`array_remove(former_owner_ids, owner_id) || owner_id`,
    round: sql`round + 1`,
  };
}

/** Hands on what a person can no longer own, or no longer follow up, so that none is left with nobody. */
export async function transferActions(
  given: OrgContext,
  { before, after }: PersonChange,
): Promise<void> {
  const canOwn = after.active && after.email !== null;
  if (!before || (canOwn && after.role !== 'worker')) return;
  // Nobody chose the successor, who is told even if they made the change to the person.
  const context = { ...given, actorId: null };
  const { db, orgId } = context;
  // What they have completed stays under their name, unless it is sent back.
  const orphaned = sql<boolean>`(${sql.lit(!canOwn)} and owner_id = ${after.id} and state = 'open')`;
  const groups = await db
    .selectFrom('actions')
    .select(['openedBy', 'supervisorId', orphaned.as('orphaned')])
    .select(sql<string[]>`array_agg(id)`.as('ids'))
    .where('orgId', '=', orgId)
    .where('state', '<>', 'closed')
    .where((eb) => eb.or([orphaned, eb('supervisorId', '=', after.id)]))
    .groupBy(['openedBy', 'supervisorId', 'orphaned'])
    .execute();

  const toDo: [string, string][] = [];
  const toClose: [string, string][] = [];
  for (const group of groups) {
    const supervisorId = await supervisorFor(context, group.openedBy, group.supervisorId);
    const moved = await db
      .updateTable('actions')
      .set({ supervisorId, ...(group.orphaned && changeOfHands(supervisorId)) })
      .where((eb) => eb.and({ orgId, [group.orphaned ? 'ownerId' : 'supervisorId']: after.id }))
      .where('state', '<>', 'closed')
      .where(isAnyOf('id', group.ids))
      .returning(['id', 'ownerId', 'state'])
      .execute();
    const data = group.orphaned ? { supervisorId, ownerId: supervisorId } : { supervisorId };
    await recordEvents(
      context,
      moved.map((action) => ({ action, kind: 'transferred', data })),
    );
    for (const { id, state } of moved) {
      if (state === 'completed') toClose.push([supervisorId, id]);
      else if (group.orphaned) toDo.push([supervisorId, id]);
    }
  }
  await tell(context, 'assigned', toDo);
  await tell(context, 'completed', toClose);
}
