import type { OfflineFeature } from '@safety/sync';
import { dismissal } from './reminders/offline';

export const qualificationsOffline: OfflineFeature = { commands: [dismissal] };
