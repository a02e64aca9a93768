import { admins, listAssignments, putAssignment, supervisors } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { onlyFor } from '../core/only-for';
import { AssignScreen } from '../features/assignments/manage/assign-screen';
import { AssignmentList } from '../features/assignments/manage/assignment-list';
import { DueScreen } from '../features/assignments/manage/due-screen';
import { SubmissionPdf } from '../features/reports/dossiers/pdf-buttons';
import { exportAction } from '../features/reports/exports/export-action';
import { AttachmentScreen } from '../features/submissions/attachment-screen';
import { FormFillScreen } from '../features/submissions/form-fill-screen';
import { ReviewScreen } from '../features/submissions/review/review-screen';
import { SubmissionList } from '../features/submissions/submission-list';
import { BuilderScreen } from '../features/templates/builder/builder-screen';
import { NewFormScreen } from '../features/templates/builder/new-form-screen';
import { TemplateList } from '../features/templates/builder/template-list';

function EditTemplate(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <BuilderScreen id={templateId} />;
}

export const formsScreens = {
  '/assignments': onlyFor(listAssignments.access, AssignmentList),
  '/assignments/due': onlyFor(supervisors, DueScreen),
  '/assignments/new': onlyFor(putAssignment.access, AssignScreen),
  '/review': onlyFor(supervisors, () => (
    <ReviewScreen
      accessory={exportAction('submissions')}
      pdf={(form) => <SubmissionPdf form={form} />}
    />
  )),
  '/submissions': () => <SubmissionList pdf={(form) => <SubmissionPdf form={form} />} />,
  '/submissions/files/[fileKey]': AttachmentScreen,
  '/submissions/new': FormFillScreen,
  '/templates': onlyFor(admins, TemplateList),
  '/templates/[templateId]': onlyFor(admins, EditTemplate),
  '/templates/new': onlyFor(admins, NewFormScreen),
};
