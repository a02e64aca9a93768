import type { ReactNode } from 'react';
import { AlertInbox } from '../../features/alerts/alert-inbox';
import { assetStopParts } from '../../features/assets/stop-alert';
import { useLoneWorkerParts } from '../../features/lone-worker/responder/alert-parts';

export default function Alerts(): ReactNode {
  return <AlertInbox kinds={{ lone_worker: useLoneWorkerParts(), asset_stop: assetStopParts }} />;
}
