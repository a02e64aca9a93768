import { admins } from '@safety/contract';
import { onlyFor } from '../../../../../core/only-for';
import { EditCourse } from '../../../../../features/training/manage/course-editor';

export default onlyFor(admins, EditCourse);
