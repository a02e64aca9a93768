import { supervisors } from '@safety/contract';
import { onlyFor } from '../../core/only-for';
import { VerifyScreen } from '../../features/certificates/verify/verify-screen';

export default onlyFor(supervisors, VerifyScreen);
