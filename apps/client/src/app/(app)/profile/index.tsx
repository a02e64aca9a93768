import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { SignOutButton } from '../../../features/auth/sign-out-button';
import { useSignOutWarning } from '../../../features/lone-worker/worker/sign-out-warning';
import { ProfileScreen } from '../../../features/people/profile-screen';
import { PersonalData } from '../../../features/privacy/personal-data';
import { MyRecords } from '../../../features/reports/dossiers/my-records';

export default function Profile(): ReactNode {
  return (
    <ProfileScreen signOut={<SignOutButton warning={useSignOutWarning()} />}>
      <MyRecords />
      <PersonalData person={useMe()} />
    </ProfileScreen>
  );
}
