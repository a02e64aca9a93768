import { supervisors } from '@safety/contract';
import { onlyFor } from '../../core/only-for';
import { OverviewScreen } from '../../features/reports/overview/overview-screen';

export default onlyFor(supervisors, OverviewScreen);
