import { assignCourse, type Course } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiWrite, useForm } from '../../../core';
import { FormScreen } from '../../../core/form-screen';
import { DateField, useLeave, useOverlays } from '../../../ui';
import { PeopleAndTeams } from '../../people';
import { useCourse } from '../data';
import { NoCourse } from '../no-course';
import { useStrings } from '../strings';
import { useManageStrings } from './strings';

function Assign({ course, parent }: { course: Course; parent: string }): ReactNode {
  const t = useManageStrings();
  const words = useStrings();
  const write = useApiWrite();
  const leave = useLeave(parent);
  const { toast } = useOverlays();
  const form = useForm({
    schema: assignCourse.body,
    initial: { teamIds: [] as string[], userIds: [] as string[], dueOn: null as string | null },
    async save(body) {
      const { people } = await write(assignCourse, { params: { id: course.id }, body });
      toast(t('assigned', { count: people }));
      leave();
    },
  });

  return (
    <FormScreen
      title={t('assignTitle')}
      subtitle={course.title}
      parent={parent}
      form={form}
      submitLabel={t('assign')}
    >
      <PeopleAndTeams
        people={form.field('userIds')}
        teams={form.field('teamIds')}
        teamsHint={t('teamsHint')}
      />
      <DateField
        label={words('dueOn')}
        mark="optional"
        hint={t('dueOnHint')}
        {...form.field('dueOn')}
      />
    </FormScreen>
  );
}

export function AssignScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useCourse(id);
  const parent = `/training/courses?id=${id}`;
  return course ? (
    <Assign course={course} parent={parent} />
  ) : (
    <NoCourse loading={course !== null} parent={parent} />
  );
}
