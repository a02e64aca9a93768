import { admins, supervisors } from '@safety/contract';
import type { ReactNode } from 'react';
import { useMe } from '../core';
import { onlyFor } from '../core/only-for';
import { useUnsentStopWarning } from '../features/assets/sign-out-warning';
import { AccountAccess } from '../features/auth/account-access';
import { ChangePasswordScreen } from '../features/auth/security/change-password-screen';
import { MfaSetupScreen } from '../features/auth/security/mfa-setup-screen';
import { SecurityScreen } from '../features/auth/security/security-screen';
import { SignOutButton } from '../features/auth/sign-out-button';
import { UninvitedNotice } from '../features/auth/uninvited-notice';
import {
  CertificateCounts,
  MemberCertificates,
  PersonCertificates,
} from '../features/certificates/certificates-of';
import { useSignOutWarning } from '../features/lone-worker/worker/sign-out-warning';
import { MemberScreen } from '../features/people/member-screen';
import { PeopleList } from '../features/people/people-list';
import { EditPerson, NewPerson } from '../features/people/person-editor';
import { PersonScreen } from '../features/people/person-screen';
import { ProfileEditor } from '../features/people/profile-editor';
import { ProfileScreen } from '../features/people/profile-screen';
import { TeamScreen } from '../features/people/team-screen';
import { PersonalData } from '../features/privacy/personal-data';
import { WaitingRequestsNotice } from '../features/privacy/request-state';
import { useReadinessRow } from '../features/qualifications/person-readiness';
import {
  WithFetchedReadiness,
  WithStoredReadiness,
} from '../features/qualifications/required-items';
import { MyRecords } from '../features/reports/dossiers/my-records';
import { PackScreen } from '../features/reports/dossiers/pack-screen';
import { TrainingRecordPdf } from '../features/reports/dossiers/pdf-buttons';
import { exportAction } from '../features/reports/exports/export-action';
import { PersonHistory } from '../features/reports/history/links';
import { MemberPassCount, MemberTopics, PersonTopics } from '../features/training/topics';

function Profile(): ReactNode {
  const warning = [useSignOutWarning(), useUnsentStopWarning()].filter(Boolean).join('\n\n');
  return (
    <ProfileScreen signOut={<SignOutButton warning={warning} />}>
      <MyRecords />
      <PersonalData person={useMe()} />
    </ProfileScreen>
  );
}

function Team(): ReactNode {
  return (
    <TeamScreen
      readinessOf={useReadinessRow()}
      badges={(member) => (
        <>
          <CertificateCounts userId={member.id} />
          <MemberPassCount userId={member.id} />
        </>
      )}
    />
  );
}

export const peopleScreens = {
  '/people': onlyFor(admins, () => (
    <PeopleList accessory={exportAction('people')}>
      <WaitingRequestsNotice />
      <UninvitedNotice />
    </PeopleList>
  )),
  '/people/[id]': onlyFor(admins, () => (
    <PersonScreen
      account={(person) => !person.anonymous && <AccountAccess user={person} />}
      records={(person) => (
        <>
          <WithFetchedReadiness person={person}>
            {(required) => <PersonTopics userId={person.id} required={required} />}
          </WithFetchedReadiness>
          <PersonCertificates userId={person.id} closed={person.anonymous} />
          <TrainingRecordPdf person={person} />
        </>
      )}
      oversight={(person) => (
        <>
          <PersonHistory userId={person.id} />
          <PersonalData person={person} />
        </>
      )}
    />
  )),
  '/people/[id]/edit': onlyFor(admins, EditPerson),
  '/people/new': onlyFor(admins, NewPerson),
  '/profile': Profile,
  '/profile/edit': ProfileEditor,
  '/profile/records': () => <PackScreen own />,
  '/profile/security': SecurityScreen,
  '/profile/security/mfa': MfaSetupScreen,
  '/profile/security/password': ChangePasswordScreen,
  '/team': onlyFor(supervisors, Team),
  '/team/[id]': onlyFor(supervisors, () => (
    <MemberScreen>
      {(member) => (
        <>
          <WithStoredReadiness person={member}>
            {(required) => <MemberTopics userId={member.id} required={required} />}
          </WithStoredReadiness>
          <MemberCertificates userId={member.id} />
          <TrainingRecordPdf person={member} />
        </>
      )}
    </MemberScreen>
  )),
};
