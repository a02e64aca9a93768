import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Library from 'lucide-react-native/icons/library';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { TrainingDue } from '.';
import { useMe, useRows } from '../../core';
import { Button, Empty, ListDetail, Loading, Screen, useSelection } from '../../ui';
import { isListed, useTrainingOf, type Training } from './data';
import { ReadyOffline } from './download-card';
import { downloaded } from './downloads';
import { useStrings } from './strings';
import { TrainingDetail } from './training-detail';
import { isToDo, TrainingList } from './training-list';

export function TrainingScreen(): ReactNode {
  const t = useStrings();
  const me = useMe();
  const { selectedId, linkTo } = useSelection('/training');
  const downloads = new Map(useRows(downloaded)?.map(({ id, packageId }) => [id, packageId]));
  // A download stays within reach until it is removed.
  const all = useTrainingOf(me.id)?.filter(
    (training) => isListed(training) || downloads.has(training.courseId),
  );
  const extras = {
    linkTo,
    moreBadges: ({ courseId, packageId }: Training) =>
      downloads.get(courseId) === packageId && <ReadyOffline />,
  };

  const list = (
    <Screen
      title={t('title')}
      actions={
        <>
          <Button grow label={t('myTopics')} icon={Tags} href="/training/topics" />
          {me.role !== 'worker' && (
            <Button
              grow
              variant="primary"
              label={t('allCourses')}
              icon={Library}
              href="/training/courses"
            />
          )}
        </>
      }
    >
      {!all && <Loading />}
      {all?.length === 0 && (
        <Empty icon={GraduationCap} title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      <TrainingDue {...extras} />
      <TrainingList
        {...extras}
        title={t('onRecord')}
        data={all?.filter((training) => !isToDo(training))}
      />
    </Screen>
  );
  return <ListDetail list={list} detail={selectedId && <TrainingDetail id={selectedId} />} />;
}
