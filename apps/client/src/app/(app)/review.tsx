import { supervisors } from '@safety/contract';
import { onlyFor } from '../../core/only-for';
import { SubmissionPdf } from '../../features/reports/dossiers/pdf-buttons';
import { exportAction } from '../../features/reports/exports/export-action';
import { ReviewScreen } from '../../features/submissions/review/review-screen';

export default onlyFor(supervisors, () => (
  <ReviewScreen
    accessory={exportAction('submissions')}
    pdf={(form) => <SubmissionPdf form={form} />}
  />
));
