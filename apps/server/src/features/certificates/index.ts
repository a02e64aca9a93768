import type { Feature } from '../../core/feature';
import { erase } from './erase';
import { certificateFiles, certificateSource } from './queries';
import { startRenewals } from './renewals';
import { routes } from './routes';
import { typeSource } from './types';

export { readableCertificates } from './queries';
export { renewalOf } from './renewals';
export { storeCertificates, type CertificateToStore } from './store-many';
export { lockAllCertificates } from './locks';
export { selectTypes } from './types';
export { awaitsVerdict } from './verdicts';

export const certificates: Feature = {
  routes,
  jobs: [startRenewals],
  feeds: [typeSource, certificateSource],
  fileRules: [certificateFiles],
  erase,
};
