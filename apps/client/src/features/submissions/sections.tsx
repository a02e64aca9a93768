import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { SyncBadge } from '../../core';
import { Badge, formatMoment, ListSection, useFailureText, type RowContent } from '../../ui';
import { AssetName } from '../assets';
import { draftHref, submissionHref } from './addresses';
import { useDrafts, useUnsentForms, type SentSummary } from './data';
import { NoteBadges } from './note-badges';
import { useStrings } from './strings';

export function toneOf({ entry }: SentSummary): RowContent['tone'] {
  if (!entry) return 'valid';
  return entry.failure ? 'danger' : 'primary';
}

export function SentBadges({ form: { id, assetId, entry } }: { form: SentSummary }): ReactNode {
  return (
    <>
      <SyncBadge entry={entry} />
      {assetId ? <AssetName id={assetId} /> : null}
      <NoteBadges submissionId={id} />
    </>
  );
}

export function useSentRow(): (form: SentSummary) => RowContent {
  const failureText = useFailureText();
  return (form) => ({
    title: form.title,
    subtitle: form.entry?.failure ? failureText(form.entry.failure) : undefined,
    stamp: formatMoment(form.submittedAt),
    tone: toneOf(form),
    badges: <SentBadges form={form} />,
    href: submissionHref(form.id),
  });
}

export function DraftsToContinue(): ReactNode {
  const t = useStrings();
  return (
    <ListSection
      title={t('drafts')}
      source={{ data: useDrafts() }}
      row={({ id, title, assetId, updatedAt }) => ({
        title,
        stamp: t('savedAt', { time: formatMoment(updatedAt) }),
        tone: 'warning',
        badges: (
          <>
            <Badge label={t('draft')} icon={PencilLine} tone="warning" />
            {assetId !== null && <AssetName id={assetId} />}
          </>
        ),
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
