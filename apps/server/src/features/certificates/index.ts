import type { Feature } from '../../core/feature';
import { erase } from './erase';
import { certificateFiles, certificateSource } from './queries';
import { routes } from './routes';

export const certificates: Feature = {
  routes,
  feeds: [certificateSource],
  fileRules: [certificateFiles],
  erase,
};
