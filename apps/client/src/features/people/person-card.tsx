import type { Member } from '@safety/contract';
import Eraser from 'lucide-react-native/icons/eraser';
import MailX from 'lucide-react-native/icons/mail-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Badge, Card, Column, Facts, Row, Text } from '../../ui';
import { useSites } from '../organization';
import { namesOf, useTeamsLedBy, useTeamsOf } from './data';
import { PersonAvatar } from './person-avatar';
import { useStrings } from './strings';

export function PersonStatus({ person }: { person: Member }): ReactNode {
  const t = useStrings();
  if (person.anonymous) return <Badge label={t('anonymous')} icon={Eraser} tone="muted" />;
  if (!person.active) return <Badge label={t('deactivated')} icon={UserX} tone="danger" />;
  if (!person.email) return <Badge label={t('noEmail')} icon={MailX} tone="muted" />;
  return <Badge label={t('active')} icon={UserCheck} tone="valid" />;
}

/** Who someone is. Its children are buttons. */
export function PersonCard({ person, children }: PropsWithChildren<{ person: Member }>): ReactNode {
  const t = useStrings();
  const site = useSites()?.get(person.siteId);
  const teams = useTeamsOf(person.id);
  const led = useTeamsLedBy(person.id);
  const facts = [
    { label: t('role'), value: t(person.role) },
    { label: t('employeeNumber'), value: person.employeeNumber },
    { label: t('site'), value: site?.name },
    { label: t('team'), value: namesOf(teams) },
    { label: t('supervises'), value: namesOf(led) },
    { label: t('phone'), value: person.phone },
    { label: t('email'), value: person.email },
  ];

  return (
    <Card>
      <Row gap="lg">
        <PersonAvatar person={person} size="large" />
        <Column gap="xs" grow>
          <Text variant="heading">{person.name}</Text>
          {person.jobTitle !== null && <Text color="muted">{person.jobTitle}</Text>}
          {!person.active && <PersonStatus person={person} />}
        </Column>
      </Row>
      <Facts facts={facts} />
      {children ? <Row wrap>{children}</Row> : null}
    </Card>
  );
}
