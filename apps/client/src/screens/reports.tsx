import { admins, supervisors } from '@safety/contract';
import { onlyFor } from '../core/only-for';
import { PackScreen } from '../features/reports/dossiers/pack-screen';
import { CertificateReport } from '../features/reports/exports/certificate-report';
import { CourseReport } from '../features/reports/exports/course-report';
import { ReportsScreen } from '../features/reports/exports/reports-screen';
import { HistoryScreen } from '../features/reports/history/history-screen';
import { OverviewScreen } from '../features/reports/overview/overview-screen';

export const reportsScreens = {
  '/history': onlyFor(admins, HistoryScreen),
  '/overview': onlyFor(supervisors, OverviewScreen),
  '/reports': onlyFor(supervisors, ReportsScreen),
  '/reports/audit-pack': onlyFor(supervisors, PackScreen),
  '/reports/certificates': onlyFor(supervisors, CertificateReport),
  '/reports/courses': onlyFor(supervisors, CourseReport),
};
