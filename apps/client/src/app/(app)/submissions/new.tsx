export { FormFillScreen as default } from '../../../features/submissions/form-fill-screen';
