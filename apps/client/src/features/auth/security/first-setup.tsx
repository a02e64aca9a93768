import type { ReactNode } from 'react';
import { Column, EntryScreen, Row } from '../../../ui';
import { MfaSetup } from './mfa-setup';

/** The setup for someone who has just signed in, and is given no records until it is done. */
export function FirstSetup({
  meanwhile,
  signOutButton,
  onDone,
}: {
  meanwhile: ReactNode;
  signOutButton: ReactNode;
  onDone: () => void;
}): ReactNode {
  return (
    <MfaSetup
      onDone={onDone}
      frame={({ title, body, notice, actions, last }) => (
        <EntryScreen title={title}>
          {meanwhile}
          {body}
          {notice}
          <Column>
            <Row wrap>{actions}</Row>
            {!last && signOutButton}
          </Column>
        </EntryScreen>
      )}
    />
  );
}
