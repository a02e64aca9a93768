export { ProfileEditor as default } from '../../../features/people/profile-editor';
