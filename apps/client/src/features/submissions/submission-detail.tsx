import { getSubmission, getTemplate, type FormTemplate } from '@safety/contract';
import type { ReactNode } from 'react';
import { FileCard, SyncBadge, useApiQuery } from '../../core';
import { Card, Facts, Failed, formatMoment, Loaded, Loading, Screen, Section } from '../../ui';
import { FormAnswers } from '../templates';
import { fileHref, SUBMISSIONS } from './addresses';
import { useSentForm, useTemplateVersion, type SentForm } from './data';
import { Refusal } from './refusal';
import { toneOf } from './sections';
import { useStrings } from './strings';

interface Props {
  form: SentForm;
}

function Content({
  form: { values, attachments },
  template,
}: Props & { template: FormTemplate }): ReactNode {
  const t = useStrings();
  const loose = attachments.filter((key) => !Object.values(values).includes(key));
  return (
    <>
      <FormAnswers fields={template.fields} values={values} files={{ hrefOf: fileHref }} />
      {loose.length > 0 && (
        <Section title={t('attachments')}>
          {loose.map((key) => (
            <FileCard key={key} fileKey={key} href={fileHref(key)} />
          ))}
        </Section>
      )}
    </>
  );
}

function ContentWithFetchedVersion({ form }: Props): ReactNode {
  const source = useApiQuery(getTemplate, {
    params: { id: form.templateId },
    query: { version: form.templateVersion },
  });
  return (
    <Loaded source={source}>{(template) => <Content form={form} template={template} />}</Loaded>
  );
}

function Detail({ form }: Props): ReactNode {
  const t = useStrings();
  const template = useTemplateVersion(form);
  const { title, entry, submittedAt, receivedAt, templateVersion } = form;
  return (
    <Screen kind="form" title={title} parent={SUBMISSIONS}>
      {entry && <Refusal entry={entry} fields={template?.fields} />}
      <Card tone={toneOf(form)}>
        <SyncBadge entry={entry} />
        <Facts
          facts={[
            { label: t('submitted'), value: formatMoment(submittedAt) },
            { label: t('received'), value: receivedAt ? formatMoment(receivedAt) : t('notYet') },
            { label: t('version'), value: String(templateVersion) },
          ]}
        />
      </Card>
      {template && <Content form={form} template={template} />}
      {template === null && <ContentWithFetchedVersion form={form} />}
    </Screen>
  );
}

function Awaited({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings();
  return (
    <Screen kind="form" title={t('submission')} parent={SUBMISSIONS}>
      {children}
    </Screen>
  );
}

function FetchedDetail({ id }: { id: string }): ReactNode {
  const { data, ...failure } = useApiQuery(getSubmission, { params: { id } });
  if (data) return <Detail form={data} />;
  return <Awaited>{failure.error ? <Failed {...failure} /> : <Loading />}</Awaited>;
}

/** A submitted form, with the labels of its own version. What the device lacks comes from the server. */
export function SubmissionDetail({ id }: { id: string }): ReactNode {
  const form = useSentForm(id);
  if (form === null) return <FetchedDetail id={id} />;
  return form ? (
    <Detail form={form} />
  ) : (
    <Awaited>
      <Loading />
    </Awaited>
  );
}
