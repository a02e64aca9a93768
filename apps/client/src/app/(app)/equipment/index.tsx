import type { ReactNode } from 'react';
import { AssetActions } from '../../../features/actions/screens/asset-actions';
import { AssetList } from '../../../features/assets/asset-list';
import { exportAction } from '../../../features/reports/exports/export-action';

export default function Assets(): ReactNode {
  return <AssetList Related={AssetActions} accessory={exportAction('assets')} />;
}
