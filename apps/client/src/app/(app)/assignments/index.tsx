import { listAssignments } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { AssignmentList } from '../../../features/assignments/manage/assignment-list';

export default onlyFor(listAssignments.access, AssignmentList);
