import { admins } from '@safety/contract';
import type { ReactNode } from 'react';
import { onlyFor } from '../../../core/only-for';
import { MfaPolicy } from '../../../features/auth/mfa-policy';
import { OrganizationScreen } from '../../../features/organization/organization-screen';
import { useTeamsLink } from '../../../features/people/team-list';
import { useRequestsLink } from '../../../features/privacy/request-state';

function Organization(): ReactNode {
  return (
    <OrganizationScreen links={[useTeamsLink(), useRequestsLink()]}>
      <MfaPolicy />
    </OrganizationScreen>
  );
}

export default onlyFor(admins, Organization);
