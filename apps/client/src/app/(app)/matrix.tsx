import { supervisors } from '@safety/contract';
import { onlyFor } from '../../core/only-for';
import { MatrixScreen } from '../../features/qualifications/matrix/matrix-screen';

export default onlyFor(supervisors, MatrixScreen);
