import { screenAt } from '../../../screen-at';

export default screenAt('/organization/certificate-types');
