import type { ReactNode } from 'react';
import { useMe } from '../../core';
import { ListSection, type RowContent } from '../../ui';
import { useTrainingOf, type Training } from './data';
import { useStrings } from './strings';
import { TrainingBadges, useTrainingListing } from './training-status';

export const isToDo = ({ asked, outcome, pass }: Training): boolean =>
  asked && (outcome === 'open' || pass?.status !== 'valid');

/** What the Training screen adds to each row. */
interface Extras {
  linkTo?: (id: string) => Partial<RowContent>;
  moreBadges?: (training: Training) => ReactNode;
}

export function TrainingList({
  title,
  data,
  linkTo,
  moreBadges,
}: Extras & { title: string; data: Training[] | undefined }): ReactNode {
  const t = useStrings();
  const listing = useTrainingListing();

  const badges = (training: Training): ReactNode => (
    <>
      <TrainingBadges training={training} />
      {moreBadges?.(training)}
    </>
  );
  const columns: typeof listing.columns = [
    { title: t('course'), weight: 1.1 },
    { title: t('topic'), weight: 0.8, cell: ({ course }) => course.topic },
    ...listing.columns,
    { title: t('status'), weight: 1.3, cell: badges },
  ];
  return (
    <ListSection
      title={title}
      source={{ data }}
      row={(training) => ({
        ...listing.row(training),
        subtitle: training.course.topic,
        badges: badges(training),
        href: `/training?id=${training.id}`,
        ...linkTo?.(training.id),
      })}
      // Only the Training screen is wide enough for a table.
      columns={linkTo && columns}
    />
  );
}

interface DueProps extends Extras {
  /** The courses that the screen already asks this person to take. */
  except?: readonly string[];
}

/** The signed-in person's courses that are still to be taken or renewed. Nothing if there are none. */
export function TrainingDue({ except = [], ...extras }: DueProps): ReactNode {
  const t = useStrings();
  const due = useTrainingOf(useMe().id)?.filter(
    (training) => isToDo(training) && !except.includes(training.course.id),
  );
  return <TrainingList {...extras} title={t('toDo')} data={due} />;
}
