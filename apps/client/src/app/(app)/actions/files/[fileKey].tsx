export { PhotoScreen as default } from '../../../../features/actions/screens/photo-screen';
