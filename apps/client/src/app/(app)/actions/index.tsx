import type { ReactNode } from 'react';
import { ActionList } from '../../../features/actions/screens/action-list';
import { exportAction } from '../../../features/reports/exports/export-action';

export default function Actions(): ReactNode {
  return <ActionList accessory={exportAction('actions')} />;
}
