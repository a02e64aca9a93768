import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../../../core/only-for';
import { AssignScreen } from '../../../../../features/training/manage/assign-screen';

export default onlyFor(supervisors, AssignScreen);
