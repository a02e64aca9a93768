import { admins, getSystemStatus } from '@safety/contract';
import type { ReactNode } from 'react';
import { onlyFor } from '../core/only-for';
import { MfaPolicy } from '../features/auth/mfa-policy';
import { UninvitedNotice } from '../features/auth/uninvited-notice';
import { CertificateTypeList } from '../features/certificates/types/type-list';
import { ImportList, useImportLink } from '../features/imports/import-list';
import { ImportScreen } from '../features/imports/import-screen';
import { useStatusLink } from '../features/operations/status-link';
import { StatusScreen } from '../features/operations/status-screen';
import { OrganizationScreen } from '../features/organization/organization-screen';
import { SiteList } from '../features/organization/site-list';
import { EditTeam, NewTeam } from '../features/people/team-editor';
import { TeamList, useTeamsLink } from '../features/people/team-list';
import { RequestList } from '../features/privacy/request-list';
import { useRequestsLink } from '../features/privacy/request-state';
import {
  useCertificateTypesLink,
  useRequirementsLink,
} from '../features/qualifications/requirements/links';
import { RequirementList } from '../features/qualifications/requirements/requirement-list';

function Organization(): ReactNode {
  const links = [
    useTeamsLink(),
    useCertificateTypesLink(),
    useRequirementsLink(),
    useImportLink(),
    useRequestsLink(),
    useStatusLink(),
  ];
  return (
    <OrganizationScreen links={links}>
      <MfaPolicy />
    </OrganizationScreen>
  );
}

export const organizationScreens = {
  '/imports': onlyFor(admins, () => (
    <ImportList>
      <UninvitedNotice />
    </ImportList>
  )),
  '/imports/new': onlyFor(admins, () => <ImportScreen afterPeople={<UninvitedNotice />} />),
  '/organization': onlyFor(admins, Organization),
  '/organization/certificate-types': onlyFor(admins, CertificateTypeList),
  '/organization/deletion-requests': onlyFor(admins, RequestList),
  '/organization/requirements': onlyFor(admins, RequirementList),
  '/organization/sites': onlyFor(admins, SiteList),
  '/organization/status': onlyFor(getSystemStatus.access, StatusScreen),
  '/organization/teams': onlyFor(admins, TeamList),
  '/organization/teams/[id]': onlyFor(admins, EditTeam),
  '/organization/teams/new': onlyFor(admins, NewTeam),
};
