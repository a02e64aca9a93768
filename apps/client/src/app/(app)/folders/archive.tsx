import { screenAt } from '../../../screen-at';

export default screenAt('/folders/archive');
