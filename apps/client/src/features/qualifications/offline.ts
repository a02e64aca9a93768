import type { OfflineFeature } from '@safety/sync';

export const qualificationsOffline: OfflineFeature = { commands: [] };
