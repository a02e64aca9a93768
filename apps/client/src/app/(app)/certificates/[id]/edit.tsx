export { EditCertificate as default } from '../../../../features/certificates/editor/certificate-editor';
