import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { CourseReport } from '../../../features/reports/exports/course-report';

export default onlyFor(supervisors, CourseReport);
