import type { ReactNode } from 'react';
import { AssetActions } from '../../../../features/actions/screens/asset-actions';
import { AssetScreen } from '../../../../features/assets/asset-detail';

export default function AssetRoute(): ReactNode {
  return <AssetScreen Related={AssetActions} />;
}
