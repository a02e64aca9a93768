import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { UninvitedNotice } from '../../../features/auth/uninvited-notice';
import { PeopleList } from '../../../features/people/people-list';
import { WaitingRequestsNotice } from '../../../features/privacy/request-state';

export default onlyFor(admins, () => (
  <PeopleList>
    <WaitingRequestsNotice />
    <UninvitedNotice />
  </PeopleList>
));
