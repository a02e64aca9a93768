import type { OfflineFeature } from '@safety/sync';

export const assetsOffline: OfflineFeature = { commands: [] };
