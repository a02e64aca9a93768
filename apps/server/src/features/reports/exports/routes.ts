import type { Route } from '../../../core/http/route';
import { actions } from './tables/actions';
import { assets } from './tables/assets';
import { certificateList, certificates } from './tables/certificates';
import { courseResultList, courseResults } from './tables/course-results';
import { loneWorker } from './tables/lone-worker';
import { matrix } from './tables/matrix';
import { people } from './tables/people';
import { submissions } from './tables/submissions';

export const exportRoutes: Route[] = [
  people,
  certificates,
  certificateList,
  matrix,
  courseResults,
  courseResultList,
  submissions,
  assets,
  actions,
  loneWorker,
];
