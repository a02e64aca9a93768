import { screenAt } from '../../../../screen-at';

export default screenAt('/certificates/[id]/edit');
