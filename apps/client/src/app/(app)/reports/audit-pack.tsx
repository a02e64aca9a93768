import { screenAt } from '../../../screen-at';

export default screenAt('/reports/audit-pack');
