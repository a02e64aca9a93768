import { supervisors } from '@safety/contract';
import { onlyFor } from '../../core/only-for';
import { ReviewScreen } from '../../features/submissions/review/review-screen';

export default onlyFor(supervisors, ReviewScreen);
