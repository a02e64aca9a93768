import type { OfflineFeature } from '@safety/sync';

export const actionsOffline: OfflineFeature = { commands: [] };
