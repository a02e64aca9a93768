import type { ReactNode } from 'react';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { SignedOutNotice } from '../features/lone-worker/worker/signed-out-notice';

export default function SignIn(): ReactNode {
  return <SignInScreen notice={<SignedOutNotice />} />;
}
