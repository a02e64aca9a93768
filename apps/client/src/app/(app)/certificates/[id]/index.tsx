export { CertificateRecord as default } from '../../../../features/certificates/certificate-record';
