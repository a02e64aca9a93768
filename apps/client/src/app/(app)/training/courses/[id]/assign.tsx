import { screenAt } from '../../../../../screen-at';

export default screenAt('/training/courses/[id]/assign');
