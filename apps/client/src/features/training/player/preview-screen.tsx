import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCourse, usePackage } from '../data';
import { NoCourse } from '../no-course';
import { CoursePlayer } from './course-player';
import { usePlayerStrings } from './strings';

export function PreviewScreen(): ReactNode {
  const t = usePlayerStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useCourse(id);
  const contents = usePackage(course?.packageId ?? '');
  const parent = `/training/courses?id=${id}`;
  if (!course || !contents) return <NoCourse loading={course !== null} parent={parent} />;
  return (
    <CoursePlayer
      key={contents.id}
      title={course.title}
      subtitle={t('preview')}
      parent={parent}
      contents={contents}
      progress={new Map()}
      save={() => Promise.resolve()}
    />
  );
}
