import type { ReactNode } from 'react';
import { AssetList } from '../../../features/assets/asset-list';
import { exportAction } from '../../../features/reports/exports/export-action';

export default function Assets(): ReactNode {
  return <AssetList accessory={exportAction('assets')} />;
}
