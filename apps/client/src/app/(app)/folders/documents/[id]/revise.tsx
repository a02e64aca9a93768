import { admins } from '@safety/contract';
import { onlyFor } from '../../../../../core/only-for';
import { ReviseScreen } from '../../../../../features/documents/manage/revise-screen';

export default onlyFor(admins, ReviseScreen);
