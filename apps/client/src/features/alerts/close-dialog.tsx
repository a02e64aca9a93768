import { ALERT_OUTCOMES, closeAlert, type Alert, type AlertOutcome } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiWrite, useForm } from '../../core';
import { FormDialog } from '../../core/form-dialog';
import { Choice, TextField } from '../../ui';
import { useStrings } from './strings';

/** For a kind whose closing either resumes or stops the watch over its record. */
export interface ResumeQuestion {
  label: string;
  resume: string;
  stop: string;
  advice: (recordId: string) => ReactNode;
}

interface Props {
  alert: Alert;
  resumeQuestion?: ResumeQuestion;
  close: () => void;
}

export function CloseDialog({ alert, resumeQuestion, close }: Props): ReactNode {
  const t = useStrings();
  const write = useApiWrite();
  const aboutSafety = alert.urgent && alert.subjectId !== null;
  const initial: { outcome: AlertOutcome | null; resume: boolean | null; note: string } = {
    outcome: aboutSafety ? null : 'done',
    resume: resumeQuestion ? null : false,
    note: '',
  };
  const form = useForm({
    schema: closeAlert.body,
    initial,
    async save(body) {
      await write(closeAlert, { params: { id: alert.id }, body: { ...body, round: alert.round } });
      close();
    },
  });
  const resume = form.field('resume');
  const chosen = resume.value ? 'resume' : 'stop';

  return (
    <FormDialog title={t('close')} submitLabel={t('close')} form={form} close={close}>
      {aboutSafety && (
        <Choice
          label={t('outcome')}
          options={ALERT_OUTCOMES.filter((value) => value !== 'done').map((value) => ({
            value,
            label: t(value),
          }))}
          {...form.field('outcome')}
        />
      )}
      {resumeQuestion?.advice(alert.recordId)}
      {resumeQuestion && (
        <Choice
          {...resume}
          label={resumeQuestion.label}
          value={resume.value === null ? null : chosen}
          onChange={(choice) => resume.onChange(choice === 'resume')}
          options={(['resume', 'stop'] as const).map((value) => ({
            value,
            label: resumeQuestion[value],
          }))}
        />
      )}
      <TextField label={t('note')} mark="optional" kind="paragraph" {...form.field('note')} />
    </FormDialog>
  );
}
