export { CertificatesNeedingAttention } from './certificates-needing-attention';
export { certificatesOffline } from './offline';
