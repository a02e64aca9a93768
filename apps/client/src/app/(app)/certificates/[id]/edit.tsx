export { EditCertificate as default } from '../../../../features/certificates/certificate-editor';
