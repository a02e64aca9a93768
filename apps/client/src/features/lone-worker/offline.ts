import type { OfflineFeature } from '@safety/sync';

export const loneWorkerOffline: OfflineFeature = {};
