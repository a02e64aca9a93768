export { NotFoundScreen as default } from '../core/system-screens';
