import { deleteTeam, putTeam, type Team } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApiWrite, useForm } from '../../core';
import { FormScreen } from '../../core/form-screen';
import { Button, Empty, Loading, Screen, TextField, useConfirm, useLeave } from '../../ui';
import { MultiSelect } from '../../ui/inputs/multi-select';
import { useDirectory, useTeams } from './data';
import { usePersonOptions } from './person-options';
import { useSaveTeam } from './save-team';
import { useStrings } from './strings';
import { SupervisorField } from './supervisor-field';

const TEAMS = '/organization/teams';

function DeleteButton({ team: { id, name } }: { team: Team }): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const write = useApiWrite();
  const leave = useLeave(TEAMS);

  async function remove(): Promise<void> {
    const question = {
      title: t('deleteTeamQuestion', { name }),
      message: t('deleteTeamMessage'),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (await confirm(question)) await write(deleteTeam, { params: { id } }).then(leave);
  }

  return <Button grow variant="caution" label={t('delete')} icon={Trash} onPress={remove} />;
}

function Editor({ team }: { team?: Team }): ReactNode {
  const t = useStrings();
  const saveTeam = useSaveTeam(team);
  const leave = useLeave(TEAMS);
  const people = usePersonOptions(useDirectory()?.all, team?.memberIds);
  const form = useForm({
    schema: putTeam.body,
    initial: {
      name: team?.name ?? '',
      supervisorId: team?.supervisorId ?? null,
      memberIds: team?.memberIds ?? [],
    },
    save: (details) => saveTeam(details).then(leave),
  });

  return (
    <FormScreen
      title={t(team ? 'editTeam' : 'addTeam')}
      parent={TEAMS}
      form={form}
      submitLabel={t('save')}
      actions={team && <DeleteButton team={team} />}
    >
      <TextField label={t('name')} {...form.field('name')} />
      <SupervisorField {...form.field('supervisorId')} />
      <MultiSelect
        label={t('members')}
        chooseLabel={t('chooseMembers')}
        options={people}
        {...form.field('memberIds')}
      />
    </FormScreen>
  );
}

export function NewTeam(): ReactNode {
  return <Editor />;
}

export function EditTeam(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const teams = useTeams();
  const team = teams?.get(id);
  if (team) return <Editor team={team} />;
  return (
    <Screen kind="form" title={t('editTeam')} parent={TEAMS}>
      {teams ? (
        <Empty icon={Users} title={t('teamGone')} message={t('teamGoneMessage')} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
