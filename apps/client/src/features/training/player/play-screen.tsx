import { SECOND } from '@safety/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useSync } from '../../../core';
import { currentAttempt, saveReport } from '../attempts';
import { isListed, useMyTraining, useOwnRecords, usePackage, type Training } from '../data';
import { NoCourse } from '../no-course';
import { useStrings } from '../strings';
import { progressOf } from '../unsent';
import { CoursePlayer } from './course-player';

const PULL_PATIENCE_MS = 3 * SECOND;

/** Whether the device has had its chance to hear of progress made on another. */
function useCaughtUp(): boolean {
  const sync = useSync();
  const [caughtUp, setCaughtUp] = useState(sync.status.connection === 'offline');
  useEffect(() => {
    const goOn = (): void => setCaughtUp(true);
    const impatience = setTimeout(goOn, PULL_PATIENCE_MS);
    void sync.pull().then(goOn);
    return () => clearTimeout(impatience);
  }, [sync]);
  return caughtUp;
}

function AttemptPlayer({ training, parent }: { training: Training; parent: string }): ReactNode {
  const t = useStrings();
  const sync = useSync();
  // A retake begun on another device does not take over what is playing here.
  const [attempt] = useState(() => currentAttempt(sync, training));
  const contents = usePackage(attempt.packageId);
  const own = useOwnRecords();
  if (!contents || !own) return <NoCourse loading={contents !== null} parent={parent} />;

  const { outcome = 'notStarted', score = null } =
    training.attempts.find(({ id }) => id === attempt.id) ?? {};
  const standing = [
    t('attemptNumber', { number: attempt.number }),
    // Some courses say "completed" first and give their score only as they close.
    t(outcome === 'failed' && score === null ? 'open' : outcome),
    score !== null && t('percent', { score }),
  ];
  return (
    <CoursePlayer
      title={training.course.title}
      subtitle={standing.filter(Boolean).join(' · ')}
      parent={parent}
      contents={contents}
      progress={progressOf(attempt.id, contents, own)}
      save={(report) => saveReport(sync, attempt, contents, report)}
    />
  );
}

export function PlayScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const training = useMyTraining(id);
  const caughtUp = useCaughtUp();
  const parent = `/training?id=${id}`;
  if (caughtUp && training && isListed(training))
    return <AttemptPlayer key={id} training={training} parent={parent} />;
  return <NoCourse loading={!caughtUp || training === undefined} parent={parent} />;
}
