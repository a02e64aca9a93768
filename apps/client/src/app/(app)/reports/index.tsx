import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { ReportsScreen } from '../../../features/reports/exports/reports-screen';

export default onlyFor(supervisors, ReportsScreen);
