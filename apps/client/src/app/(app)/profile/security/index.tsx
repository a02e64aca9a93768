export { SecurityScreen as default } from '../../../../features/auth/security/security-screen';
