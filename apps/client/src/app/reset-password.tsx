export { ResetPasswordScreen as default } from '../features/auth/link-screens';
