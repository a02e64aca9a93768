import type { Asset } from '@safety/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { Button } from '../../../ui';
import { NEW_ACTION } from '../addresses';
import { RelatedActions } from '../related-actions';
import { useStrings } from './strings';

/** For an asset's page. */
export function AssetActions({ id, retired }: Pick<Asset, 'id' | 'retired'>): ReactNode {
  const t = useStrings();
  const mayOpen = useMe().role !== 'worker' && !retired;
  const button = <Button grow label={t('new')} icon={Plus} href={`${NEW_ACTION}?assetId=${id}`} />;
  return <RelatedActions of={{ assetId: id }} button={mayOpen && button} />;
}
