import type { Action } from '@safety/contract';
import type { Instant } from '@safety/domain';
import type { ReactNode } from 'react';
import { FileCard } from '../../../core';
import { Card, formatMoment, Section, Text } from '../../../ui';
import { useDirectory } from '../../people';
import { photoHref } from '../addresses';
import { useStrings } from './strings';

interface StatementProps {
  title: string;
  userId: string | null;
  at: Instant | null;
  note: string | null;
  photoKey?: string | null;
}

function Statement({ title, userId, at, note, photoKey }: StatementProps): ReactNode {
  const t = useStrings();
  const name = useDirectory()?.get(userId)?.name ?? '';
  if (!at) return null;
  return (
    <Section title={title}>
      <Card>
        {note ? <Text selectable>{note}</Text> : null}
        <Text variant="small" color="muted">
          {t('by', { name, time: formatMoment(at) })}
        </Text>
      </Card>
      {photoKey ? <FileCard fileKey={photoKey} href={photoHref(photoKey)} /> : null}
    </Section>
  );
}

/** The latest comes first, since it is what the next step answers. */
export function Statements({ action }: { action: Action }): ReactNode {
  const t = useStrings();
  return (
    <>
      <Statement
        title={t('closing')}
        userId={action.closedBy}
        at={action.closedAt}
        note={action.closingNote}
      />
      <Statement
        title={t('done')}
        userId={action.completedBy}
        at={action.completedAt}
        note={action.completionNote}
        photoKey={action.completionPhotoKey}
      />
      <Statement
        title={t(action.note || action.photoKey ? 'found' : 'raised')}
        userId={action.openedBy}
        at={action.openedAt}
        note={action.note}
        photoKey={action.photoKey}
      />
    </>
  );
}
