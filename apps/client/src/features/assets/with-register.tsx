import { assetTitle, hasPaidFeatures } from '@safety/domain';
import Forklift from 'lucide-react-native/icons/forklift';
import { useEffect, type ReactNode } from 'react';
import { useSync } from '../../core';
import { Button, Empty, Loading, Screen } from '../../ui';
import { Paid, usePlan } from '../organization';
import { AssetWarnings } from './asset-warnings';
import { useRegister } from './data';
import type { Register } from './register';
import { useStrings } from './strings';

export const ASSETS = '/equipment';

interface Props {
  parent?: string;
  /** The asset that was asked for. No plan hides that it must not be used, or stops its return. */
  assetId?: string;
  children: (register: Register) => ReactNode;
}

/** Draws a screen about assets once they have been read, or the locked card. */
export function WithRegister({ parent, assetId, children }: Props): ReactNode {
  const t = useStrings();
  const plan = usePlan();
  const register = useRegister();
  const sync = useSync();
  // Whoever opens an asset may be about to use it, so its status should not wait for the next pull.
  useEffect(() => {
    if (assetId) void sync.pull();
  }, [sync, assetId]);
  if (plan && hasPaidFeatures(plan) && register) return children(register);
  const asset = register?.get(assetId);
  return (
    <Screen kind="form" title={asset ? assetTitle(asset) : t('title')} parent={parent}>
      {register && asset && <AssetWarnings asset={asset} register={register} />}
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
