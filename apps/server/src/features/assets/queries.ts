import {
  assetsFeed,
  assetStopsFeed,
  lostAssetEditsFeed,
  type Asset,
  type LostAssetEdit,
} from '@safety/contract';
import { dateIn, DAY, isMet, later, operatorStanding, type Instant } from '@safety/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { feedSource } from '../../core/changes/feed-source';
import type { CallerContext, OrgContext } from '../../core/context';
import type { DB } from '../../core/database/tables';
import { notFound } from '../../core/http/refusals';

export interface StoredAsset extends Asset {
  detailsAt: Instant;
  setupAt: Instant;
  xid: string;
}

/** Assets are open to everyone in the organization. */
export function selectAssets({
  db,
  orgId,
}: OrgContext): SelectQueryBuilder<DB, 'assets', StoredAsset> {
  return db.selectFrom('assets').selectAll().where('orgId', '=', orgId).$castTo<StoredAsset>();
}

export const outOfService = sql<boolean>`exists (
  select from asset_stops s
  where (s.org_id, s.asset_id) = (assets.org_id, assets.id) and s.returned_at is null
)`.as('outOfService');

type AssetWithStatus = StoredAsset & { outOfService: boolean };

export function findAsset(context: OrgContext, id: string): Promise<AssetWithStatus | undefined> {
  return selectAssets(context).select(outOfService).where('id', '=', id).executeTakeFirst();
}

export async function readAsset(context: OrgContext, id: string): Promise<AssetWithStatus> {
  const asset = await findAsset(context, id);
  if (!asset) throw notFound();
  return asset;
}

export async function holdsType(
  { db, orgId, now, caller: { timeZone } }: CallerContext,
  userId: string,
  typeId: string,
): Promise<boolean> {
  const held = await db
    .selectFrom('certificates')
    .selectAll()
    .where((eb) => eb.and({ orgId, userId, typeId }))
    .execute();
  return isMet(operatorStanding(typeId, held, { date: dateIn(timeZone, now), timeZone }));
}

export const feeds = [
  // Ahead of the assets, so that a stop does not wait behind a large import.
  feedSource(assetStopsFeed, ({ db, orgId, now }) =>
    db
      .selectFrom('assetStops')
      .selectAll()
      // A stop that was just cleared is still sent, so that a late answer cannot put it back.
      .select(sql<boolean>`returned_at < ${later(now, -DAY)}`.as('gone'))
      .where('orgId', '=', orgId),
  ),

  feedSource(assetsFeed, selectAssets),

  feedSource(lostAssetEditsFeed, ({ db, orgId, caller }) =>
    db
      .selectFrom('assetEdits')
      .select(['id', 'xid', 'assetId', 'at'])
      .select([
        sql<LostAssetEdit['changes']>`changes`.as('changes'),
        sql<boolean>`fate <> 'lost'`.as('gone'),
      ])
      .where((eb) => eb.and({ orgId, userId: caller.id }))
      .where('fate', '<>', 'applied'),
  ),
];
