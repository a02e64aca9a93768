import type { OfflineFeature } from '@safety/sync';

export const trainingOffline: OfflineFeature = {};
