import { admins } from '@safety/contract';
import type { ReactNode } from 'react';
import { onlyFor } from '../../../core/only-for';
import { MfaPolicy } from '../../../features/auth/mfa-policy';
import { useStatusLink } from '../../../features/operations/status-link';
import { OrganizationScreen } from '../../../features/organization/organization-screen';
import { useTeamsLink } from '../../../features/people/team-list';
import { useRequestsLink } from '../../../features/privacy/request-state';
import {
  useCertificateTypesLink,
  useRequirementsLink,
} from '../../../features/qualifications/requirements/links';

function Organization(): ReactNode {
  const links = [
    useTeamsLink(),
    useCertificateTypesLink(),
    useRequirementsLink(),
    useRequestsLink(),
    useStatusLink(),
  ];
  return (
    <OrganizationScreen links={links}>
      <MfaPolicy />
    </OrganizationScreen>
  );
}

export default onlyFor(admins, Organization);
