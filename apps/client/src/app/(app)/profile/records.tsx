import type { ReactNode } from 'react';
import { PackScreen } from '../../../features/reports/dossiers/pack-screen';

export default function OwnRecords(): ReactNode {
  return <PackScreen own />;
}
