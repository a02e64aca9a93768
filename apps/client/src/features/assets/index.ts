export { assetHrefOf } from '@safety/domain';
export { AssetName } from './asset-name';
export { useAssetOptions, useRegister } from './data';
export { assetOptions } from './listing';
export { AssetBanner } from './notices/asset-banner';
export { AssetNotices } from './notices/asset-notices';
export { ReturnButton } from './service-buttons';
