import { assignCourse, type Course } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useApiWrite, useForm, useMe } from '../../../core';
import { Button, DateField, Screen, useLeave, useOverlays, useUnsavedGuard } from '../../../ui';
import { MultiSelect } from '../../../ui/multi-select';
import type { Option } from '../../../ui/option-list';
import { useDirectory, useMembers, useTeams } from '../../people';
import { useCourse } from '../data';
import { NoCourse } from '../no-course';
import { useStrings } from '../strings';
import { useManageStrings } from './strings';

type Choices = Record<'people' | 'teams', Option<string>[]>;

/** Everyone for an admin, and their own teams for a supervisor. */
function useChoices(): Choices | undefined {
  const me = useMe();
  const directory = useDirectory();
  const members = useMembers();
  const teams = useTeams();
  return useMemo(() => {
    const isAdmin = me.role === 'admin';
    const people = isAdmin ? directory : members;
    if (!people || !teams) return undefined;
    return {
      people: people.all
        .filter(({ active }) => active)
        .map(({ id, name, jobTitle }) => ({
          value: id,
          label: name,
          detail: jobTitle ?? undefined,
        })),
      teams: teams.all
        .filter(({ supervisorId }) => isAdmin || supervisorId === me.id)
        .map(({ id, name }) => ({ value: id, label: name })),
    };
  }, [me, directory, members, teams]);
}

function Assign({
  course,
  choices,
  parent,
}: {
  course: Course;
  choices: Choices;
  parent: string;
}): ReactNode {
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
  useUnsavedGuard(form.unsaved);

  return (
    <Screen
      kind="form"
      title={t('assignTitle')}
      subtitle={course.title}
      parent={parent}
      notice={form.notice}
      actions={<Button grow variant="primary" label={t('assign')} onPress={form.submit} />}
    >
      {choices.teams.length > 0 && (
        <MultiSelect
          label={t('teams')}
          hint={t('teamsHint')}
          chooseLabel={t('chooseTeams')}
          options={choices.teams}
          {...form.field('teamIds')}
        />
      )}
      <MultiSelect
        label={t('people')}
        chooseLabel={t('choosePeople')}
        options={choices.people}
        {...form.field('userIds')}
      />
      <DateField
        label={words('dueOn')}
        mark="optional"
        hint={t('dueOnHint')}
        {...form.field('dueOn')}
      />
    </Screen>
  );
}

export function AssignScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useCourse(id);
  const choices = useChoices();
  const parent = `/training/courses?id=${id}`;
  return course && choices ? (
    <Assign course={course} choices={choices} parent={parent} />
  ) : (
    <NoCourse loading={course !== null} parent={parent} />
  );
}
