import type { OfflineFeature } from '@safety/sync';

export const documentsOffline: OfflineFeature = {};
