import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { UninvitedNotice } from '../../../features/auth/uninvited-notice';
import { ImportList } from '../../../features/imports/import-list';

export default onlyFor(admins, () => (
  <ImportList>
    <UninvitedNotice />
  </ImportList>
));
