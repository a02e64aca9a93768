import type { ReactNode } from 'react';
import { SessionBoard } from '../../../features/lone-worker/responder/session-board';
import { exportAction } from '../../../features/reports/exports/export-action';

export default function Sessions(): ReactNode {
  return <SessionBoard accessory={exportAction('loneWorker')} />;
}
