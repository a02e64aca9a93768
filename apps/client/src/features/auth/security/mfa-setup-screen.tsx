import type { ReactNode } from 'react';
import { Screen, useLeave } from '../../../ui';
import { MfaSetup } from './mfa-setup';

const PARENT = '/profile/security';

export function MfaSetupScreen(): ReactNode {
  return (
    <MfaSetup
      onDone={useLeave(PARENT)}
      frame={({ title, body, notice, actions }) => (
        <Screen kind="form" parent={PARENT} title={title} notice={notice} actions={actions}>
          {body}
        </Screen>
      )}
    />
  );
}
