import { admins } from '@safety/contract';
import { onlyFor } from '../../../../../core/only-for';
import { AskScreen } from '../../../../../features/documents/manage/ask-screen';

export default onlyFor(admins, AskScreen);
