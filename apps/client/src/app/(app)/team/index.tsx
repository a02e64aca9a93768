import { screenAt } from '../../../screen-at';

export default screenAt('/team');
