export { NewCertificate as default } from '../../../features/certificates/certificate-editor';
