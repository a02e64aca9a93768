import type { OfflineFeature } from '@safety/sync';

export const submissionsOffline: OfflineFeature = {};
