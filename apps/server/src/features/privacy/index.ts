import type { Feature } from '../../core/feature';
import { removeBytesJob } from '../../core/files/erase-files';
import { closingRules } from './erasure';
import { decisionMailJob, requestMailJob } from './mail';
import { routes } from './routes';

export const privacy: Feature = {
  routes,
  jobs: [requestMailJob, decisionMailJob, removeBytesJob],
  erase: closingRules,
};
