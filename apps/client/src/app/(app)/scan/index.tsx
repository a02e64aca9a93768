import type { ReactNode } from 'react';
import { assetHrefOf } from '../../../features/assets';
import { ScanScreen } from '../../../features/qualifications/qr/scan-screen';

export default function Scan(): ReactNode {
  return <ScanScreen labelHrefOf={assetHrefOf} />;
}
