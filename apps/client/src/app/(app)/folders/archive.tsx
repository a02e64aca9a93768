import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { FolderContents } from '../../../folder-contents';

export default onlyFor(admins, () => <FolderContents isArchive />);
