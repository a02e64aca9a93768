import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { SignOutButton } from '../../../features/auth/sign-out-button';
import { useSignOutWarning } from '../../../features/lone-worker/worker/sign-out-warning';
import { ProfileScreen } from '../../../features/people/profile-screen';
import { PersonalData } from '../../../features/privacy/personal-data';

export default function Profile(): ReactNode {
  return (
    <ProfileScreen signOut={<SignOutButton warning={useSignOutWarning()} />}>
      <PersonalData person={useMe()} />
    </ProfileScreen>
  );
}
