import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { SyncBadge } from '../../core';
import { Badge, formatDate, Text, type RowContent } from '../../ui';
import type { TableColumn } from '../../ui/lists/table';
import type { Training } from './data';
import { useStrings } from './strings';

export const OUTCOME_LOOKS = {
  notStarted: { icon: CircleDashed, tone: 'muted' },
  open: { icon: CirclePlay, tone: 'primary' },
  failed: { icon: CircleX, tone: 'danger' },
  passed: { icon: CircleCheck, tone: 'valid' },
} as const;

const PASS_LOOKS = {
  valid: { icon: BadgeCheck, tone: 'valid' },
  expiring: { icon: Clock, tone: 'warning' },
  expired: { icon: OctagonX, tone: 'danger' },
} as const;

export function toneOf({ overdue, pass, outcome }: Training): RowContent['tone'] {
  if (overdue) return 'danger';
  return (pass ? PASS_LOOKS[pass.status] : OUTCOME_LOOKS[outcome]).tone;
}

export function OutcomeBadge({ outcome }: Pick<Training, 'outcome'>): ReactNode {
  const t = useStrings();
  return <Badge label={t(outcome)} {...OUTCOME_LOOKS[outcome]} />;
}

/** How the current attempt stands and whether a pass lasts are two facts, and both are shown. */
export function TrainingBadges({ training }: { training: Training }): ReactNode {
  const t = useStrings();
  const { outcome, pass, overdue, asked, course, entry } = training;
  return (
    <>
      <OutcomeBadge outcome={outcome} />
      {pass && (
        <Badge
          label={t(
            outcome !== 'passed' && pass.status === 'valid' ? 'earlierPass' : `${pass.status}Pass`,
          )}
          {...PASS_LOOKS[pass.status]}
        />
      )}
      {overdue && <Badge label={t('overdue')} icon={Clock} tone="danger" />}
      {!asked && (
        <Badge
          label={t(course.retired ? 'retired' : 'withdrawn')}
          icon={CircleMinus}
          tone="muted"
        />
      )}
      {entry && <SyncBadge entry={entry} />}
    </>
  );
}

export function useValidityText(): (course: Training['course']) => string {
  const t = useStrings();
  return ({ validMonths }) => (validMonths ? t('months', { count: validMonths }) : t('noExpiry'));
}

interface TrainingListing {
  row: (training: Training) => RowContent;
  /** Score and date. */
  columns: TableColumn<Training>[];
}

/** What every list of people's courses has in common. */
export function useTrainingListing(): TrainingListing {
  const t = useStrings();
  const scoreText = ({ score }: Training): string =>
    score === null ? '' : t('percent', { score });
  function dateText({ pass, outcome, dueOn, asked }: Training): string {
    if (pass?.goodThrough) {
      return t(pass.status === 'expired' ? 'lapsedAfter' : 'goodThroughDate', {
        date: formatDate(pass.goodThrough),
      });
    }
    // Beside a retake's score, the date would seem to be that attempt's.
    if (pass)
      return outcome === 'passed' ? t('passedOnDate', { date: formatDate(pass.passedOn) }) : '';
    return dueOn && asked ? t('dueOnDate', { date: formatDate(dueOn) }) : '';
  }
  return {
    row: (training) => ({
      title: training.course.title,
      stamp: [scoreText(training), dateText(training)].filter(Boolean).join(' · '),
      tone: toneOf(training),
      badges: <TrainingBadges training={training} />,
    }),
    columns: [
      {
        title: t('score'),
        weight: 0.4,
        cell: (training) => <Text variant="stamp">{scoreText(training)}</Text>,
      },
      { title: t('date'), cell: (training) => <Text variant="stamp">{dateText(training)}</Text> },
    ],
  };
}
