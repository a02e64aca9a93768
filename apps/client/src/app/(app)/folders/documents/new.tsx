import { admins } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { NewDocumentScreen } from '../../../../features/documents/manage/new-document-screen';

export default onlyFor(admins, NewDocumentScreen);
