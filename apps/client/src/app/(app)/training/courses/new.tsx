import { admins } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { NewCourse } from '../../../../features/training/manage/course-editor';

export default onlyFor(admins, NewCourse);
