import { screenAt } from '../../../screen-at';

export default screenAt('/organization/deletion-requests');
