import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useMe } from '../../../core';
import { useStateOf } from '../../../core/observable';
import { Button, Notice, Screen, useConfirm, useLeave } from '../../../ui';
import { useBeforeLeaving } from '../../../ui/navigation/before-leaving';
import { useTabCloseGuard } from '../../../ui/navigation/unsaved-guard';
import { ContentsBar } from './contents-bar';
import { Playback, type PlaybackOptions } from './playback';
import { Stage } from './stage';
import { usePlayerStrings } from './strings';

interface Props extends Omit<PlaybackOptions, 'learner'> {
  title: string;
  subtitle: string;
  parent: string;
}

/** Some courses report only as they unload, so however the screen is left, the course is closed first. */
function useOrderlyExit(playback: Playback, progress: PlaybackOptions['progress']): void {
  const t = usePlayerStrings();
  const confirm = useConfirm();
  const focused = useIsFocused();
  const { phase, finished, notSaved } = useStateOf(playback);

  useBeforeLeaving(phase === 'playing' || notSaved, async () => {
    await playback.close();
    const question = {
      title: t('leaveQuestion'),
      message: t('leaveMessage'),
      confirmLabel: t('leave'),
      destructive: true,
    };
    const leaves = !playback.state.notSaved || (await confirm(question));
    if (!leaves) await playback.open();
    return leaves;
  });
  useEffect(() => playback.setInSight(focused, progress), [focused, playback, progress]);
  // A closing tab hears nothing more from its frames, so all that it can do is ask first.
  const unfinished = (phase === 'playing' && !finished) || notSaved;
  useTabCloseGuard(unfinished);
}

export function CoursePlayer({ title, subtitle, parent, ...options }: Props): ReactNode {
  const t = usePlayerStrings();
  const { id, name } = useMe();
  const leave = useLeave(parent);
  const [playback] = useState(() => new Playback({ ...options, learner: { id, name } }));
  const [tries, setTries] = useState(0);
  const { item, finished, exited, notSaved } = useStateOf(playback);
  useOrderlyExit(playback, options.progress);
  useEffect(() => {
    if (exited) leave();
  }, [exited, leave]);

  function retry(): void {
    playback.restart();
    setTries(tries + 1);
  }

  return (
    <Screen
      kind="fill"
      title={title}
      subtitle={subtitle}
      parent={parent}
      notice={
        notSaved && (
          <Notice tone="danger" message={t('notSaved')}>
            <Button label={t('saveAgain')} onPress={playback.saveAll} />
          </Notice>
        )
      }
      actions={
        options.contents.items.length > 1 ? (
          <ContentsBar {...options} item={item} onOpen={(next) => playback.open(next)} />
        ) : (
          finished && <Button grow variant="primary" label={t('done')} onPress={leave} />
        )
      }
    >
      <Stage key={tries} contents={options.contents} playback={playback} onRetry={retry} />
    </Screen>
  );
}
