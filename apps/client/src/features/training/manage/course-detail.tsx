import { putCourse, type Course, type CoursePackage } from '@safety/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useApiWrite, useDayText, useMe, useSync } from '../../../core';
import {
  Badge,
  Button,
  Card,
  Facts,
  formatSize,
  Notice,
  Row,
  Screen,
  Text,
  useConfirm,
} from '../../../ui';
import { courses, useCourse, usePackage } from '../data';
import { NoCourse } from '../no-course';
import { useStrings } from '../strings';
import { useValidityText } from '../training-status';
import { Learners } from './learners';
import { useManageStrings } from './strings';

export function CourseBadge({ course }: { course: Course }): ReactNode {
  const t = useManageStrings();
  const words = useStrings();
  return course.retired ? (
    <Badge label={words('retired')} icon={CircleMinus} tone="muted" />
  ) : (
    <Badge label={t('inUse')} icon={CircleCheck} tone="valid" />
  );
}

/** What will not work as the course's author meant. */
function Caveats({ sequenced, outsideHosts }: CoursePackage): ReactNode {
  const t = useManageStrings();
  return (
    <>
      {sequenced && (
        <Notice tone="warning" title={t('sequencedTitle')} message={t('sequencedMessage')} />
      )}
      {outsideHosts.length > 0 ? (
        <Notice
          tone="warning"
          title={t('outsideTitle')}
          message={t('outsideMessage', { hosts: outsideHosts.join(', ') })}
        />
      ) : (
        <Text variant="small" color="muted">
          {t('outsideHint')}
        </Text>
      )}
    </>
  );
}

function AdminActions({ course: { id, ...course } }: { course: Course }): ReactNode {
  const t = useManageStrings();
  const confirm = useConfirm();
  const write = useApiWrite();
  const sync = useSync();

  // The API takes the whole course, and an old copy would publish its old package again.
  async function turn(): Promise<void> {
    await sync.pull();
    const body = { ...course, ...sync.store.get(courses, id), retired: !course.retired };
    await write(putCourse, { params: { id }, body });
  }

  async function retire(): Promise<void> {
    const question = {
      title: t('retireQuestion'),
      message: t('retireMessage'),
      confirmLabel: t('retire'),
      destructive: true,
    };
    if (await confirm(question)) await turn();
  }

  return (
    <Row wrap>
      <Button label={t('edit')} icon={Pencil} href={`/training/courses/${id}/edit`} />
      {course.retired ? (
        <Button label={t('reinstate')} onPress={turn} />
      ) : (
        <Button variant="caution" label={t('retire')} onPress={retire} />
      )}
    </Row>
  );
}

export function CourseDetail({ id }: { id: string }): ReactNode {
  const t = useManageStrings();
  const words = useStrings();
  const validityText = useValidityText();
  const isAdmin = useMe().role === 'admin';
  const dayText = useDayText();
  const course = useCourse(id);
  const current = usePackage(course?.packageId ?? '');
  if (!course || !current) return <NoCourse loading={course !== null} parent="/training/courses" />;

  const { version, uploadedAt, standard, items, contentBytes } = current;
  return (
    <Screen
      title={course.title}
      subtitle={course.topic}
      parent="/training/courses"
      actions={
        <>
          <Button grow label={t('preview')} icon={Play} href={`/training/courses/${id}/preview`} />
          {!course.retired && (
            <Button
              grow
              variant="primary"
              label={t('assign')}
              icon={UserPlus}
              href={`/training/courses/${id}/assign`}
            />
          )}
        </>
      }
    >
      <Card tone={course.retired ? 'muted' : 'valid'}>
        <CourseBadge course={course} />
        <Facts
          facts={[
            { label: t('format'), value: t('formatOf', { standard, count: items.length }) },
            {
              label: t('version'),
              value: t('versionOf', { version, date: dayText(uploadedAt) }),
            },
            { label: words('passLasts'), value: validityText(course) },
            { label: t('size'), value: formatSize(contentBytes) },
          ]}
        />
        <Caveats {...current} />
        {isAdmin && <AdminActions course={course} />}
      </Card>
      <Learners courseId={id} />
    </Screen>
  );
}
