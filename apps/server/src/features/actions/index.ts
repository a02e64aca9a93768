import type { Feature } from '../../core/feature';
import { chaseRounds } from './chase';
import { actionMail } from './mail';
import { actionFiles, actionSource } from './queries';
import { routes } from './routes';
import { transferActions } from './transfer';

export { readEvents as readActionEvents } from './events';
export { openActionsFor } from './open';
export { filterActions } from './queries';

export const actions: Feature = {
  routes,
  jobs: [actionMail, chaseRounds],
  feeds: [actionSource],
  fileRules: [actionFiles],
  onPersonChanged: transferActions,
  // Deactivation, which comes first, has already handed on what was not closed.
  erase: { actions: 'kept' },
};
