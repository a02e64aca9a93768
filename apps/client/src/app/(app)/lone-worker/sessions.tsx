import { screenAt } from '../../../screen-at';

export default screenAt('/lone-worker/sessions');
