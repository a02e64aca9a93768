import { useMemo, type ReactNode } from 'react';
import { useMe } from '../../core';
import { defineStrings, Loading, type InputProps } from '../../ui';
import { MultiSelect } from '../../ui/multi-select';
import type { Option } from '../../ui/option-list';
import { useDirectory, useMembers, useTeams } from './data';

const useStrings = defineStrings('people-and-teams', {
  teams: 'Teams',
  chooseTeams: 'Choose teams',
  people: 'People',
  choosePeople: 'Choose people',
});

function useChoices(
  withDeactivated: boolean,
): Record<'people' | 'teams', Option<string>[]> | undefined {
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
        .filter(({ active }) => active || withDeactivated)
        .map(({ id, name, jobTitle }) => ({
          value: id,
          label: name,
          detail: jobTitle ?? undefined,
        })),
      teams: teams.all
        .filter(({ supervisorId }) => isAdmin || supervisorId === me.id)
        .map(({ id, name }) => ({ value: id, label: name })),
    };
  }, [me, directory, members, teams, withDeactivated]);
}

type IdsInput = Omit<InputProps<string[]>, 'label'>;

interface Props {
  people: IdsInput;
  teams: IdsInput;
  /** Says whether those who join a team later are meant too. */
  teamsHint: string;
  withDeactivated?: boolean;
}

/** Two fields of a form. An admin chooses from everyone, and a supervisor from their own teams. */
export function PeopleAndTeams({
  people,
  teams,
  teamsHint,
  withDeactivated = false,
}: Props): ReactNode {
  const t = useStrings();
  const choices = useChoices(withDeactivated);
  if (!choices) return <Loading />;
  return (
    <>
      {choices.teams.length > 0 && (
        <MultiSelect
          label={t('teams')}
          hint={teamsHint}
          chooseLabel={t('chooseTeams')}
          options={choices.teams}
          {...teams}
        />
      )}
      <MultiSelect
        label={t('people')}
        chooseLabel={t('choosePeople')}
        options={choices.people}
        {...people}
      />
    </>
  );
}
