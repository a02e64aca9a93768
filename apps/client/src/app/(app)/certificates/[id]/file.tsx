export { CertificateFile as default } from '../../../../features/certificates/certificate-file';
