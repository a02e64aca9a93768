import { screenAt } from '../../../screen-at';

export default screenAt('/profile/edit');
