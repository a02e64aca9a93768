import type { ReactNode } from 'react';
import { SessionBoard } from '../../../features/lone-worker/responder/session-board';
import { SessionPdf } from '../../../features/reports/dossiers/pdf-buttons';
import { exportAction } from '../../../features/reports/exports/export-action';

export default function Sessions(): ReactNode {
  return (
    <SessionBoard accessory={exportAction('loneWorker')} pdf={(id) => <SessionPdf id={id} />} />
  );
}
