import { hasPaidFeatures } from '@safety/domain';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, Empty, Loading, Screen } from '../../ui';
import { Paid, usePlan } from '../organization';
import { useRegister } from './data';
import type { Register } from './register';
import { useStrings } from './strings';

export const ASSETS = '/equipment';

/** Draws a screen about assets once they have been read, or the locked card. */
export function WithRegister({
  parent,
  children,
}: {
  parent?: string;
  children: (register: Register) => ReactNode;
}): ReactNode {
  const t = useStrings();
  const plan = usePlan();
  const register = useRegister();
  if (plan && hasPaidFeatures(plan) && register) return children(register);
  return (
    <Screen kind="form" title={t('title')} parent={parent}>
      <Paid feature={t('title')}>
        <Loading />
      </Paid>
    </Screen>
  );
}

export function AbsentAsset(): ReactNode {
  const t = useStrings();
  const sync = useSync();
  return (
    <Screen title={t('asset')} parent={ASSETS}>
      <Empty icon={Forklift} title={t('goneTitle')} message={t('goneMessage')}>
        <Button label={t('syncNow')} onPress={() => sync.syncNow()} />
      </Empty>
    </Screen>
  );
}
