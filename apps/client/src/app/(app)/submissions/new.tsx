export { FormScreen as default } from '../../../features/submissions/form-screen';
