import type { Feature } from '../../core/feature';
import { actionFiles, actionSource } from './queries';

export { filterActions } from './queries';

export const actions: Feature = {
  feeds: [actionSource],
  fileRules: [actionFiles],
  erase: { actions: 'kept' },
};
