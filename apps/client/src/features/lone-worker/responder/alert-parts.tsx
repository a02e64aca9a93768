import type { KindParts } from '../../alerts';
import { useStrings } from '../strings';
import { SessionSummary } from './session-summary';
import { SessionTimeline } from './session-timeline';

/** What a lone-worker alert adds to its page in the inbox. */
export function useLoneWorkerParts(): KindParts {
  const t = useStrings();
  return {
    details: (id) => <SessionSummary id={id} />,
    history: (id) => <SessionTimeline id={id} />,
    resumeQuestion: { label: t('afterClosing'), resume: t('resume'), stop: t('stop') },
  };
}
