export { ProfileScreen as default } from '../../../features/auth/profile-screen';
