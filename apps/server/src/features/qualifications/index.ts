import type { Feature } from '../../core/feature';
import { assignOnChange, assignTargets } from './assigning';
import { qrRoutes } from './qr/routes';
import { eraseScans } from './qr/scan-log';
import { reminders } from './reminders';
import { requirementSource } from './requirements';
import { routes } from './routes';

export { assignRequired } from './assigning';
export { matrixBatches } from './matrix/rows';
export { matrixTotals, readinessCounts } from './matrix/totals';
export { readinessOf } from './readiness';
export { selectRequirements } from './requirements';

export const qualifications: Feature = {
  routes: [...routes, ...qrRoutes, ...reminders.routes],
  jobs: reminders.jobs,
  feeds: [requirementSource, ...reminders.feeds],
  onPersonChanged: assignOnChange,
  onRestored: assignTargets,
  erase: { ...eraseScans, ...reminders.erase },
};
