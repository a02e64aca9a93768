import { admins } from '@safety/contract';
import { onlyFor } from '../../core/only-for';
import { HistoryScreen } from '../../features/reports/history/history-screen';

export default onlyFor(admins, HistoryScreen);
