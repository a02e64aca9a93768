import type { AssetReturn, AssetStop, AssetStopWrite } from '@safety/contract';
import { assetHref, assetTitle, capAt, editTime } from '@safety/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { CallerContext, OrgContext } from '../../core/context';
import { takeLock } from '../../core/database/locks';
import { isAnyOf } from '../../core/database/sql';
import type { DB } from '../../core/database/tables';
import type { AlertKind } from '../../core/feature';
import { recordHistory } from '../../core/history';
import { conflict, notFound } from '../../core/http/refusals';
import { closeAlertsAbout, raiseAlerts } from '../alerts';
import { findAsset } from './queries';

export function selectStops({
  db,
  orgId,
}: OrgContext): SelectQueryBuilder<DB, 'assetStops', AssetStop> {
  return db.selectFrom('assetStops').selectAll().where('orgId', '=', orgId);
}

export function readStop(context: OrgContext, id: string): Promise<AssetStop> {
  return selectStops(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Its record is the stop and not the asset, so that each fault reaches its own finder's supervisor. */
export const stopAlert: AlertKind = {
  name: 'asset_stop',
  urgent: false,
  async describe(context, id, t) {
    const { assetId, reason } = await readStop(context, id);
    const link = context.settings.PUBLIC_URL + assetHref(assetId);
    return [t('Reason: {{reason}}', { reason }), t('The asset: {{link}}', { link })];
  },
};

/**
 * Takes an asset out of service, in the caller's transaction. A stop that is sent again changes
 * nothing, also after it has been cleared, and nor does a second one for the same submission.
 * It needs neither the asset's row nor its lock.
 */
export async function stopAsset(
  context: CallerContext,
  assetId: string,
  { id, reason, submissionId, at }: AssetStopWrite,
): Promise<AssetStop> {
  const { db, orgId, caller, now } = context;
  if (submissionId) {
    await takeLock(context, `stop ${submissionId}`);
    const made = await selectStops(context)
      .where((eb) => eb.and({ assetId, submissionId }))
      .executeTakeFirst();
    if (made) return made;
  }
  const stop = await db
    .insertInto('assetStops')
    .values({ orgId, id, assetId, userId: caller.id, reason, submissionId, at: capAt(at, now) })
    .onConflict((row) => row.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!stop) {
    const earlier = await readStop(context, id);
    if (earlier.assetId !== assetId) throw conflict('A stop of another asset already has this id.');
    return earlier;
  }

  const data = { stopId: id, reason, submissionId };
  await recordHistory(context, { kind: 'asset', recordId: assetId, action: 'stopped', data });
  const asset = await findAsset(context, assetId);
  const title = asset ? '{{asset}} taken out of service' : 'A new asset taken out of service';
  const cause = { orgId, recordId: id, subjectId: caller.id };
  await raiseAlerts(context, stopAlert, title, [cause], asset && { asset: assetTitle(asset) });
  return stop;
}

/** Clears the stops that are named, and answers them together with any that still stand. */
export async function returnToService(
  context: CallerContext,
  assetId: string,
  { stopIds, reason, at }: AssetReturn,
): Promise<AssetStop[]> {
  const { db, orgId, caller, now } = context;
  const stops = selectStops(context).where('assetId', '=', assetId).orderBy('at');
  const isNamed = isAnyOf('id', stopIds);
  const latest = (await stops.where(isNamed).execute()).at(-1);
  if (!latest) throw notFound();

  const returnedAt = editTime(capAt(at, now), latest.at);
  const cleared = await db
    .updateTable('assetStops')
    .set({ returnedAt, returnedBy: caller.id, returnReason: reason })
    .where((eb) => eb.and({ orgId, assetId }))
    .where(isNamed)
    .where('returnedAt', 'is', null)
    .returning('id')
    .execute();
  if (cleared.length > 0) {
    const data = { stopIds: cleared.map(({ id }) => id), reason };
    await recordHistory(context, { kind: 'asset', recordId: assetId, action: 'returned', data });
    await closeAlertsAbout(context, stopAlert, data.stopIds, reason);
  }
  return stops.where((eb) => eb.or([isNamed, eb('returnedAt', 'is', null)])).execute();
}
