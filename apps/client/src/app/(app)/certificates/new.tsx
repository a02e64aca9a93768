export { NewCertificate as default } from '../../../features/certificates/editor/certificate-editor';
