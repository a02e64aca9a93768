import { assetTitle } from '@safety/domain';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactNode } from 'react';
import { Badge } from '../../ui';
import { useRegister } from './data';

/** For a row of another feature's list. */
export function AssetName({ id }: { id: string }): ReactNode {
  const asset = useRegister()?.get(id);
  return asset && <Badge label={assetTitle(asset)} icon={Forklift} tone="muted" />;
}
