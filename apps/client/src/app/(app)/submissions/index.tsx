import type { ReactNode } from 'react';
import { SubmissionPdf } from '../../../features/reports/dossiers/pdf-buttons';
import { SubmissionList } from '../../../features/submissions/submission-list';

export default function Submissions(): ReactNode {
  return <SubmissionList pdf={(form) => <SubmissionPdf form={form} />} />;
}
