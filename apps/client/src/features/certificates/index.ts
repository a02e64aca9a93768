export { CertificatesNeedingAttention } from './certificates-needing-attention';
