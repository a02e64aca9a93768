import { getLoneSessionPdf, getSubmissionPdf, getTrainingRecordPdf } from '@safety/contract';
import { dateIn, type Instant } from '@safety/domain';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useOrganization, useToday } from '../../../core';
import { useDownload } from '../../../core/files/use-download';
import { Button, Row } from '../../../ui';
import { useStrings } from './strings';

/** A phone refuses a file whose name is over 255 bytes. */
const MAX_NAME = 60;

interface Props {
  endpoint: typeof getSubmissionPdf | typeof getTrainingRecordPdf | typeof getLoneSessionPdf;
  id: string;
  label: string;
  name: string;
}

function PdfButton({ endpoint, id, label, name }: Props): ReactNode {
  const download = useDownload();
  const file = {
    name: `${Array.from(name).slice(0, MAX_NAME).join('')}.pdf`,
    type: 'application/pdf',
  };
  return (
    <Button
      label={label}
      icon={FileDown}
      onPress={() => download(endpoint, { params: { id } }, file)}
    />
  );
}

export function SubmissionPdf({
  form,
}: {
  form: { id: string; title: string; submittedAt: Instant };
}): ReactNode {
  const t = useStrings();
  const name = `${dateIn(useOrganization().timeZone, form.submittedAt)} ${form.title}`;
  return <PdfButton endpoint={getSubmissionPdf} id={form.id} label={t('pdf')} name={name} />;
}

export function SessionPdf({ id }: { id: string }): ReactNode {
  const t = useStrings();
  return (
    <PdfButton endpoint={getLoneSessionPdf} id={id} label={t('pdf')} name={t('loneSession')} />
  );
}

export function TrainingRecordPdf({ person }: { person: { id: string; name: string } }): ReactNode {
  const t = useStrings();
  const name = `${useToday()} ${t('trainingRecord')} ${person.name}`;
  return (
    <Row>
      <PdfButton
        endpoint={getTrainingRecordPdf}
        id={person.id}
        label={t('trainingPdf')}
        name={name}
      />
    </Row>
  );
}
