import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { NewFormScreen } from '../../../features/templates/builder/new-form-screen';

export default onlyFor(admins, NewFormScreen);
