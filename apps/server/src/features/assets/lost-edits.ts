import type { AssetWrite } from '@safety/contract';
import { hasChange, type AssetChange, type AssetContent, type AssetPart } from '@safety/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../core/context';
import { isAnyOf } from '../../core/database/sql';
import type { AssetEditFate } from '../../core/database/tables';

/**
 * An edit has won these parts. The edits that its author never saw have lost, just as if they had
 * arrived after it, and the author's own queued edits, which it carries, stand after all.
 */
export async function settleRivals(
  { db, orgId, caller }: CallerContext,
  winner: AssetContent & { id: string },
  parts: readonly AssetPart[],
  { rowVersion, queued }: NonNullable<AssetWrite['basedOn']>,
): Promise<void> {
  const since = await db
    .selectFrom('assetEdits')
    .select([
      'id',
      sql<AssetChange[]>`changes`.as('changes'),
      sql<boolean>`fate in ('applied', 'restored')`.as('stands'),
      sql<boolean>`user_id = ${caller.id} and device_time = any(${queued}::timestamptz[])`.as(
        'own',
      ),
    ])
    .where((eb) => eb.and({ orgId, assetId: winner.id }))
    .where('part', 'in', parts)
    .where('metVersion', '>=', rowVersion)
    .execute();

  async function mark(fate: AssetEditFate, edits: typeof since): Promise<void> {
    if (edits.length === 0) return;
    const ids = edits.map(({ id }) => id);
    await db
      .updateTable('assetEdits')
      .set({ fate })
      .where('orgId', '=', orgId)
      .where(isAnyOf('id', ids))
      .execute();
  }
  const undone = since.filter(
    ({ own, stands, changes }) =>
      !own && stands && !changes.every((change) => hasChange(winner, change)),
  );
  const carried = since.filter(({ own, stands }) => own && !stands);
  await mark('lost', undone);
  await mark('restored', carried);
}

export async function acknowledgeLoss(
  { db, orgId, caller }: CallerContext,
  id: string,
): Promise<void> {
  await db
    .updateTable('assetEdits')
    .set({ fate: 'acknowledged' })
    .where((eb) => eb.and({ orgId, id, userId: caller.id, fate: 'lost' }))
    .execute();
}
