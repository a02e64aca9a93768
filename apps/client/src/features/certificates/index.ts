export { CertificateBadges, certificateTone, useExpiryText } from './certificate-status';
export { CertificatesNeedingAttention } from './certificates-needing-attention';
export { useCertificates, useCertificateTypes, withStatus, type ShownCertificate } from './data';
export { TypeField } from './types/type-field';
export { LostChanges } from './lost-changes';
