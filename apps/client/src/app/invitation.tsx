export { InvitationScreen as default } from '../features/auth/invitation-screen';
