import { putAssignment } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { AssignScreen } from '../../../features/assignments/manage/assign-screen';

export default onlyFor(putAssignment.access, AssignScreen);
