import { screenAt } from '../../../screen-at';

export default screenAt('/actions/new');
