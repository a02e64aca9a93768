export { InvitationScreen as default } from '../features/auth/link-screens';
