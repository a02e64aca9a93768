import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { DueScreen } from '../../../features/assignments/manage/due-screen';

export default onlyFor(supervisors, DueScreen);
