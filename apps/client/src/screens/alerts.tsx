import type { ReactNode } from 'react';
import { AlertInbox } from '../features/alerts/alert-inbox';
import { assetStopParts } from '../features/assets/stop-alert';
import { useLoneWorkerParts } from '../features/lone-worker/responder/alert-parts';
import { SessionBoard } from '../features/lone-worker/responder/session-board';
import { LoneWorkerScreen } from '../features/lone-worker/worker/lone-worker-screen';
import { SessionPdf } from '../features/reports/dossiers/pdf-buttons';
import { exportAction } from '../features/reports/exports/export-action';

function Alerts(): ReactNode {
  return <AlertInbox kinds={{ lone_worker: useLoneWorkerParts(), asset_stop: assetStopParts }} />;
}

export const alertsScreens = {
  '/alerts': Alerts,
  '/lone-worker': LoneWorkerScreen,
  '/lone-worker/sessions': () => (
    <SessionBoard accessory={exportAction('loneWorker')} pdf={(id) => <SessionPdf id={id} />} />
  ),
};
