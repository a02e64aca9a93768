import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { CertificateReport } from '../../../features/reports/exports/certificate-report';

export default onlyFor(supervisors, CertificateReport);
