import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { SyncBadge } from '../../core';
import { Badge, formatMoment, ListSection, useFailureText, type RowContent } from '../../ui';
import { draftHref, submissionHref } from './addresses';
import { useDrafts, useUnsentForms, type SentSummary } from './data';
import { useStrings } from './strings';

export function toneOf({ entry }: SentSummary): RowContent['tone'] {
  if (!entry) return 'valid';
  return entry.failure ? 'danger' : 'primary';
}

export function useSentRow(): (form: SentSummary) => RowContent {
  const failureText = useFailureText();
  return (form) => ({
    title: form.title,
    subtitle: form.entry?.failure ? failureText(form.entry.failure) : undefined,
    stamp: formatMoment(form.submittedAt),
    tone: toneOf(form),
    badges: <SyncBadge entry={form.entry} />,
    href: submissionHref(form.id),
  });
}

export function DraftsToContinue(): ReactNode {
  const t = useStrings();
  return (
    <ListSection
      title={t('drafts')}
      source={{ data: useDrafts() }}
      row={({ id, title, updatedAt }) => ({
        title,
        stamp: t('savedAt', { time: formatMoment(updatedAt) }),
        tone: 'warning',
        badges: <Badge label={t('draft')} icon={PencilLine} tone="warning" />,
        href: draftHref(id),
      })}
    />
  );
}

export function FailedSubmissions(): ReactNode {
  const t = useStrings();
  const failed = useUnsentForms().filter(({ entry }) => entry?.failure);
  return <ListSection title={t('failedForms')} source={{ data: failed }} row={useSentRow()} />;
}
