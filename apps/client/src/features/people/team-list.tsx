import type { Team } from '@safety/contract';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Badge, Button, Empty, List, Screen, Text, type RowContent } from '../../ui';
import { useDirectory, useTeams } from './data';
import { useStrings } from './strings';

/** The row that leads here from Organization. */
export function useTeamsLink(): RowContent {
  const t = useStrings();
  const teams = useTeams()?.all;
  const count = teams?.filter(({ supervisorId }) => !supervisorId).length ?? 0;
  return {
    title: t('teams'),
    subtitle: teams && t('teamCount', { count: teams.length }),
    icon: Users,
    badges: count > 0 && (
      <Badge label={t('needSupervisor', { count })} icon={TriangleAlert} tone="warning" />
    ),
    href: '/organization/teams',
  };
}

const unsupervisedFirst = (a: Team, b: Team): number =>
  Number(!b.supervisorId) - Number(!a.supervisorId);

export function TeamList(): ReactNode {
  const t = useStrings();
  const teams = useTeams();
  const directory = useDirectory();
  const data = teams && directory && [...teams.all].sort(unsupervisedFirst);
  const vacancy = <Badge label={t('needsSupervisor')} icon={TriangleAlert} tone="warning" />;
  const supervisorOf = (team: Team): string | undefined => directory?.get(team.supervisorId)?.name;
  const sizeOf = ({ memberIds }: Team): string =>
    t('memberCount', { count: memberIds.filter((id) => directory?.get(id)?.active).length });

  return (
    <Screen
      title={t('teams')}
      parent="/organization"
      actions={
        <Button
          grow
          variant="primary"
          label={t('addTeam')}
          icon={Plus}
          href="/organization/teams/new"
        />
      }
    >
      <List
        label={t('teams')}
        source={{ data }}
        row={(team) => ({
          title: team.name,
          subtitle: supervisorOf(team),
          stamp: sizeOf(team),
          href: `/organization/teams/${team.id}`,
          ...(!team.supervisorId && { tone: 'warning', badges: vacancy }),
        })}
        columns={[
          { title: t('name') },
          { title: t('supervisor'), cell: (team) => supervisorOf(team) ?? vacancy },
          { title: t('members'), cell: (team) => <Text variant="stamp">{sizeOf(team)}</Text> },
        ]}
        empty={<Empty icon={Users} title={t('noTeams')} message={t('noTeamsMessage')} />}
      />
    </Screen>
  );
}
