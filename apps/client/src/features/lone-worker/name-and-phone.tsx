import type { Contact } from '@safety/contract';
import type { ReactNode } from 'react';
import { Column, Text } from '../../ui';
import { useStrings } from './strings';

export function NameAndPhone({ name, phone }: Omit<Contact, 'id'>): ReactNode {
  const t = useStrings();
  return (
    <Column gap="none">
      <Text variant="heading">{name}</Text>
      <Text variant="stamp" color="muted" selectable>
        {phone ?? t('noPhone')}
      </Text>
    </Column>
  );
}
