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
import type { AccessCase } from '@safety/testing/access-case';
import { assetInput, returnInput, saveAsset, stopInput } from '@safety/testing/assets';

const secret = 'Crane 7';

/** Assets are open to every colleague. */
const open = (endpoint, outsider, inputOf, by = 'worker') => ({
  endpoint,
  by,
  colleague: 'allowed',
  outsider,
  arrange: async (org, server) => ({
    ...(await inputOf(await saveAsset(org.admin, { name: secret }), org, server)),
    secret,
  }),
});

const byId = ({ id }) => ({ params: { id } });

/** Stored directly: an alert's deliveries would change the organization's rows during the test. */
async function addStop(asset, org, server) {
  const [stop] = await server.sql(
    `insert into asset_stops (org_id, id, asset_id, user_id, reason, at)
     values ($1, gen_random_uuid(), $2, $3, $4, now()) returning id, asset_id as "assetId"`,
    ...[org.id, asset.id, org.worker.id, secret],
  );
  return stop;
}

export const cases: AccessCase[] = [
  open(putAsset, 'unaware', ({ id }) => assetInput({ id })),
  open(getAsset, 'refused', byId),
  open(listAssets, 'unaware', () => ({})),
  open(listAssetHistory, 'refused', byId),
  open(checkAssetOperator, 'refused', ({ id }, org) => ({ params: { id, userId: org.worker.id } })),
  open(printAssetLabels, 'refused', ({ id }) => ({ body: { assetIds: [id], paper: 'A4' } })),
  open(createAssetStop, 'unaware', (asset) => stopInput(asset)),
  open(getAssetStop, 'refused', (...made) => addStop(...made).then(byId)),
  open(
    returnAssetToService,
    'refused',
    (...made) => addStop(...made).then(returnInput),
    'supervisor',
  ),
  open(acknowledgeLostAssetEdit, 'unaware', async ({ id }, org, server) => {
    await saveAsset(org.worker, { id, updatedAt: '2020-01-01T00:00:00Z' });
    return byId((await server.sql('select id from asset_edits where asset_id = $1', id))[0]);
  }),
];
