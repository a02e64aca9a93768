import {
  acknowledgeLostAssetEdit,
  assetsFeed,
  assetStopsFeed,
  createAssetStop,
  lostAssetEditsFeed,
  putAsset,
  returnAssetToService,
} from '@safety/contract';
import { SECOND } from '@safety/domain';
import {
  command,
  feedCollection,
  putIfNewer,
  remove,
  type Lane,
  type OfflineFeature,
} from '@safety/sync';

export const assets = feedCollection(assetsFeed);
export const stops = feedCollection(assetStopsFeed);
export const lostEdits = feedCollection(lostAssetEditsFeed);

export const saveAsset = command({
  name: 'saveAsset',
  version: 1,
  endpoint: putAsset,
  record: ({ params }) => params.id,
  needs: ({ body }) => (body.parentId ? [body.parentId] : []),
  replacesFailed: true,
  againAfterRestore: () => true,
  settle: (winner) => [putIfNewer(assets, winner)],
});

/** Nothing in this lane has files, so a stop never waits for an upload. */
const lane: Lane = {
  name: 'service status',
  firstWaitMs: 2 * SECOND,
  longestWaitMs: 30 * SECOND,
  timeoutMs: 15 * SECOND,
};

export const stopAsset = command({
  name: 'stopAsset',
  version: 1,
  lane,
  endpoint: createAssetStop,
  // A record of its own, so that nothing which was refused can hold it back.
  record: ({ body }) => body.id,
  againAfterRestore: () => true,
  settle: (stop) => [putIfNewer(stops, stop)],
});

export const returnAsset = command({
  name: 'returnAsset',
  version: 1,
  lane,
  endpoint: returnAssetToService,
  record: ({ params }) => params.id,
  needs: ({ body }) => body.stopIds,
  replacesFailed: true,
  settle: (answer) => answer.stops.map((stop) => putIfNewer(stops, stop)),
});

export const acknowledgeLoss = command({
  name: 'acknowledgeLostAssetEdit',
  version: 1,
  endpoint: acknowledgeLostAssetEdit,
  record: ({ params }) => params.id,
  settle: (_, { params }) => [remove(lostEdits, params.id)],
});

export const assetsOffline: OfflineFeature = {
  commands: [saveAsset, stopAsset, returnAsset, acknowledgeLoss],
};
