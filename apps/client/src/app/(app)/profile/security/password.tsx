export { ChangePasswordScreen as default } from '../../../../features/auth/security/change-password-screen';
