import type { ReactNode } from 'react';
import { List, Section } from '../../../ui';
import { formatTime } from '../../../ui/format-time';
import { useWatchStrings } from '../watch-strings';
import { useStanding } from './standing';

/** For Home. */
export function CheckInDue(): ReactNode {
  const t = useWatchStrings();
  const view = useStanding();
  if (!view) return null;
  return (
    <Section title={t('title')}>
      <List
        label={t('title')}
        source={{ data: [{ ...view, id: 'session' }] }}
        row={({ dueAt, title, message, tone }) => ({
          title: dueAt ? t('dueAt', { due: formatTime(dueAt) }) : title,
          subtitle: message,
          tone,
          href: '/lone-worker',
        })}
        empty={null}
      />
    </Section>
  );
}
