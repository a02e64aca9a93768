import {
  deleteTeam,
  listSupervisors,
  putTeam,
  type DirectoryEntry,
  type Team,
} from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { useApiQuery, useApiWrite, useForm } from '../../core';
import {
  Button,
  Empty,
  Loaded,
  Loading,
  Screen,
  Select,
  TextField,
  useConfirm,
  useLeave,
  useUnsavedGuard,
} from '../../ui';
import { MultiSelect } from '../../ui/multi-select';
import type { Option } from '../../ui/option-list';
import { useDirectory, useTeams } from './data';
import { useSaveTeam } from './save-team';
import { useStrings } from './strings';

const TEAMS = '/organization/teams';

function optionOf({ id, name, jobTitle }: DirectoryEntry): Option<string> {
  return { value: id, label: name, detail: jobTitle ?? undefined };
}

/** Those who are active, and any deactivated person who is still on the team. */
function useMemberOptions(team: Team | undefined): Option<string>[] {
  const t = useStrings();
  const directory = useDirectory();
  return useMemo(() => {
    const members = new Set(team?.memberIds);
    return (directory?.all ?? [])
      .filter(({ id, active }) => active || members.has(id))
      .map((person) => ({
        ...optionOf(person),
        ...(!person.active && { detail: t('deactivated') }),
      }));
  }, [directory, team, t]);
}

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
  const supervisors = useApiQuery(listSupervisors, {});
  const people = useMemberOptions(team);
  const form = useForm({
    schema: putTeam.body,
    initial: {
      name: team?.name ?? '',
      supervisorId: team?.supervisorId ?? null,
      memberIds: team?.memberIds ?? [],
    },
    save: (details) => saveTeam(details).then(leave),
  });
  useUnsavedGuard(form.unsaved);

  return (
    <Screen
      kind="form"
      title={t(team ? 'editTeam' : 'addTeam')}
      parent={TEAMS}
      notice={form.notice}
      actions={
        <>
          {team && <DeleteButton team={team} />}
          <Button grow variant="primary" label={t('save')} onPress={form.submit} />
        </>
      }
    >
      <TextField label={t('name')} {...form.field('name')} />
      <Loaded source={supervisors}>
        {({ items }) => (
          <Select
            label={t('supervisor')}
            hint={t('teamSupervisorHint')}
            clearable={false}
            options={items.map(optionOf)}
            {...form.field('supervisorId')}
          />
        )}
      </Loaded>
      <MultiSelect
        label={t('members')}
        chooseLabel={t('chooseMembers')}
        options={people}
        {...form.field('memberIds')}
      />
    </Screen>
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
