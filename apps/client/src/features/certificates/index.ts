export { CertificateBadges, certificateTone, useExpiryText } from './certificate-status';
export { CertificatesNeedingAttention } from './certificates-needing-attention';
export { useCertificates, useCertificateTypes, type ShownCertificate } from './data';
