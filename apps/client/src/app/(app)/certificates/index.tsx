export { CertificateList as default } from '../../../features/certificates/certificate-list';
