import type { Feature } from '../../core/feature';
import { eraseProgress, progressSource } from './attempts';
import { serveCourses } from './course-origin';
import { courseSource } from './courses';
import { enrollmentSource } from './enrollments';
import { contentFiles, packageSource, zipFiles } from './packages';
import { routes } from './routes';

export { enroll } from './assigning';
export { selectEnrollments } from './enrollments';

export const training: Feature = {
  routes,
  feeds: [packageSource, courseSource, progressSource, enrollmentSource],
  fileRules: [zipFiles, contentFiles],
  start: serveCourses,
  erase: { enrollments: 'kept', courseProgress: eraseProgress },
};
