import {
  acknowledgeLostAssetEdit,
  checkAssetOperator,
  createAssetStop,
  getAsset,
  getAssetStop,
  listAssetHistory,
  listAssets,
  printAssetLabels,
  putAsset,
  returnAssetToService,
} from '@safety/contract';
import { sql } from 'kysely';
import { readPage } from '../../core/database/paging';
import { route, writeRoute } from '../../core/http/route';
import { readHistory } from './history';
import { labelSheets } from './labels';
import { acknowledgeLoss } from './lost-edits';
import { findAsset, holdsType, outOfService, readAsset, selectAssets } from './queries';
import { saveAsset } from './save';
import { readStop, returnToService, stopAsset } from './service';

export const routes = [
  writeRoute(putAsset, async (tx, { params: { id }, body }) => {
    await saveAsset(tx, id, body);
    return readAsset(tx, id);
  }),

  route(getAsset, (context, { params }) => readAsset(context, params.id)),

  route(listAssets, (context, { query: { cursor } }) =>
    readPage(
      selectAssets(context).select(outOfService),
      { by: sql`lower(name)`, id: 'id' },
      cursor,
    ),
  ),

  route(checkAssetOperator, async (context, { params: { id, userId } }) => {
    const { requiredTypeId } = await readAsset(context, id);
    const qualified = !requiredTypeId || (await holdsType(context, userId, requiredTypeId));
    return { requiredTypeId, qualified };
  }),

  route(printAssetLabels, (context, { body }) => labelSheets(context, body.assetIds, body.paper)),

  route(listAssetHistory, async (context, { params: { id }, query }) => {
    await readAsset(context, id);
    return readHistory(context, id, query.cursor);
  }),

  route(acknowledgeLostAssetEdit, async (context, { params }) => {
    await acknowledgeLoss(context, params.id);
  }),

  writeRoute(createAssetStop, (tx, { params, body }) => stopAsset(tx, params.id, body)),

  writeRoute(returnAssetToService, async (tx, { params, body }) => ({
    stops: await returnToService(tx, params.id, body),
  })),

  route(getAssetStop, async (context, { params }) => {
    const stop = await readStop(context, params.id);
    return { ...stop, asset: (await findAsset(context, stop.assetId)) ?? null };
  }),
];
