import type { Feature } from '../../core/feature';
import { qr } from './qr';
import { reminders } from './reminders';

export const qualifications: Feature = {
  routes: [...(qr.routes ?? []), ...(reminders.routes ?? [])],
  jobs: reminders.jobs,
  feeds: reminders.feeds,
  erase: { ...qr.erase, ...reminders.erase },
};
