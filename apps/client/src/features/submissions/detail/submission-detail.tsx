import {
  getSubmission,
  getTemplate,
  listSubmissionNotes,
  type FormTemplate,
  type SubmissionNote,
} from '@safety/contract';
import { compilePublished, failedChecks } from '@safety/domain';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../core';
import { Failed, Loaded, Loading, Screen, type Source } from '../../../ui';
import { RelatedActions } from '../../actions';
import { useOwnNotes, useSentForm, useTemplateVersion, type SentForm } from '../data';
import { Refusal } from '../refusal';
import { useStrings } from '../strings';
import { Answers } from './answers';
import { NoteButtons } from './note-dialog';
import { Notes } from './notes';
import { SubmissionFacts } from './submission-facts';

export interface PdfSlot {
  /** The button for the PDF of a form that the server has. */
  pdf: (form: SentForm) => ReactNode;
}

interface Props extends PdfSlot {
  id: string;
  /** The list that it was opened from. */
  parent: string;
}

interface Found extends PdfSlot {
  parent: string;
  form: SentForm;
  notes: Source<readonly SubmissionNote[]>;
}

function Detail({
  parent,
  form,
  notes,
  template,
  pdf,
}: Found & { template: Source<FormTemplate> }): ReactNode {
  const { id, title, entry } = form;
  const fields = template.data?.fields;
  const actions = !entry && fields && <NoteButtons id={id} fields={fields} values={form.values} />;
  const hasActions =
    !entry && fields && failedChecks(compilePublished(fields), form.values).length > 0;
  return (
    <Screen
      kind="form"
      title={title}
      parent={parent}
      actions={actions}
      accessory={!entry && pdf(form)}
    >
      {entry && <Refusal entry={entry} fields={fields} />}
      <SubmissionFacts form={form} />
      {hasActions && <RelatedActions of={{ submissionId: id }} />}
      <Loaded source={notes}>{(all) => <Notes notes={all} fields={fields} />}</Loaded>
      <Loaded source={template}>
        {(version) => <Answers form={form} fields={version.fields} notes={notes.data ?? []} />}
      </Loaded>
    </Screen>
  );
}

function WithFetchedVersion(found: Found): ReactNode {
  const { templateId: id, templateVersion: version } = found.form;
  const template = useApiQuery(getTemplate, { params: { id }, query: { version } });
  return <Detail {...found} template={template} />;
}

function WithVersion(found: Found): ReactNode {
  const data = useTemplateVersion(found.form);
  return data === null ? (
    <WithFetchedVersion {...found} />
  ) : (
    <Detail {...found} template={{ data }} />
  );
}

function Awaited({ parent, ...source }: Partial<Source<unknown>> & { parent: string }): ReactNode {
  const t = useStrings();
  return (
    <Screen kind="form" title={t('submission')} parent={parent}>
      {source.error ? <Failed {...source} /> : <Loading />}
    </Screen>
  );
}

function Fetched({ id, parent, pdf }: Props): ReactNode {
  const form = useApiQuery(getSubmission, { params: { id } });
  const notes = useApiQuery(listSubmissionNotes, { params: { id } });
  if (!form.data) return <Awaited parent={parent} {...form} />;
  return (
    <WithVersion
      parent={parent}
      pdf={pdf}
      form={form.data}
      notes={{ ...notes, data: notes.data?.items }}
    />
  );
}

/** A submitted form, with the labels of its own version. What the device lacks comes from the server. */
export function SubmissionDetail({ id, parent, pdf }: Props): ReactNode {
  const form = useSentForm(id);
  const notes = useOwnNotes(id);
  if (form === null) return <Fetched id={id} parent={parent} pdf={pdf} />;
  if (!form) return <Awaited parent={parent} />;
  return <WithVersion parent={parent} pdf={pdf} form={form} notes={{ data: notes }} />;
}
