import { listLoneEvents } from '@safety/contract';
import { ageText, later, MINUTE } from '@safety/domain';
import type { ReactNode } from 'react';
import { useApiList } from '../../../core';
import { useLive } from '../../../core/live';
import { formatMoment, List, Section } from '../../../ui';
import { useStrings } from '../strings';

export function SessionTimeline({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const source = useApiList(listLoneEvents, { params: { id }, query: {} });
  useLive(listLoneEvents);
  return (
    <Section title={t('timeline')}>
      <List
        label={t('timeline')}
        source={source}
        row={({ kind, at, tappedAt, actorName }) => ({
          title: t(`event_${kind}`, { name: actorName ?? '' }),
          subtitle:
            tappedAt !== null && later(tappedAt, MINUTE) <= at
              ? t('arrived', { time: formatMoment(tappedAt), age: ageText(tappedAt, at) })
              : undefined,
          stamp: formatMoment(at),
          tone: kind === 'help' || kind === 'missed' ? 'danger' : undefined,
        })}
        empty={null}
      />
    </Section>
  );
}
