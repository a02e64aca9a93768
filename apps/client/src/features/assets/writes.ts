import { MAX_QUEUED_ASSET_EDITS, type Input, type putAsset } from '@safety/contract';
import {
  assetContentOf,
  assetPlaceProblem,
  BLANK_ASSET,
  editTime,
  type AssetContent,
  type Problem,
} from '@safety/domain';
import type { Sync } from '@safety/sync';
import { v4 as uuid } from 'uuid';
import { saveAsset } from './offline';
import type { Register, ShownAsset } from './register';

/** Queues a new asset, and answers its id. */
export async function createAsset(sync: Sync, content: Partial<AssetContent>): Promise<string> {
  const id = uuid();
  const body = { ...BLANK_ASSET, ...content, updatedAt: sync.now() };
  await sync.enqueue(saveAsset, { params: { id }, body });
  return id;
}

function baseOf(asset: ShownAsset): Input<typeof putAsset>['body']['basedOn'] {
  const { rowVersion, entries = [] } = asset;
  // The new entry takes the place of all those before it, so it must carry their changes too.
  if (entries.some(({ failure }) => failure)) return entries[0]?.input.body.basedOn;
  const queued = entries.slice(-MAX_QUEUED_ASSET_EDITS).map(({ input }) => input.body.updatedAt);
  return { content: assetContentOf(asset), rowVersion, queued };
}

/**
 * Queues what differs between `opened` and `values`. It is laid over the `latest` version, so that
 * a form left open undoes nobody's edit. Where both changed one thing, the other is told.
 */
export async function editAsset(
  sync: Sync,
  opened: ShownAsset,
  values: Partial<AssetContent>,
  latest = opened,
): Promise<void> {
  const differs = (other: Partial<AssetContent>) => (key: keyof AssetContent) =>
    JSON.stringify(other[key]) !== JSON.stringify(opened[key]);
  const edited = (Object.keys(values) as (keyof AssetContent)[]).filter(differs(values));
  if (edited.length === 0) return;
  const { rowVersion } = edited.some(differs(latest)) ? opened : latest;
  await sync.enqueue(saveAsset, {
    params: { id: opened.id },
    body: {
      ...assetContentOf(latest),
      ...Object.fromEntries(edited.map((key) => [key, values[key]])),
      updatedAt: editTime(sync.now(), latest.updatedAt),
      basedOn: baseOf({ ...latest, rowVersion }),
    },
  });
}

/** Why the asset cannot be part of this parent, as far as the device can tell. */
export function placeProblem(
  register: Register,
  id: string,
  parentId: string,
): Problem | undefined {
  const above = register.lineOf(parentId).map((asset) => asset.id);
  const height = register.all.reduce(
    (most, asset) =>
      Math.max(most, register.lineOf(asset.id).findIndex((one) => one.id === id) + 1),
    1,
  );
  return assetPlaceProblem(id, { above, height });
}
