import type { ReactNode } from 'react';
import { defineStrings, Loading, type InputBinding } from '../../ui';
import { MultiSelect } from '../../ui/inputs/multi-select';
import { useManagedPeople, useTeamOptions } from './data';
import { usePersonOptions } from './person-options';

const useStrings = defineStrings('people-and-teams', {
  teams: 'Teams',
  chooseTeams: 'Choose teams',
  people: 'People',
  choosePeople: 'Choose people',
});

interface Props {
  people: InputBinding<string[]>;
  teams: InputBinding<string[]>;
  /** Says whether those who join a team later are meant too. */
  teamsHint: string;
  withDeactivated?: boolean;
}

/** Two fields of a form. An admin chooses from everyone, and a supervisor from their own teams. */
export function PeopleAndTeams({ people, teams, teamsHint, withDeactivated }: Props): ReactNode {
  const t = useStrings();
  const managed = useManagedPeople()?.all;
  const personOptions = usePersonOptions(managed, withDeactivated ? 'all' : undefined);
  const teamOptions = useTeamOptions();
  if (!managed) return <Loading />;
  return (
    <>
      {teamOptions.length > 0 && (
        <MultiSelect
          label={t('teams')}
          hint={teamsHint}
          chooseLabel={t('chooseTeams')}
          options={teamOptions}
          {...teams}
        />
      )}
      <MultiSelect
        label={t('people')}
        chooseLabel={t('choosePeople')}
        options={personOptions}
        {...people}
      />
    </>
  );
}
