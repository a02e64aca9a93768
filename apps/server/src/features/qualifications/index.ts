import type { Feature } from '../../core/feature';
import { assignOnChange, assignTargets } from './assigning';
import { qr } from './qr';
import { reminders } from './reminders';
import { requirementSource } from './requirements';
import { routes } from './routes';

export { assignRequired } from './assigning';
export { matrixBatches } from './matrix/rows';
export { matrixTotals, readinessCounts } from './matrix/totals';
export { readinessOf } from './readiness';

export const qualifications: Feature = {
  routes: [...routes, ...(qr.routes ?? []), ...(reminders.routes ?? [])],
  jobs: reminders.jobs,
  feeds: [requirementSource, ...(reminders.feeds ?? [])],
  onPersonChanged: assignOnChange,
  onRestored: assignTargets,
  erase: { ...qr.erase, ...reminders.erase },
};
