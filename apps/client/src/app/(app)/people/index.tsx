import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { UninvitedNotice } from '../../../features/auth/uninvited-notice';
import { PeopleList } from '../../../features/people/people-list';
import { WaitingRequestsNotice } from '../../../features/privacy/request-state';
import { exportAction } from '../../../features/reports/exports/export-action';

export default onlyFor(admins, () => (
  <PeopleList accessory={exportAction('people')}>
    <WaitingRequestsNotice />
    <UninvitedNotice />
  </PeopleList>
));
