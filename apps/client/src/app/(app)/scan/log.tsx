import { listScans } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { ScanLog } from '../../../features/qualifications/qr/scan-log';

export default onlyFor(listScans.access, ScanLog);
