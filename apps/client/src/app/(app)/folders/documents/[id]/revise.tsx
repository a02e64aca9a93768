import { screenAt } from '../../../../../screen-at';

export default screenAt('/folders/documents/[id]/revise');
