import type { DirectoryEntry } from '@safety/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row, Text } from '../../../ui';
import { PersonAvatar } from '../../people';

/** Whose code it is. `children` is a last line in small print. */
export function Identity({
  person,
  children,
}: PropsWithChildren<{ person: DirectoryEntry }>): ReactNode {
  return (
    <Row gap="lg">
      <PersonAvatar person={person} size="large" />
      <Column gap="none" grow>
        <Text variant="title" level={2}>
          {person.name}
        </Text>
        {person.jobTitle ? <Text>{person.jobTitle}</Text> : null}
        <Text variant="small" color="muted">
          {children}
        </Text>
      </Column>
    </Row>
  );
}
