import type { SubmissionNote } from '@safety/contract';
import { compilePublished, failedChecks, imagesIn, type FieldDef } from '@safety/domain';
import { useMemo, type ReactNode } from 'react';
import { FileCard } from '../../../core';
import { Notice, Section } from '../../../ui';
import { FormAnswers } from '../../templates';
import { fileHref } from '../addresses';
import type { SentForm } from '../data';
import { Corrections } from './notes';
import { useStrings } from '../strings';
import { useDetailStrings } from './strings';

interface Props {
  form: SentForm;
  fields: readonly FieldDef[];
  notes: readonly SubmissionNote[];
}

export function Answers({ form: { values, attachments }, fields, notes }: Props): ReactNode {
  const t = useDetailStrings();
  const words = useStrings();
  const compiled = useMemo(() => compilePublished(fields), [fields]);
  const inAnswers = new Set(imagesIn(compiled, values).values());
  const loose = attachments.filter((key) => !inAnswers.has(key));
  const failures = failedChecks(compiled, values).map(({ critical, label, note }) =>
    t(critical ? 'criticalCheck' : 'failedCheck', { label, note }),
  );
  return (
    <>
      {failures.length > 0 && (
        <Notice
          tone="warning"
          title={t('failedChecks', { count: failures.length })}
          message={failures.join('\n')}
        />
      )}
      <FormAnswers
        fields={fields}
        values={values}
        files={{ hrefOf: fileHref }}
        beside={({ key }) => <Corrections notes={notes.filter(({ field }) => field === key)} />}
      />
      {loose.length > 0 && (
        <Section title={words('attachments')}>
          {loose.map((key) => (
            <FileCard key={key} fileKey={key} href={fileHref(key)} />
          ))}
        </Section>
      )}
    </>
  );
}
