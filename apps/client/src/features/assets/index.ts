export { assetHrefOf } from '@safety/domain';
export { AssetBanner } from './notices/asset-banner';
export { AssetNotices } from './notices/asset-notices';
export { stopAsset } from './offline';
