import type { SignedInAccess } from '@safety/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactNode } from 'react';
import { Button, defineStrings, Empty, Screen } from '../ui';
import { useMe } from './account';

const useStrings = defineStrings('only-for', {
  title: 'Not available',
  heading: 'Your role does not include this screen',
  message: 'Ask an admin if you need it.',
  home: 'Go to Home',
});

/** The screen for these roles, and an explanation for anyone else. */
export function onlyFor({ roles }: SignedInAccess, Content: ComponentType): () => ReactNode {
  return function OnlyFor() {
    const t = useStrings();
    const { role } = useMe();
    if (roles.includes(role)) return <Content />;
    return (
      <Screen kind="form" title={t('title')}>
        <Empty icon={Lock} title={t('heading')} message={t('message')}>
          <Button label={t('home')} href="/" />
        </Empty>
      </Screen>
    );
  };
}
