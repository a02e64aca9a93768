import type { ReactNode } from 'react';
import { CertificateRecord } from '../../../../features/certificates/certificate-record';
import { RecordHistory } from '../../../../features/reports/history/links';

export default function Certificate(): ReactNode {
  return <CertificateRecord more={(id) => <RecordHistory recordId={id} />} />;
}
