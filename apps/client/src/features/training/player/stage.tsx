import { NoConnection, type CoursePackage } from '@safety/contract';
import { SECOND } from '@safety/domain';
import { useEffect, type ReactNode } from 'react';
import { useStateOf } from '../../../core/observable';
import { Button, Inset, Loading, Notice } from '../../../ui';
import { CourseFrame } from '../../../ui/viewers/course-frame';
import type { Playback } from './playback';
import { usePlayerStrings } from './strings';
import { useCourseSource } from './use-course-source';

/** A browser does not say when a frame has failed to load. */
const START_PATIENCE_MS = 30 * SECOND;

interface Props {
  contents: CoursePackage;
  playback: Playback;
  onRetry: () => void;
}

/** The course itself, or why it cannot be shown. */
export function Stage({ contents, playback, onRetry }: Props): ReactNode {
  const t = usePlayerStrings();
  const { source, error } = useCourseSource(contents);
  const { phase } = useStateOf(playback);
  const starting = phase === 'starting' && !error;
  useEffect(() => {
    const timer = starting ? setTimeout(playback.fail, START_PATIENCE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [starting, playback]);

  return (
    <>
      {starting && <Loading />}
      {(phase === 'failed' || Boolean(error)) && (
        <Inset>
          <Notice
            tone="warning"
            message={t(error instanceof NoConnection ? 'notDownloaded' : 'didNotOpen')}
          >
            <Button label={t('tryAgain')} onPress={onRetry} />
          </Notice>
        </Inset>
      )}
      {source && (
        <CourseFrame
          url={source.playerUrl}
          label={t('frame')}
          onMessage={(message, send) => playback.receive(message, { source, send })}
          onError={playback.fail}
        />
      )}
    </>
  );
}
