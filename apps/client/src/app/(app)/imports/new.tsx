import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { UninvitedNotice } from '../../../features/auth/uninvited-notice';
import { ImportScreen } from '../../../features/imports/import-screen';

export default onlyFor(admins, () => <ImportScreen afterPeople={<UninvitedNotice />} />);
