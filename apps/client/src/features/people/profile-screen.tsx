import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { useMe, useOrganization } from '../../core';
import { Button, List, Screen } from '../../ui';
import { Subscription } from '../organization';
import { LanguageChoice } from './language-choice';
import { PersonCard } from './person-card';
import { useStrings } from './strings';

export function ProfileScreen({
  signOut,
  children,
}: PropsWithChildren<{ signOut: ReactNode }>): ReactNode {
  const t = useStrings();
  const me = useMe();
  const organization = useOrganization();
  const security = {
    id: 'security',
    title: t('security'),
    subtitle: t('securityDetail'),
    icon: ShieldCheck,
    href: '/profile/security',
  };
  return (
    <Screen kind="form" title={t('profile')} subtitle={organization.name} actions={signOut}>
      <PersonCard person={me}>
        <Button label={t('editProfile')} icon={Pencil} href="/profile/edit" />
      </PersonCard>
      <List label={t('security')} source={{ data: [security] }} row={(link) => link} empty={null} />
      <LanguageChoice />
      <Subscription />
      {children}
    </Screen>
  );
}
