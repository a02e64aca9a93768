import type { ReactNode } from 'react';
import { useMe, useOrganization } from '../../core';
import { Card, Facts, Screen } from '../../ui';
import { SignOutButton } from './sign-out-button';
import { useStrings } from './strings';

export function ProfileScreen(): ReactNode {
  const t = useStrings();
  const me = useMe();
  const organization = useOrganization();
  return (
    <Screen title={t('profile')} kind="form">
      <Card>
        <Facts
          facts={[
            { label: t('name'), value: me.name },
            { label: t('role'), value: t(me.role) },
            { label: t('email'), value: me.email ?? '' },
            { label: t('organization'), value: organization.name },
          ]}
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
