import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { NewActionScreen } from '../../../features/actions/screens/new-action-screen';

export default onlyFor(supervisors, NewActionScreen);
