import { assetListing, assetTitle, byAssetPlace, type AssetListing } from '@safety/domain';
import type { Option } from '../../ui/inputs/option-list';
import type { ShownAsset } from './register';

interface Listed extends AssetListing {
  asset: ShownAsset;
}

// A row keeps its identity until it changes, so each is folded once however often it is listed.
const known = new WeakMap<ShownAsset, Listed>();

function listed(asset: ShownAsset): Listed {
  const one = known.get(asset) ?? { asset, ...assetListing(asset) };
  known.set(asset, one);
  return one;
}

/** By name and then tag. */
export function listingOf(assets: readonly ShownAsset[]): Listed[] {
  return assets.map(listed).sort(byAssetPlace);
}

/** For a picker. The serial number tells apart those that share a name and have no tag. */
export function assetOptions(assets: readonly ShownAsset[]): Option<string>[] {
  return listingOf(assets).map(({ asset }) => ({
    value: asset.id,
    label: assetTitle(asset),
    detail: asset.serial,
  }));
}
