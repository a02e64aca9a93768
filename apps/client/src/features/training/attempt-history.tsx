import type { ReactNode } from 'react';
import { useDayText } from '../../core';
import { Badge, List, Text } from '../../ui';
import type { Training } from './data';
import { useStrings } from './strings';
import { OUTCOME_LOOKS } from './training-status';

export function AttemptHistory({ attempts }: Pick<Training, 'attempts'>): ReactNode {
  const t = useStrings();
  const dayText = useDayText();
  const words = {
    notStarted: t('notFinished'),
    open: t('open'),
    failed: t('failed'),
    passed: t('validPass'),
  };
  return (
    <List
      label={t('history')}
      source={{ data: [...attempts].reverse() }}
      row={({ id, number, outcome, score, startedAt, completedAt }) => {
        const look = outcome === 'open' && id !== attempts.at(-1)?.id ? 'notStarted' : outcome;
        const date = dayText(completedAt ?? startedAt);
        const result = score === null ? date : `${t('percent', { score })} · ${date}`;
        return {
          title: t('attemptNumber', { number }),
          stamp: completedAt ? result : t('startedOnDate', { date }),
          tone: OUTCOME_LOOKS[look].tone,
          badges: <Badge label={words[look]} {...OUTCOME_LOOKS[look]} />,
        };
      }}
      empty={<Text color="muted">{t('noAttempts')}</Text>}
    />
  );
}
