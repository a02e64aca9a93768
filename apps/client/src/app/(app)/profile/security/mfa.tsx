export { MfaSetupScreen as default } from '../../../../features/auth/security/mfa-setup-screen';
