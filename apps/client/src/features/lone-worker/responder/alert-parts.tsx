import { getLoneSession } from '@safety/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../core';
import { Notice } from '../../../ui';
import { formatTime } from '../../../ui/format';
import type { KindParts } from '../../alerts';
import { useStrings } from '../strings';
import { SessionSummary } from './session-summary';
import { SessionTimeline } from './session-timeline';

function AskedToEnd({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const { userName: name, finishedAt } = useApiQuery(getLoneSession, { params: { id } }).data ?? {};
  if (!name || !finishedAt) return null;
  return (
    <Notice tone="primary" message={t('askedToEnd', { name, time: formatTime(finishedAt) })} />
  );
}

/** What a lone-worker alert adds to its page in the inbox. */
export function useLoneWorkerParts(): KindParts {
  const t = useStrings();
  return {
    details: (id, workerId) => <SessionSummary id={id} workerId={workerId} />,
    history: (id) => <SessionTimeline id={id} />,
    resumeQuestion: {
      label: t('afterClosing'),
      resume: t('resume'),
      stop: t('stop'),
      advice: (id) => <AskedToEnd id={id} />,
    },
  };
}
