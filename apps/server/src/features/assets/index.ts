import type { Feature } from '../../core/feature';
import { feeds } from './queries';
import { routes } from './routes';
import { stopAlert } from './service';

export { lockAssets } from './checks';
export { findAsset, selectAssets } from './queries';
export { readStop, selectStops, stopAsset } from './service';
export { storeAssets } from './store';

export const assets: Feature = {
  routes,
  feeds,
  alertKinds: [stopAlert],
  erase: { assets: 'kept', assetEdits: 'kept', assetStops: 'kept' },
};
