import type { Feature } from '../../core/feature';
import { defaultsSource, forgetDefaults, submissionFiles, submissionSource } from './queries';
import { routes } from './routes';

export const submissions: Feature = {
  routes,
  feeds: [submissionSource, defaultsSource],
  fileRules: [submissionFiles],
  erase: { submissions: 'kept', formDefaults: forgetDefaults },
};
