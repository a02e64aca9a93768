import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { CourseList } from '../../../../features/training/manage/course-list';

export default onlyFor(supervisors, CourseList);
