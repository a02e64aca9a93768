import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useSync } from '../../core';
import { RefusalNotice } from '../../core/refusal-notice';
import {
  Button,
  Card,
  Facts,
  formatDate,
  Progress,
  Row,
  Screen,
  Section,
  useConfirm,
} from '../../ui';
import { AttemptHistory } from './attempt-history';
import { beginRetake } from './attempts';
import { hasLastingPass, isListed, useMyTraining, usePackage, type Training } from './data';
import { DownloadCard } from './download-card';
import { NoCourse } from './no-course';
import { useStrings } from './strings';
import { toneOf, TrainingBadges, useValidityText } from './training-status';

const PLAY_LABELS = {
  notStarted: 'start',
  open: 'resume',
  failed: 'review',
  passed: 'review',
} as const;

function Actions({ training }: { training: Training }): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const confirm = useConfirm();
  const { id, outcome, state, asked, attempt, packageId, course } = training;
  const player = `/training/${id}/play`;
  const ended = state === 'completed';
  const retakeLabel = t(ended ? 'retake' : 'startOver');

  async function retake(): Promise<void> {
    const message = [
      t('retakeMessage'),
      hasLastingPass(training) && t('passStands'),
      packageId !== course.packageId && t('newVersion'),
    ]
      .filter(Boolean)
      .join(' ');
    if (
      !(await confirm({
        title: t('retakeQuestion', { number: attempt + 1 }),
        message,
        confirmLabel: retakeLabel,
      }))
    )
      return;
    await beginRetake(sync, training);
    router.push(player);
  }

  const play = isListed(training) && (
    <Button
      key="play"
      grow
      variant={ended ? 'secondary' : 'primary'}
      label={t(PLAY_LABELS[outcome])}
      icon={Play}
      href={player}
    />
  );
  const again = asked && state !== 'not_started' && (
    <Button
      key="again"
      grow
      variant={ended && training.pass?.status !== 'valid' ? 'primary' : 'secondary'}
      label={retakeLabel}
      icon={RotateCcw}
      onPress={retake}
    />
  );
  return ended ? [play, again] : [again, play];
}

function Detail({ training }: { training: Training }): ReactNode {
  const t = useStrings();
  const version = usePackage(training.packageId);
  const { course, dueOn, score, attempt, attempts, pass, entry } = training;
  const parts = { done: attempts.at(-1)?.itemsDone ?? 0, total: version?.items.length ?? 0 };
  const lasts = useValidityText()(course);

  return (
    <Screen
      title={course.title}
      subtitle={course.topic}
      parent="/training"
      actions={<Actions training={training} />}
    >
      <RefusalNotice entry={entry} title={t('refused')} />
      <Card tone={toneOf(training)}>
        <Row gap="sm" wrap>
          <TrainingBadges training={training} />
        </Row>
        <Facts
          facts={[
            { label: t('dueOn'), value: dueOn ? formatDate(dueOn) : t('none') },
            { label: t('score'), value: score === null ? t('none') : t('percent', { score }) },
            { label: t('attempt'), value: String(attempt) },
            pass?.goodThrough
              ? { label: t('goodThrough'), value: formatDate(pass.goodThrough) }
              : { label: t('passLasts'), value: lasts },
          ]}
        />
        {parts.total > 1 && (
          <Progress label={t('partsDone', parts)} fraction={parts.done / parts.total} />
        )}
      </Card>
      {version && (
        <Section title={t('offline')}>
          <DownloadCard version={version} />
        </Section>
      )}
      {attempts.length > 0 && (
        <Section title={t('history')}>
          <AttemptHistory attempts={attempts} />
        </Section>
      )}
    </Screen>
  );
}

export function TrainingDetail({ id }: { id: string }): ReactNode {
  const training = useMyTraining(id);
  return training ? (
    <Detail training={training} />
  ) : (
    <NoCourse loading={training === undefined} parent="/training" />
  );
}
