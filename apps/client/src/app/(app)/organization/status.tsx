import { getSystemStatus } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { StatusScreen } from '../../../features/operations/status-screen';

export default onlyFor(getSystemStatus.access, StatusScreen);
