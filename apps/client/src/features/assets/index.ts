export { assetHrefOf } from '@safety/domain';
export const AssetNotices = (): null => null;
