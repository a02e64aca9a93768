export const AssetNotices = (): null => null;
