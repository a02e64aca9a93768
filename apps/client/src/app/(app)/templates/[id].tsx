import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { BuilderScreen } from '../../../features/templates/builder/builder-screen';

export default onlyFor(admins, BuilderScreen);
