import { screenAt } from '../../../../screen-at';

export default screenAt('/submissions/files/[fileKey]');
