import { listScans, supervisors } from '@safety/contract';
import { onlyFor } from '../core/only-for';
import { assetHrefOf } from '../features/assets';
import { CertificateFile } from '../features/certificates/certificate-file';
import { CertificateList } from '../features/certificates/certificate-list';
import { CertificateRecord } from '../features/certificates/certificate-record';
import {
  EditCertificate,
  NewCertificate,
} from '../features/certificates/editor/certificate-editor';
import { VerifyScreen } from '../features/certificates/verify/verify-screen';
import { MatrixScreen } from '../features/qualifications/matrix/matrix-screen';
import { MyQrScreen } from '../features/qualifications/qr/my-qr-screen';
import { ScanLog } from '../features/qualifications/qr/scan-log';
import { ScanScreen } from '../features/qualifications/qr/scan-screen';
import { exportAction } from '../features/reports/exports/export-action';
import { RecordHistory } from '../features/reports/history/links';

export const qualificationsScreens = {
  '/certificates': CertificateList,
  '/certificates/[id]': () => <CertificateRecord more={(id) => <RecordHistory recordId={id} />} />,
  '/certificates/[id]/edit': EditCertificate,
  '/certificates/[id]/file': CertificateFile,
  '/certificates/new': NewCertificate,
  '/matrix': onlyFor(supervisors, () => <MatrixScreen accessory={exportAction('matrix')} />),
  '/qr': MyQrScreen,
  '/scan': () => <ScanScreen labelHrefOf={assetHrefOf} />,
  '/scan/log': onlyFor(listScans.access, ScanLog),
  '/verify': onlyFor(supervisors, VerifyScreen),
};
