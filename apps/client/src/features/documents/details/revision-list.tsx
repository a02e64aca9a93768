import type { Document, DocumentRevision, SigningProgress } from '@safety/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useDayText } from '../../../core';
import { Badge, List } from '../../../ui';
import { useDirectory } from '../../people';
import { documentHref } from '../addresses';
import { useDetailStrings } from './strings';

interface Props {
  document: Document;
  signatures?: SigningProgress['signatures'];
}

export function RevisionList({ document, signatures }: Props): ReactNode {
  const t = useDetailStrings();
  const dayText = useDayText();
  const directory = useDirectory();

  const noteOf = ({ revision, note }: DocumentRevision): string =>
    note || t(revision === 1 ? 'firstIssue' : 'noNote');

  function publishedText({ authorId, publishedAt }: DocumentRevision): string {
    const [date, name] = [dayText(publishedAt), directory?.get(authorId)?.name];
    return name ? t('publishedBy', { date, name }) : date;
  }

  function badgesOf({ revision }: DocumentRevision): ReactNode {
    const count = signatures?.find((one) => one.revision === revision)?.count;
    const isCurrent = revision === document.revision;
    if (!isCurrent && !count) return null;
    return (
      <>
        {isCurrent && <Badge label={t('current')} icon={CircleCheck} tone="valid" />}
        {count ? <Badge label={t('signatures', { count })} icon={PenLine} tone="muted" /> : null}
      </>
    );
  }

  return (
    <List
      label={t('revisions')}
      source={{ data: document.revisions.map((one) => ({ ...one, id: one.fileKey })) }}
      row={(one) => ({
        title: t('revision', { revision: one.revision }),
        subtitle: noteOf(one),
        stamp: publishedText(one),
        badges: badgesOf(one),
        href: `${documentHref(document.id)}?revision=${one.revision}`,
      })}
      columns={[
        { title: t('revisionColumn') },
        { title: t('note'), weight: 3, cell: noteOf },
        { title: t('published'), weight: 2, cell: publishedText },
        { title: t('status'), weight: 2, cell: badgesOf },
      ]}
      empty={null}
    />
  );
}
