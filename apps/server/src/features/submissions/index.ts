import type { Feature } from '../../core/feature';
import { erase } from './erase';
import { defaultsSource, submissionFiles, submissionSource } from './queries';
import { routes } from './routes';

export const submissions: Feature = {
  routes,
  feeds: [submissionSource, defaultsSource],
  fileRules: [submissionFiles],
  erase,
};
